import { Q } from '@nozbe/watermelondb';
import {
  assertTracksFit,
  assertValidName,
  normalizeName,
} from '../playlistRules';
import { convertRowToEntry, convertTrackToColumns } from './entryRows';
import { queryEntries } from './playlistQueries';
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
 * Returns the position after the entry `previousId` or before `nextId`,
 * whichever is nearer to `index`: the other one has been moved.
 */
async function findPositionBesideNeighbor(database, index, neighborIds) {
  const { previousId, nextId } = neighborIds;
  const rows = await database
    .get(ENTRIES_TABLE)
    .query(Q.where('id', Q.oneOf([previousId, nextId].filter(Boolean))))
    .unsafeFetchRaw();
  const positions = rows
    .map(row => (row.id === previousId ? row.position + 1 : row.position))
    .sort(
      (first, second) => Math.abs(first - index) - Math.abs(second - index),
    );
  return positions[0] ?? index;
}

/**
 * Inserts `entries`, each `{track, resolutionStatus?}`, at `index` or at the
 * end. With the `neighborIds` of a removal, they follow those entries instead.
 * Returns the index and the stored entries.
 */
export async function insertEntries(
  database,
  { playlistId, entries, index = Infinity, neighborIds },
) {
  const playlist = await findPlaylist(database, playlistId);
  const trackCount = await queryEntries(database, playlistId).fetchCount();
  assertTracksFit(
    entries.map(({ track }) => track),
    trackCount,
  );
  const startPosition = Math.min(
    neighborIds
      ? await findPositionBesideNeighbor(database, index, neighborIds)
      : index,
    trackCount,
  );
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

async function findEntryId(database, playlistId, position) {
  const [entryId = null] = await queryEntries(
    database,
    playlistId,
    Q.where('position', position),
  ).fetchIds();
  return entryId;
}

/**
 * Returns `{entry, index, neighborIds}` for an undo, or null if the entry is
 * already gone.
 */
export async function removeEntry(database, { entryId }) {
  const query = database.get(ENTRIES_TABLE).query(Q.where('id', entryId));
  const [row] = await query.unsafeFetchRaw();
  if (!row) {
    return null;
  }
  const removal = {
    entry: convertRowToEntry(row),
    index: row.position,
    neighborIds: {
      previousId: await findEntryId(
        database,
        row.playlist_id,
        row.position - 1,
      ),
      nextId: await findEntryId(database, row.playlist_id, row.position + 1),
    },
  };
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
