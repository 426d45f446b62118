import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDeviceId,
  selectNetworkState,
  selectScanStatus,
} from '../../devices/deviceSelectors';
import { activateDevice } from '../../devices/deviceThunks';
import { scanNetwork } from '../../devices/discoveryThunks';
import { PHONE_DEVICE } from '../../devices/phoneDevice';
import { selectReachableDevices } from '../../devices/pickerSelectors';
import {
  selectCurrentEntry,
  selectIsQueueSuspended,
  selectPlaybackStatus,
} from '../../playback/playbackSelectors';
import { moveQueueToDevice } from '../../playback/playbackThunks';
import { AddByAddressSheet } from './AddByAddressSheet';
import { DeviceList } from './DeviceList';
import { MoveQueueSheet } from './MoveQueueSheet';
import { RefreshButton, ScanActions } from './ScanControls';
import { ScanState } from './ScanState';

/** 'list', or the scan status for which ScanState fills the screen. */
function selectPickerState(state) {
  const scanStatus = selectScanStatus(state);
  if (
    !selectNetworkState(state).isConnected ||
    selectReachableDevices(state).length > 0
  ) {
    return 'list';
  }
  return scanStatus === 'idle' ? 'scanning' : scanStatus;
}

const selectIsQueuePlaying = state =>
  selectCurrentEntry(state) !== null &&
  !selectIsQueueSuspended(state) &&
  ['playing', 'transitioning'].includes(selectPlaybackStatus(state));

export function DevicePickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const store = useStore();
  const pickerState = useSelector(selectPickerState);
  const { isConnected } = useSelector(selectNetworkState);
  const [isAdding, setIsAdding] = useState(false);
  const [moveTarget, setMoveTarget] = useState(null);

  useEffect(() => {
    dispatch(scanNetwork());
  }, [dispatch]);

  function switchDevice(thunk) {
    setMoveTarget(null);
    dispatch(thunk);
    navigation.popTo('Home');
  }

  function chooseDevice(device) {
    const state = store.getState();
    if (!hasCapability(device, 'output')) {
      navigation.navigate('ServerTools', { serverId: device.id });
    } else if (
      device.id !== selectActiveDeviceId(state) &&
      selectIsQueuePlaying(state)
    ) {
      setMoveTarget(device);
    } else {
      switchDevice(activateDevice(device.id));
    }
  }

  // The header's spinner shows the rest of the 10 s scan.
  function startScan() {
    dispatch(scanNetwork());
  }

  const openPlaylists = () => navigation.navigate('Playlists');
  const isList = pickerState === 'list';
  return (
    <Screen
      title="Choose equipment"
      wifiRequirement="never"
      chip={null}
      banner={isConnected && pickerState !== 'denied' ? undefined : null}
      headerActions={<RefreshButton />}
      footer={
        !isList && (
          <ScanActions status={pickerState} onOpenPlaylists={openPlaylists} />
        )
      }
    >
      <ScreenScrollView isForm onRefresh={startScan}>
        {isList ? (
          <DeviceList
            onChoose={chooseDevice}
            onAddByAddress={() => setIsAdding(true)}
            onOpenPlaylists={openPlaylists}
          />
        ) : (
          <ScanState
            status={pickerState}
            onAddByAddress={() => setIsAdding(true)}
            onChoosePhone={() => chooseDevice(PHONE_DEVICE)}
          />
        )}
      </ScreenScrollView>
      <AddByAddressSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      <MoveQueueSheet
        device={moveTarget}
        onMove={() => switchDevice(moveQueueToDevice(moveTarget.id))}
        onSwitch={() => switchDevice(activateDevice(moveTarget.id))}
        onClose={() => setMoveTarget(null)}
      />
    </Screen>
  );
}
