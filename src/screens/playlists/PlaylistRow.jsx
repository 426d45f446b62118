import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { CoverMosaic } from '../../components/playlists/CoverMosaic';
import { IconButton } from '../../components/ui/IconButton';
import { PressableRow } from '../../components/ui/PressableRow';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, joinDetails } from '../../lib/formatting';
import { formatEditDate } from '../../playlists/formatEditDate';
import { sizes } from '../../theme/tokens';

export const ROW_COVER_SIZE = 72;
export const ROW_HEIGHT = 88;

const MENU_OVERHANG = 14;

export function PlaylistRow({ playlist, onPress, onOpenMenu }) {
  const { pageMargin } = useLayout();
  const trackCount = formatCount(playlist.trackCount, 'track');
  const editDate = `Edited ${formatEditDate(playlist.updatedAtMs)}`;
  const menuMargin = pageMargin - MENU_OVERHANG;
  return (
    <View>
      <PressableRow
        aria-label={`${playlist.name}, ${trackCount}`}
        accessibilityHint={editDate}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[
          styles.row,
          {
            paddingLeft: pageMargin,
            paddingRight: menuMargin + sizes.touchTarget,
          },
        ]}
      >
        <CoverMosaic coverUrls={playlist.coverUrls} size={ROW_COVER_SIZE} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {playlist.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(trackCount, editDate)}
          </Text>
        </View>
      </PressableRow>
      <View style={[styles.menu, { right: menuMargin }]}>
        <IconButton
          icon={EllipsisVertical}
          label={`More for ${playlist.name}`}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, gap: 14, paddingVertical: 8 },
  text: { flex: 1, gap: 2 },
  menu: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
