import Radar from 'lucide-react-native/icons/radar';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/ui/Icon';
import { PressableScale } from '../../components/ui/PressableScale';
import { Text } from '../../components/ui/Text';
import { setRoomTuningMode } from '../../devices/roomTuningThunks';
import { useLayout } from '../../hooks/useLayout';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { RoomDrawing } from './RoomDrawing';

const PRESET_MODES = ['off', 'freeStanding', 'nearWall', 'corner'];
const MODE_LABELS = {
  off: 'Off',
  freeStanding: 'Free-standing',
  nearWall: 'Near wall',
  corner: 'Corner',
  measured: 'Last measurement',
};
const FOUR_COLUMN_MIN_WIDTH = 310;

function ModeTile({ mode, isSelected, isDisabled, style }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const enabledColor = isSelected ? 'accent' : 'textSecondary';
  const drawingColor = isDisabled ? 'outline' : enabledColor;
  return (
    <PressableScale
      role="radio"
      aria-label={MODE_LABELS[mode]}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => dispatch(setRoomTuningMode(mode))}
      style={[styles.tile, isSelected && !isDisabled && styles.selected, style]}
    >
      {mode === 'measured' ? (
        <Icon icon={Radar} color={drawingColor} />
      ) : (
        <RoomDrawing mode={mode} color={drawingColor} />
      )}
      <View style={styles.label}>
        <Text
          variant="numeric"
          color={isDisabled ? 'textDisabled' : enabledColor}
          isCentered
        >
          {MODE_LABELS[mode]}
        </Text>
      </View>
    </PressableScale>
  );
}

/** The four placements and, with `hasMeasurement`, the stored measurement. */
export function RoomModeTiles({ selectedMode, hasMeasurement, isDisabled }) {
  const styles = useStyles();
  const { contentWidth, isLargeText } = useLayout();
  const hasTwoColumns = isLargeText || contentWidth < FOUR_COLUMN_MIN_WIDTH;
  const renderTile = (mode, style) => (
    <ModeTile
      key={mode}
      mode={mode}
      isSelected={mode === selectedMode}
      isDisabled={isDisabled}
      style={style}
    />
  );
  return (
    <View role="radiogroup" style={styles.tiles}>
      {PRESET_MODES.map(mode =>
        renderTile(mode, hasTwoColumns && styles.halfRowTile),
      )}
      {hasMeasurement && renderTile('measured', styles.fullRowTile)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 6,
    paddingHorizontal: 4,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  halfRowTile: { flexBasis: '40%' },
  fullRowTile: {
    flexBasis: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 6,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  label: { minHeight: 34, justifyContent: 'center' },
}));
