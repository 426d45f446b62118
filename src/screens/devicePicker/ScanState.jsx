import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import Router from 'lucide-react-native/icons/router';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Speaker from 'lucide-react-native/icons/speaker';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ForgetEquipmentButton } from '../../components/device/ForgetEquipmentButton';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Text } from '../../components/ui/Text';
import { ScanRings } from './ScanRings';

const NETWORK_HINTS = [
  {
    icon: Wifi,
    label: 'Join the same Wi-Fi',
    description: 'Phone and equipment need one network.',
  },
  {
    icon: Power,
    label: 'Switch the equipment on',
    description: 'Give it a minute to start up and connect.',
  },
  {
    icon: Router,
    label: 'Leave guest Wi-Fi or VPN',
    description: 'Both can hide equipment from your phone.',
  },
];

const PERMISSION_HINTS = [
  {
    icon: Settings,
    label: 'Open Settings',
    description: 'The button below goes to Faceplate’s page.',
  },
  {
    icon: ToggleRight,
    label: 'Turn on Local Network',
    description: 'Come back, and the search starts by itself.',
  },
  {
    icon: ShieldCheck,
    label: 'Nothing leaves your home',
    description: 'Faceplate talks only to your own equipment.',
  },
];

const CONTENT_BY_STATE = {
  scanning: {
    icon: Speaker,
    title: 'Looking for equipment',
    message: 'Players and amplifiers appear as they answer.',
    hints: [],
  },
  finished: {
    icon: Speaker,
    title: 'No equipment found',
    message: 'No player answered on this network.',
    hints: NETWORK_HINTS,
  },
  failed: {
    icon: Speaker,
    title: 'No equipment found',
    message:
      'This phone couldn’t search the network. Adding by address may still work.',
    hints: NETWORK_HINTS,
  },
  denied: {
    icon: Lock,
    title: 'Allow local network',
    message: 'Faceplate needs it to find your equipment.',
    hints: PERMISSION_HINTS,
  },
};

const MAX_RINGS_SIZE = 224;
const MIN_RINGS_SIZE = 120;
// Everything else on the screen when three hints are shown.
const SURROUNDING_HEIGHT = 630;

/** Fills the picker while it lists no equipment. `status` is the scan status. */
export function ScanState({ status, onAddByAddress, onChoosePhone }) {
  const { height } = useWindowDimensions();
  const { icon, title, message, hints } = CONTENT_BY_STATE[status];
  const freeHeight = hints.length > 0 ? height - SURROUNDING_HEIGHT : height;
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <ScanRings
          icon={icon}
          size={Math.min(MAX_RINGS_SIZE, Math.max(MIN_RINGS_SIZE, freeHeight))}
          isScanning={status === 'scanning'}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="headlineLarge"
          isCentered
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {hints.length > 0 && (
        <RowCard>
          {hints.map(hint => (
            <CardRow key={hint.label} {...hint} />
          ))}
        </RowCard>
      )}
      <View style={styles.alternatives}>
        {status !== 'denied' && (
          <Button
            variant="text"
            label="Add by address"
            onPress={onAddByAddress}
          />
        )}
        <Button
          variant="text"
          label="Play on this phone"
          onPress={onChoosePhone}
        />
        <ForgetEquipmentButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingTop: 20 },
  summary: { alignItems: 'center', gap: 8, marginBottom: 22 },
  title: { marginTop: 12 },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 6,
  },
});
