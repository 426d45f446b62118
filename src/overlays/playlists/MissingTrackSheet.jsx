import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet, SheetSection } from '../../components/sheets/BottomSheet';
import { createClosingHandler } from '../../components/sheets/createClosingHandler';
import { SheetRow } from '../../components/sheets/SheetRow';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { selectMediaServers } from '../../devices/deviceSelectors';
import { useLifetimeSignal } from '../../hooks/useLifetimeSignal';
import { resolveTrack } from '../../library/resolution/resolveTrack';
import { getTrackSource } from '../../playlists/playlistSelectors';
import { chooseCandidate } from '../../playlists/snapshotThunks';
import { CandidateCard } from './CandidateCard';
import { EntrySheetHeader } from './EntrySheetHeader';

function describeResolution(resolution, source) {
  const sourceName = source.type === 'phone' ? 'this phone' : source.name;
  switch (resolution?.status) {
    case 'resolved':
      return ['Found it', 'This track is ready to play.'];
    case 'ambiguous':
      return [
        resolution.candidates.length === 1
          ? 'Is this the one?'
          : 'Which one should play?',
        `Faceplate can’t tell for certain which track on ${sourceName} you meant, so it skips this one until you choose.`,
      ];
    case 'notFound':
      return [
        `Not found on ${sourceName}`,
        source.type === 'phone'
          ? 'The file was deleted, or Faceplate may not read your music. It will play again once it’s back.'
          : 'It was removed, or the server is still scanning. Faceplate keeps looking for it.',
      ];
    case 'offline':
      return [
        `${source.name} is offline`,
        'Check that it’s switched on and on the same Wi-Fi as this phone.',
      ];
    default:
      return [`Looking on ${sourceName}…`, 'This can take a few seconds.'];
  }
}

/**
 * Looks again for a playlist `entry` that is skipped, and lets the user choose
 * among its candidates. A null `entry` hides it.
 */
export function MissingTrackSheet({ entry, onClose, ...callbacks }) {
  return (
    <BottomSheet
      isVisible={entry !== null}
      header={entry && <EntrySheetHeader track={entry.track} />}
      onClose={onClose}
    >
      {entry && (
        <Resolution
          key={entry.id}
          entry={entry}
          onClose={onClose}
          {...callbacks}
        />
      )}
    </BottomSheet>
  );
}

function Resolution({ entry, onPlay, onRemove, onClose }) {
  const dispatch = useDispatch();
  const signal = useLifetimeSignal();
  const source = getTrackSource(entry.track, useSelector(selectMediaServers));
  const [resolution, setResolution] = useState(null);
  const [title, message] = describeResolution(resolution, source);

  useEffect(() => {
    if (resolution === null) {
      const options = { isExhaustive: true, signal };
      dispatch(resolveTrack(entry.track, options)).then(setResolution);
    }
  }, [dispatch, entry.track, resolution, signal]);

  const closeAnd = createClosingHandler(onClose);

  return (
    <>
      <SheetSection style={styles.summary}>
        <View accessible aria-live="polite" style={styles.summaryText}>
          <Text variant="titleMedium">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {resolution === null && <Spinner />}
      </SheetSection>
      {resolution?.candidates?.map(track => (
        <CandidateCard
          key={track.id}
          track={track}
          saved={entry.track}
          candidates={resolution.candidates}
          onPress={closeAnd(() =>
            dispatch(chooseCandidate({ previousTrack: entry.track, track })),
          )}
        />
      ))}
      {resolution?.status === 'resolved' && (
        <SheetRow
          icon={Play}
          label="Play"
          onPress={closeAnd(() => onPlay(entry))}
        />
      )}
      {resolution && resolution.status !== 'resolved' && (
        <SheetRow
          icon={RefreshCw}
          label="Look again"
          onPress={() => setResolution(null)}
        />
      )}
      <SheetRow
        icon={Trash}
        label="Remove from playlist"
        isDanger
        onPress={closeAnd(() => onRemove(entry))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingBottom: 10 },
  summaryText: { flex: 1, gap: 2 },
});
