import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useLayout } from '../../hooks/useLayout';
import { getSharedArtist } from '../../playback/history/historyEntries';
import {
  historyEntryRemoved,
  selectHistoryEntries,
} from '../../playback/history/historySlice';
import {
  addTracksToQueue,
  playTracks,
  playTracksNext,
} from '../../playback/queueThunks';
import { MediaSheetHeader } from '../media/MediaSheetHeader';
import { SectionTitle } from '../screen/PageTitle';
import { BottomSheet } from '../sheets/BottomSheet';
import { SheetRow } from '../sheets/SheetRow';
import { CoverTile } from './CoverTile';
import { MediaArtwork } from './MediaArtwork';

const COVER_SIZE = 104;
const LARGE_COVER_SIZE = 150;
const MIN_WIDTH_FOR_LARGE_COVERS = 600;

// The tracks are snapshots, so each one is resolved before it plays.
const getSavedTracks = ({ tracks }) => ({ tracks, isSaved: true });
const getTitle = ({ tracks: [track] }) => track.album ?? track.title;

function EntryActionsSheet({ entry, onClose }) {
  const dispatch = useDispatch();
  if (!entry) {
    return <BottomSheet isVisible={false} onClose={onClose} />;
  }
  const savedTracks = getSavedTracks(entry);
  const rows = [
    [Play, 'Play now', playTracks(savedTracks)],
    [ListStart, 'Play next', playTracksNext(savedTracks)],
    [ListEnd, 'Add to queue', addTracksToQueue(savedTracks)],
    [Trash, 'Remove from recently played', historyEntryRemoved(entry.id)],
  ];
  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      header={
        <MediaSheetHeader
          art={<MediaArtwork object={entry.tracks[0]} size={56} />}
          title={getTitle(entry)}
          subtitle={getSharedArtist(entry.tracks)}
        />
      }
    >
      {rows.map(([icon, label, action]) => (
        <SheetRow
          key={label}
          icon={icon}
          label={label}
          onPress={() => {
            onClose();
            dispatch(action);
          }}
        />
      ))}
    </BottomSheet>
  );
}

/** The covers of recently played albums, for a page with the usual margins. */
export function RecentlyPlayed() {
  const dispatch = useDispatch();
  const { pageMargin, contentWidth, isLargeText } = useLayout();
  const hasLargeCovers =
    isLargeText || contentWidth >= MIN_WIDTH_FOR_LARGE_COVERS;
  const entries = useSelector(selectHistoryEntries);
  const [sheetEntry, setSheetEntry] = useState(null);
  const playEntry = useLatestCallback((track, index) =>
    dispatch(playTracks(getSavedTracks(entries[index]))),
  );
  const showActions = useLatestCallback((track, index) =>
    setSheetEntry(entries[index]),
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle>Recently played</SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -pageMargin }}
        contentContainerStyle={[
          styles.covers,
          { paddingHorizontal: pageMargin },
        ]}
      >
        {entries.map((entry, index) => (
          <CoverTile
            key={entry.id}
            object={entry.tracks[0]}
            index={index}
            title={getTitle(entry)}
            subtitle={getSharedArtist(entry.tracks)}
            size={hasLargeCovers ? LARGE_COVER_SIZE : COVER_SIZE}
            onPress={playEntry}
            onShowActions={showActions}
          />
        ))}
      </ScrollView>
      <EntryActionsSheet
        entry={sheetEntry}
        onClose={() => setSheetEntry(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { gap: 10 },
});
