import { Q } from '@nozbe/watermelondb';
import { getRecordingKey } from '../playlistRules';
import { convertRowToEntry } from './entryRows';
import { ENTRIES_TABLE, PLAYLISTS_TABLE } from './schema';

// Reads fetch raw rows, not models: the model cache keeps every record for the
// life of the app, and on Android each lookup in it is a linear search.

/**
 * @typedef {object} Playlist
 * @property {string} id
 * @property {string} name
 * @property {number} createdAtMs
 * @property {number} updatedAtMs
 * @property {number} trackCount
 * @property {string[]} coverUrls Art of up to four different albums.
 */

const COVER_COUNT = 4;
const COVER_ENTRY_COUNT = 60;

// Keeps a statement below SQLite's limit of 1,000,000 bytes.
const MAX_VALUE_COUNT = 500;

export function queryEntries(database, playlistId, ...conditions) {
  return database
    .get(ENTRIES_TABLE)
    .query(Q.where('playlist_id', playlistId), ...conditions);
}

/** Lists the entries in order; the first `limit` when one is given. */
export async function listEntries(database, { playlistId, limit }) {
  const conditions = limit ? [Q.where('position', Q.lt(limit))] : [];
  const rows = await queryEntries(
    database,
    playlistId,
    ...conditions,
    Q.sortBy('position', Q.asc),
  ).unsafeFetchRaw();
  return rows.map(convertRowToEntry);
}

async function listRowsByValue(database, columnName, values, ...conditions) {
  const uniqueValues = [...new Set(values)];
  let rows = [];
  for (let start = 0; start < uniqueValues.length; start += MAX_VALUE_COUNT) {
    const batch = uniqueValues.slice(start, start + MAX_VALUE_COUNT);
    const query = database
      .get(ENTRIES_TABLE)
      .query(Q.where(columnName, Q.oneOf(batch)), ...conditions);
    rows = rows.concat(await query.unsafeFetchRaw());
  }
  return rows;
}

/** Lists the entries of every playlist that refer to one of `objectIds`. */
export async function listEntriesByObjectId(database, { objectIds }) {
  const rows = await listRowsByValue(database, 'object_id', objectIds);
  return rows.map(row => ({
    ...convertRowToEntry(row),
    playlistId: row.playlist_id,
  }));
}

/** Lists the snapshots with one of `titles`, in `playlistId` or everywhere. */
export async function listTracksByTitle(database, { titles, playlistId }) {
  const conditions = playlistId ? [Q.where('playlist_id', playlistId)] : [];
  const rows = await listRowsByValue(database, 'title', titles, ...conditions);
  return rows.map(row => convertRowToEntry(row).track);
}

/** Counts the `tracks` that the playlist already holds. */
export async function countDuplicates(database, { playlistId, tracks }) {
  const titles = tracks.map(track => track.title);
  const savedTracks = await listTracksByTitle(database, { titles, playlistId });
  const savedKeys = new Set(savedTracks.map(getRecordingKey));
  return tracks.filter(track => savedKeys.has(getRecordingKey(track))).length;
}

function listCoverUrls(entries) {
  const urlsByAlbum = new Map();
  for (const { track } of entries) {
    const albumKey = track.album ?? track.thumbnailUrl;
    if (track.thumbnailUrl && !urlsByAlbum.has(albumKey)) {
      urlsByAlbum.set(albumKey, track.thumbnailUrl);
    }
  }
  return [...new Set(urlsByAlbum.values())].slice(0, COVER_COUNT);
}

async function convertRowToPlaylist(database, row) {
  const [trackCount, coverEntries] = await Promise.all([
    queryEntries(database, row.id).fetchCount(),
    listEntries(database, { playlistId: row.id, limit: COVER_ENTRY_COUNT }),
  ]);
  return {
    id: row.id,
    name: row.name,
    createdAtMs: row.created_at,
    updatedAtMs: row.updated_at,
    trackCount,
    coverUrls: listCoverUrls(coverEntries),
  };
}

/**
 * Lists all playlists, or those in `playlistIds`.
 *
 * @returns {Promise<Playlist[]>}
 */
export async function listPlaylists(database, { playlistIds } = {}) {
  const conditions = playlistIds ? [Q.where('id', Q.oneOf(playlistIds))] : [];
  const rows = await database
    .get(PLAYLISTS_TABLE)
    .query(...conditions)
    .unsafeFetchRaw();
  return Promise.all(rows.map(row => convertRowToPlaylist(database, row)));
}
