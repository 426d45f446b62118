import { Q } from '@nozbe/watermelondb';
import { matchesSavedTrack } from '../../library/resolution/resolutionActions';
import {
  assertTracksFit,
  assertValidName,
  normalizeName,
} from '../playlistRules';
import { convertRowToEntry, convertTrackToColumns } from './entryRows';
import { listEntriesByObjectId, queryEntries } from './playlistQueries';
import { ENTRIES_TABLE, PLAYLISTS_TABLE } from './schema';

// Each function reads what it needs, then commits one batch: one transaction.

function findPlaylist(database, playlistId) {
  return database.get(PLAYLISTS_TABLE).find(playlistId);
}

function prepareEntries(database, { playlistId, entries, startPosition }) {
  const collection = database.get(ENTRIES_TABLE);
  return entries.map(({ track, resolutionStatus = 'resolved' }, index) =>
    collection.prepareCreateFromDirtyRaw({
      ...convertTrackToColumns(track),
      playlist_id: playlistId,
      position: startPosition + index,
      resolution_status: resolutionStatus,
    }),
  );
}

/**
 * Creates every playlist of `drafts`, each `{name, entries, createdAtMs?,
 * updatedAtMs?}`, and returns their IDs.
 */
export async function createPlaylists(database, { drafts }) {
  for (const { name, entries } of drafts) {
    assertValidName(name);
    assertTracksFit(
      entries.map(({ track }) => track),
      0,
    );
  }
  const playlists = drafts.map(draft =>
    database.get(PLAYLISTS_TABLE).prepareCreateFromDirtyRaw({
      name: normalizeName(draft.name),
      created_at: draft.createdAtMs ?? Date.now(),
      updated_at: draft.updatedAtMs ?? Date.now(),
    }),
  );
  const entryRecords = drafts.flatMap(({ entries }, index) =>
    prepareEntries(database, {
      playlistId: playlists[index].id,
      entries,
      startPosition: 0,
    }),
  );
  await database.batch(playlists.concat(entryRecords));
  return playlists.map(playlist => playlist.id);
}

export async function renamePlaylist(database, { playlistId, name }) {
  assertValidName(name);
  const playlist = await findPlaylist(database, playlistId);
  await database.batch(playlist.prepareEdit({ name: normalizeName(name) }));
}

export async function deletePlaylist(database, { playlistId }) {
  const playlist = await findPlaylist(database, playlistId);
  const entries = await queryEntries(database, playlistId).fetch();
  await database.batch(
    [playlist, ...entries].map(record => record.prepareDestroyPermanently()),
  );
}

/**
 * Inserts `entries`, each `{track, resolutionStatus?}`, at `index` or at the
 * end. Returns the index and the stored entries.
 */
export async function insertEntries(
  database,
  { playlistId, entries, index = Infinity },
) {
  const playlist = await findPlaylist(database, playlistId);
  const trackCount = await queryEntries(database, playlistId).fetchCount();
  assertTracksFit(
    entries.map(({ track }) => track),
    trackCount,
  );
  const startPosition = Math.min(index, trackCount);
  const followingRecords = await queryEntries(
    database,
    playlistId,
    Q.where('position', Q.gte(startPosition)),
  ).fetch();
  const records = prepareEntries(database, {
    playlistId,
    entries,
    startPosition,
  });
  await database.batch([
    ...followingRecords.map(record => record.prepareShift(entries.length)),
    ...records,
    playlist.prepareEdit(),
  ]);
  return {
    index: startPosition,
    entries: entries.map(({ track, resolutionStatus }, entryIndex) => ({
      id: records[entryIndex].id,
      resolutionStatus: resolutionStatus ?? 'resolved',
      track,
    })),
  };
}

/** Writes only the entries between the old position and `toIndex`. */
export async function moveEntry(database, { entryId, toIndex }) {
  const entry = await database.get(ENTRIES_TABLE).find(entryId);
  const { playlistId, position } = entry;
  const trackCount = await queryEntries(database, playlistId).fetchCount();
  const newPosition = Math.max(0, Math.min(toIndex, trackCount - 1));
  if (newPosition === position) {
    return;
  }
  const isMovingUp = newPosition < position;
  const range = isMovingUp
    ? Q.between(newPosition, position - 1)
    : Q.between(position + 1, newPosition);
  const playlist = await findPlaylist(database, playlistId);
  const passedRecords = await queryEntries(
    database,
    playlistId,
    Q.where('position', range),
  ).fetch();
  await database.batch([
    ...passedRecords.map(record => record.prepareShift(isMovingUp ? 1 : -1)),
    entry.prepareColumns({ position: newPosition }),
    playlist.prepareEdit(),
  ]);
}

/** Returns `{index, entry}` for an undo, or null if the entry is already gone. */
export async function removeEntry(database, { entryId }) {
  const query = database.get(ENTRIES_TABLE).query(Q.where('id', entryId));
  const [row] = await query.unsafeFetchRaw();
  if (!row) {
    return null;
  }
  const removal = { index: row.position, entry: convertRowToEntry(row) };
  const [entry] = await query.fetch();
  const playlist = await findPlaylist(database, entry.playlistId);
  const followingRecords = await queryEntries(
    database,
    entry.playlistId,
    Q.where('position', Q.gt(entry.position)),
  ).fetch();
  await database.batch([
    ...followingRecords.map(record => record.prepareShift(-1)),
    entry.prepareDestroyPermanently(),
    playlist.prepareEdit(),
  ]);
  return removal;
}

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
