import Disc from 'lucide-react-native/icons/disc-3';
import FolderInput from 'lucide-react-native/icons/folder-input';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Usb from 'lucide-react-native/icons/usb';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DeviceDrawing } from '../../components/device/DeviceDrawing';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Card, RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Text } from '../../components/ui/Text';
import { scanNetwork } from '../../devices/discoveryThunks';
import { formatCount, joinDetails } from '../../lib/formatting';
import { getSourceRoot } from '../../library/sourceRoot';
import { getJobFraction, isJobRunning } from '../../serverTools/jobs';
import { selectDefaultToolServerId } from '../../serverTools/serverToolsSlice';
import { StorageBar } from './StorageBar';
import { describeJobProgress } from './toolLabels';
import { ToolScreen } from './ToolScreen';
import { useServerStatus } from './useServerStatus';

const FIELD_NAMES = ['job', 'disc', 'importSources', 'usbAudio', 'storage'];
const DRAWING_WIDTH = 232;

function describeDisc({ disc }) {
  if (disc?.status === 'ready') {
    return `${disc.album?.title ?? 'A disc'} is in the drive`;
  }
  return disc?.status === 'reading'
    ? 'Reading the disc'
    : 'Copy a CD into the library';
}

const TOOLS = [
  {
    route: 'Rip',
    toolNames: ['rip'],
    jobKind: 'rip',
    icon: Disc,
    label: 'Rip a CD',
    describe: describeDisc,
  },
  {
    route: 'TagBrowser',
    toolNames: ['tagEditing'],
    icon: Tag,
    label: 'Tag editor',
    describe: () => 'Correct an album or a track',
  },
  {
    route: 'Import',
    toolNames: ['import'],
    jobKind: 'import',
    icon: FolderInput,
    label: 'Import',
    describe: ({ importSources }) =>
      importSources?.length > 0
        ? `${formatCount(importSources.length, 'source')} connected`
        : 'From a USB drive or a backup',
  },
  {
    route: 'UsbAudio',
    toolNames: ['usbAudio'],
    icon: Usb,
    label: 'USB audio',
    describe: ({ usbAudio }) =>
      usbAudio?.mode === 'usbDac'
        ? joinDetails('On', usbAudio.dacName ?? 'No DAC connected')
        : 'Play through a USB DAC',
  },
  {
    route: 'ServerSettings',
    toolNames: ['serverSettings', 'rip'],
    icon: Settings,
    label: 'Settings',
    describe: () => 'Storage and rip defaults',
  },
];

function ToolRow({ tool, status, onPress }) {
  const { job } = status;
  const hasJob = isJobRunning(job) && job.kind === tool.jobKind;
  return (
    <CardRow
      icon={tool.icon}
      label={tool.label}
      description={hasJob ? describeJobProgress(job) : tool.describe(status)}
      trailing={
        hasJob ? (
          <ProgressRing fraction={getJobFraction(job)} size={22} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

function ToolMenu({ serverId, navigation }) {
  const status = useServerStatus(serverId, FIELD_NAMES);
  const { toolNames = [], serverName, storage } = status;
  const tools = TOOLS.filter(tool =>
    tool.toolNames.some(name => toolNames.includes(name)),
  );

  function openTool({ route }) {
    const root = { sourceType: 'networkServer', serverId, title: serverName };
    navigation.navigate(
      route,
      route === 'TagBrowser'
        ? { container: getSourceRoot(root) }
        : { serverId },
    );
  }

  return (
    <ToolScreen
      status={{ ...status, isLoaded: tools.length > 0 }}
      title="Server tools"
      eyebrow="Music server"
    >
      <Card style={styles.card}>
        <Text variant="titleLarge">{serverName}</Text>
        <View style={styles.drawing}>
          <DeviceDrawing modelClass="musicServer" width={DRAWING_WIDTH} />
        </View>
        {storage && <StorageBar storage={storage} />}
      </Card>
      <RowCard>
        {tools.map(tool => (
          <ToolRow
            key={tool.route}
            tool={tool}
            status={status}
            onPress={() => openTool(tool)}
          />
        ))}
      </RowCard>
    </ToolScreen>
  );
}

function NoServerScreen() {
  const dispatch = useDispatch();
  return (
    <Screen title="Server tools" wifiRequirement="always" chip={null}>
      <ScreenScrollView>
        <EmptyState
          icon={HardDrive}
          title="No server tools found"
          message="They appear when a music server on your network can rip, import or edit tags."
          action={{
            label: 'Scan again',
            icon: RefreshCw,
            onPress: () => dispatch(scanNetwork()),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

/** The tools of `route.params.serverId`, or of the best known server. */
export function ServerToolsScreen({ route, navigation }) {
  const defaultServerId = useSelector(selectDefaultToolServerId);
  const serverId = route.params?.serverId ?? defaultServerId;
  // Fixes the choice, so that the screen stays on a server that goes offline.
  useEffect(() => navigation.setParams({ serverId }), [navigation, serverId]);
  return serverId ? (
    <ToolMenu serverId={serverId} navigation={navigation} />
  ) : (
    <NoServerScreen />
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 12 },
  drawing: { alignItems: 'center', paddingVertical: 4 },
});
