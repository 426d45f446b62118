import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PLAYLIST_EXCLUSION_TEXT } from '../../components/library/mediaDescriptions';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../lib/formatting';
import {
  addObjectsToQueue,
  collectTracks,
} from '../../playback/containers/containerThunks';

const MIN_WIDTH_FOR_ICONS = 340;

/** The footer during multi-selection. `onAddToPlaylist` receives the tracks. */
export function SelectionBar({ selection, canAddToPlaylist, onAddToPlaylist }) {
  const dispatch = useDispatch();
  const hasIcons = useLayout().contentWidth >= MIN_WIDTH_FOR_ICONS;
  const { objects, cancel } = selection;
  const isEmpty = objects.length === 0;

  function addToQueue() {
    cancel();
    dispatch(addObjectsToQueue(objects));
  }

  async function addToPlaylist() {
    cancel();
    const tracks = await dispatch(collectTracks(objects));
    if (tracks.length > 0) {
      onAddToPlaylist(tracks);
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Text variant="titleMedium" aria-live="polite" style={styles.count}>
          {isEmpty
            ? 'Tap to select'
            : `${formatNumber(objects.length)} selected`}
        </Text>
        <Button variant="text" label="Cancel" onPress={cancel} />
      </View>
      {!canAddToPlaylist && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {PLAYLIST_EXCLUSION_TEXT}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Add to queue"
          icon={hasIcons && ListEnd}
          isDisabled={isEmpty}
          style={styles.button}
          onPress={addToQueue}
        />
        <Button
          variant="primary"
          label="Add to playlist"
          icon={hasIcons && ListPlus}
          isDisabled={isEmpty || !canAddToPlaylist}
          style={styles.button}
          onPress={addToPlaylist}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -8 },
  summary: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  count: { flex: 1 },
  reason: { marginBottom: 10 },
  button: { paddingHorizontal: 10 },
});
