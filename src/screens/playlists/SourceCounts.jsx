import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { formatCount, formatNumber } from '../../lib/formatting';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const MAX_ROW_COUNT = 4;

function createRow({ key, type, name, isOnline, trackCount }) {
  const serverIcon = isOnline ? Server : ServerOff;
  const icon = type === 'phone' ? Smartphone : serverIcon;
  return { key, icon, name, trackCount, note: isOnline ? '' : ', offline' };
}

function listRows(sources) {
  if (sources.length <= MAX_ROW_COUNT) {
    return sources.map(createRow);
  }
  const otherSources = sources.slice(MAX_ROW_COUNT - 1);
  return [
    ...sources.slice(0, MAX_ROW_COUNT - 1).map(createRow),
    {
      key: 'others',
      icon: Ellipsis,
      name: `${otherSources.length} more`,
      trackCount: otherSources.reduce((sum, row) => sum + row.trackCount, 0),
      note: '',
    },
  ];
}

/** How many of a playlist's tracks come from each source. */
export function SourceCounts({ sources }) {
  const styles = useStyles();
  const textProps = {
    color: 'textSecondary',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <View style={styles.table}>
      {listRows(sources).map(({ key, icon, name, trackCount, note }) => (
        <View
          key={key}
          accessible
          aria-label={`${name}${note}: ${formatCount(trackCount, 'track')}`}
          style={styles.row}
        >
          <Icon icon={icon} size={16} color="textSecondary" />
          <Text
            variant="caption"
            numberOfLines={1}
            style={styles.name}
            {...textProps}
          >
            {name}
          </Text>
          <Text variant="numeric" {...textProps}>
            {formatNumber(trackCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flex: 1, maxWidth: 280 },
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  name: { flex: 1 },
}));
