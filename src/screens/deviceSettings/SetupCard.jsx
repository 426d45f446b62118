import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { StreamingServiceSheet } from '../../components/device/StreamingServiceSheet';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Icon } from '../../components/ui/Icon';
import { StatusDot } from '../../components/ui/StatusDot';
import { Text } from '../../components/ui/Text';
import { openStreamingApp } from '../../devices/linkingThunks';
import {
  changeDeviceSetting,
  renameDevice,
} from '../../devices/settingsThunks';
import { InputNamesSheet } from './InputNamesSheet';
import { SliderRow } from './SliderRow';

const LINK_LABELS = {
  linked: 'Linked',
  notLinked: 'Not linked',
  unknown: 'Unknown',
};

const describeBrightness = value => (value < 0 ? 'Automatic' : undefined);

function StreamingRow({ linkStatus, onExplain }) {
  const dispatch = useDispatch();
  const isLinked = linkStatus === 'linked';

  async function openService() {
    if (!isLinked || !(await dispatch(openStreamingApp()))) {
      onExplain();
    }
  }

  return (
    <CardRow
      label="Streaming service"
      aria-label={`Streaming service, ${LINK_LABELS[linkStatus]}`}
      onPress={openService}
      trailing={
        <View style={styles.linkStatus}>
          <StatusDot color={isLinked ? 'success' : undefined} />
          <Text color="textSecondary">{LINK_LABELS[linkStatus]}</Text>
          <Icon icon={ArrowUpRight} size={18} color="textSecondary" />
        </View>
      }
    />
  );
}

/** Names, display brightness and the streaming service. */
export function SetupCard({ device, status, isDisabled }) {
  const dispatch = useDispatch();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { canRenameDevice, canRenameInputs, streamingServiceName } = status;
  const { brightness, brightnessRange } = status.settings ?? {};
  // The network input is always shown as Network server and This phone.
  const inputs = status.inputs.filter(
    ({ canRename, type }) => canRenameInputs && canRename && type !== 'network',
  );
  const hasInputs = inputs.length > 0;
  if (
    !canRenameDevice &&
    !hasInputs &&
    !brightnessRange &&
    !streamingServiceName
  ) {
    return null;
  }
  return (
    <>
      <RowCard>
        {canRenameDevice && (
          <CardRow
            label="Device name"
            value={device.name}
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('deviceName')}
          />
        )}
        {hasInputs && (
          <CardRow
            label="Input names"
            value={inputs.length === 1 ? '1 input' : `${inputs.length} inputs`}
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('inputNames')}
          />
        )}
        {brightnessRange && (
          <SliderRow
            {...brightnessRange}
            label="Display brightness"
            value={brightness ?? brightnessRange.min}
            describeValue={describeBrightness}
            isDisabled={isDisabled}
            onComplete={value =>
              dispatch(changeDeviceSetting('brightness', value))
            }
          />
        )}
        {streamingServiceName && (
          <StreamingRow
            linkStatus={status.streamingLinkStatus}
            onExplain={() => setOpenSheet('streaming')}
          />
        )}
      </RowCard>
      <TextPromptSheet
        isVisible={openSheet === 'deviceName'}
        title="Rename device"
        label="Name"
        initialValue={device.name}
        onSubmit={text => dispatch(renameDevice(text))}
        onClose={closeSheet}
      />
      <InputNamesSheet
        isVisible={openSheet === 'inputNames'}
        inputs={inputs}
        onClose={closeSheet}
      />
      <StreamingServiceSheet
        isVisible={openSheet === 'streaming'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  linkStatus: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
