import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Radar from 'lucide-react-native/icons/radar';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DeviceDrawing } from '../../components/device/DeviceDrawing';
import {
  describePowerState,
  getModelClassLabel,
} from '../../components/device/deviceLabels';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { Icon } from '../../components/ui/Icon';
import { PressableScale } from '../../components/ui/PressableScale';
import { StatusDot } from '../../components/ui/StatusDot';
import { Text } from '../../components/ui/Text';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDeviceId,
  selectDeviceStatus,
} from '../../devices/deviceSelectors';
import { useLayout } from '../../hooks/useLayout';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

// The most telling first, because a card has room for two or three.
const CAPABILITY_BADGES = [
  { capability: 'serverTools', icon: HardDrive, label: 'server tools' },
  { capability: 'volume', icon: Volume2, label: 'volume' },
  { capability: 'roomTuning', icon: Radar, label: 'room tuning' },
  { capability: 'cd', icon: getSourceIcon('cd'), label: 'CD' },
  { capability: 'tone', icon: SlidersVertical, label: 'tone' },
  { capability: 'hiResFormat', icon: AudioLines, label: 'hi-res audio' },
  { capability: 'usb', icon: getSourceIcon('usb'), label: 'USB' },
  {
    capability: 'streamingService',
    icon: getSourceIcon('streaming'),
    label: 'streaming',
  },
];
const MAX_DRAWING_WIDTH = 122;

export function DeviceCard({ device, onPress }) {
  const styles = useStyles();
  const { contentWidth, isLargeText, isNarrow } = useLayout();
  const isActive = useSelector(selectActiveDeviceId) === device.id;
  const powerState = describePowerState(
    useSelector(state => selectDeviceStatus(state, device.id)),
  );
  const classLabel = getModelClassLabel(device.modelClass);
  const badgeCount = isNarrow ? 2 : 3;
  const badges = CAPABILITY_BADGES.filter(({ capability }) =>
    hasCapability(device, capability),
  );
  return (
    <PressableScale
      aria-label={[
        device.name,
        classLabel,
        powerState.label,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      aria-selected={isActive}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.card, isActive && styles.activeCard]}
    >
      {!isLargeText && (
        <DeviceDrawing
          modelClass={device.modelClass}
          width={Math.min(MAX_DRAWING_WIDTH, contentWidth * 0.35)}
        />
      )}
      <View style={styles.details}>
        <View style={styles.row}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.fill}>
            {device.name}
          </Text>
          {isActive && <Icon icon={Check} color="accent" />}
          {!hasCapability(device, 'output') && (
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {classLabel}
        </Text>
        <View style={[styles.row, styles.statusRow]}>
          <StatusDot color={powerState.color} />
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {powerState.label}
          </Text>
          {badges.slice(0, badgeCount).map(({ capability, icon }) => (
            <Icon
              key={capability}
              icon={icon}
              size={17}
              color="textSecondary"
            />
          ))}
        </View>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  activeCard: { borderColor: colors.accent },
  details: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  statusRow: { marginTop: 8 },
  fill: { flex: 1 },
}));
