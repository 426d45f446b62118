import { joinDetails } from '../../lib/formatting';
import { parseWorkTitle } from '../../lib/workTitles';
import { getSharedArtist } from '../../playback/history/historyEntries';

/** Returns the value that every track has in `field`, or null. */
function getSharedValue(tracks, field) {
  const value = tracks[0]?.[field] ?? null;
  return tracks.every(track => track[field] === value) ? value : null;
}

/** Describes an album from its container and, where that is silent, its tracks. */
export function summarizeAlbum(container, tracks) {
  const artTrack = tracks.find(track => track.artUrl);
  const format = getSharedValue(tracks, 'format');
  const hasAllDurations = tracks.every(track => track.durationSec !== null);
  return {
    ...container,
    containerType: 'album',
    artist:
      container.artist ?? (tracks.length > 0 ? getSharedArtist(tracks) : null),
    composer: getSharedValue(tracks, 'composer'),
    year: container.year ?? getSharedValue(tracks, 'year'),
    genre: container.genre ?? getSharedValue(tracks, 'genre'),
    artUrl: container.artUrl ?? artTrack?.artUrl ?? null,
    thumbnailUrl: container.thumbnailUrl ?? artTrack?.thumbnailUrl ?? null,
    durationSec: hasAllDurations
      ? tracks.reduce((sum, track) => sum + track.durationSec, 0)
      : null,
    audioFormat: format && {
      format,
      sampleRateHz: getSharedValue(tracks, 'sampleRateHz'),
      bitDepth: getSharedValue(tracks, 'bitDepth'),
    },
  };
}

/**
 * Lays out the `tracks` of `album` as rows of type 'disc', 'work' or 'track'.
 * Consecutive movements share one work heading and show only their own names.
 */
export function buildAlbumRows(album, tracks) {
  const discNumbers = tracks.map(track => track.discNumber ?? 1);
  const hasSeveralDiscs = new Set(discNumbers).size > 1;
  const parts = tracks.map(track => parseWorkTitle(track.title));
  const getWork = index => parts[index]?.work;

  return tracks.flatMap((track, index) => {
    const rows = [];
    const work = getWork(index);
    const isMovement =
      Boolean(work) && [index - 1, index + 1].map(getWork).includes(work);
    const startsDisc = discNumbers[index] !== discNumbers[index - 1];
    const composer = track.composer === album.composer ? null : track.composer;
    if (hasSeveralDiscs && startsDisc) {
      rows.push({ type: 'disc', title: `Disc ${discNumbers[index]}` });
    }
    if (isMovement && (startsDisc || work !== getWork(index - 1))) {
      rows.push({ type: 'work', title: work, subtitle: composer });
    }
    rows.push({
      type: 'track',
      track,
      index,
      number: track.trackNumber ?? index + 1,
      title: isMovement ? parts[index].part : track.title,
      subtitle: joinDetails(
        !isMovement && composer,
        track.artist !== album.artist && track.artist,
      ),
    });
    return rows;
  });
}
