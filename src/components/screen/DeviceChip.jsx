import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectActiveDevice,
  selectActiveDeviceStatus,
} from '../../devices/deviceSelectors';
import { useLayout } from '../../hooks/useLayout';
import { COMPACT_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { describePowerState } from '../device/deviceLabels';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';

/** A header capsule with a status dot; `dotColor` is a key of the palette. */
export function HeaderChip({ name, label, dotColor, onPress }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <StatusDot color={dotColor} />
        <Text
          variant="captionMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        {!isNarrow && (
          <Icon icon={ChevronDown} size={14} color="textSecondary" />
        )}
      </View>
    </PressableScale>
  );
}

/** Names the active device and opens the device picker. */
export function DeviceChip() {
  const navigation = useNavigation();
  const device = useSelector(selectActiveDevice);
  const dotColor = useSelector(
    state => describePowerState(selectActiveDeviceStatus(state)).color,
  );
  return (
    <HeaderChip
      name={device?.name ?? 'Choose device'}
      label={device ? `Change device, now ${device.name}` : 'Choose device'}
      dotColor={device ? dotColor : undefined}
      onPress={() => navigation.navigate('DevicePicker', {}, { pop: true })}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    height: sizes.touchTarget,
    maxWidth: '56%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  chip: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 12,
    paddingRight: 10,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.sliderTrack,
  },
  name: { flexShrink: 1 },
}));
