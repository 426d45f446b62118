import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDeviceId,
  selectActiveDeviceStatus,
} from '../../devices/deviceSelectors';
import { setPower, switchSource } from '../../devices/deviceThunks';
import { readStatusField } from '../../devices/statusThunks';
import { getSourceRoot } from '../../library/sourceRoot';

/**
 * Returns `openSource(source)`, which browses a source of `device` or switches
 * to it. `onLinkNeeded` is called for a streaming service without a session.
 * A response that arrives after the user has left Home has no effect.
 */
export function useOpenSource(device, onLinkNeeded) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { power } = useSelector(selectActiveDeviceStatus);
  const isStillShown = () =>
    navigation.isFocused() &&
    selectActiveDeviceId(store.getState()) === device.id;

  function browseSource({ type: sourceType, name: title }, serverId) {
    const container = getSourceRoot({ sourceType, serverId, title });
    navigation.navigate('Browse', { container });
  }

  async function browseDeviceMedia(source) {
    // A device in standby reads neither its stick nor its disc.
    const isOn =
      power !== 'standby' || (await dispatch(setPower(device.id, 'on')));
    if (isOn && isStillShown()) {
      browseSource(source, device.id);
    }
  }

  async function openStreamingSource(source) {
    const linkStatus = await dispatch(
      readStatusField(device.id, 'streamingLinkStatus'),
    ).catch(() => 'unknown');
    if (!isStillShown()) {
      return;
    }
    // Without a session the input is silent, so the current music plays on.
    if (linkStatus !== 'linked') {
      onLinkNeeded();
    } else if ((await dispatch(switchSource(source))) && isStillShown()) {
      navigation.navigate('NowPlaying');
    }
  }

  return function openSource(source) {
    const { type } = source;
    if (type === 'networkServer') {
      navigation.navigate('Servers');
    } else if (type === 'phone') {
      browseSource(source, null);
    } else if (
      (type === 'usb' || type === 'cd') &&
      hasCapability(device, type)
    ) {
      browseDeviceMedia(source);
    } else if (
      type === 'streaming' &&
      hasCapability(device, 'streamingService')
    ) {
      openStreamingSource(source);
    } else {
      dispatch(switchSource(source));
    }
  };
}
