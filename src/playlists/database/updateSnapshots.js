import { Q } from '@nozbe/watermelondb';
import { matchesSavedTrack } from '../../library/resolution/resolutionActions';
import { convertTrackToColumns } from './entryRows';
import { listEntriesByObjectId } from './playlistQueries';
import { ENTRIES_TABLE } from './schema';

function groupByObjectId(updates) {
  const groups = new Map();
  for (const update of updates) {
    const { objectId } = update.previousTrack;
    groups.set(objectId, [...(groups.get(objectId) ?? []), update]);
  }
  return groups;
}

/**
 * Applies `updates`, each `{previousTrack, track?, resolutionStatus}`, to the
 * matching entries of every playlist, and returns the entries that changed.
 * This is not an edit by the user, so edit dates stay.
 */
export async function updateSnapshots(database, { updates }) {
  const updatesByObjectId = groupByObjectId(updates);
  const storedEntries = await listEntriesByObjectId(database, {
    objectIds: [...updatesByObjectId.keys()],
  });
  const changedEntries = new Map();
  for (const entry of storedEntries) {
    const update = updatesByObjectId
      .get(entry.track.objectId)
      .find(({ previousTrack }) =>
        matchesSavedTrack(entry.track, previousTrack),
      );
    const isChanged =
      update &&
      (update.track || update.resolutionStatus !== entry.resolutionStatus);
    if (isChanged) {
      changedEntries.set(entry.id, {
        ...entry,
        track: update.track ?? entry.track,
        resolutionStatus: update.resolutionStatus,
      });
    }
  }
  if (changedEntries.size === 0) {
    return [];
  }
  const records = await database
    .get(ENTRIES_TABLE)
    .query(Q.where('id', Q.oneOf([...changedEntries.keys()])))
    .fetch();
  await database.batch(
    records.map(record => {
      const { track, resolutionStatus } = changedEntries.get(record.id);
      return record.prepareColumns({
        ...convertTrackToColumns(track),
        resolution_status: resolutionStatus,
      });
    }),
  );
  return [...changedEntries.values()];
}
