import { StyleSheet } from 'react-native';
import { Card, RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { setUsbAudioMode } from '../../serverTools/serverSettingsThunks';
import { DacDrawing } from './DacDrawing';
import { ToolScreen } from './ToolScreen';
import { usePendingCommand } from './usePendingCommand';
import { useServerStatus } from './useServerStatus';

const FIELD_NAMES = ['usbAudio'];
const MAX_DRAWING_WIDTH = 340;
const DRAWING_MARGIN = 24;

function describeMode({ mode, dacName }, serverName) {
  if (mode !== 'usbDac') {
    return `${serverName} sends music over the network only.`;
  }
  return dacName
    ? `${serverName} plays through ${dacName}, and still shares its library.`
    : 'The DAC is unplugged or switched off, so nothing plays through it.';
}

function UsbAudioContent({ status }) {
  const { serverId, serverName, usbAudio, errorCode } = status;
  const { contentWidth } = useLayout();
  const [pendingMode, runCommand] = usePendingCommand();
  const hasDac = usbAudio.dacName !== null;
  const isDacMode = usbAudio.mode === 'usbDac';
  const needsDac = !hasDac && !isDacMode;

  function changeMode(isOn) {
    const mode = isOn ? 'usbDac' : 'network';
    runCommand(mode, setUsbAudioMode(serverId, mode));
  }

  return (
    <>
      <Card style={styles.card}>
        <DacDrawing
          width={Math.min(MAX_DRAWING_WIDTH, contentWidth - 2 * DRAWING_MARGIN)}
          hasDac={hasDac}
          isActive={isDacMode && hasDac}
        />
        <Text
          variant="titleLarge"
          aria-live="polite"
          isCentered
          style={styles.mode}
        >
          {isDacMode ? 'USB DAC mode' : 'Network mode'}
        </Text>
        <Text color="textSecondary" isCentered>
          {describeMode(usbAudio, serverName)}
        </Text>
      </Card>
      <RowCard>
        <SwitchRow
          label="USB DAC output"
          description={needsDac && 'Plug a DAC into the server first'}
          isOn={(pendingMode ?? usbAudio.mode) === 'usbDac'}
          isDisabled={needsDac || errorCode !== null}
          onChange={changeMode}
        />
        <CardRow label="DAC" value={usbAudio.dacName ?? 'Not connected'} />
      </RowCard>
    </>
  );
}

export function UsbAudioScreen({ route }) {
  const status = useServerStatus(route.params.serverId, FIELD_NAMES);
  return (
    <ToolScreen status={status} title="USB audio">
      {status.usbAudio && <UsbAudioContent status={status} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingVertical: 26, marginBottom: 12 },
  mode: { marginTop: 16 },
});
