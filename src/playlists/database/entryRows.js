import { createTrack } from '../../lib/mediaObjects';

/**
 * @typedef {object} PlaylistEntry
 * @property {string} id
 * @property {import('../../lib/mediaObjects').Track} track The saved snapshot.
 * @property {'resolved'|'notFound'|'ambiguous'} resolutionStatus The result of
 *   the last check that reached the track's source.
 */

export function convertTrackToColumns(track) {
  return {
    source_type: track.sourceType,
    server_id: track.serverId,
    object_id: track.objectId,
    parent_id: track.parentId,
    uri: track.uri,
    title: track.title,
    artist: track.artist,
    album: track.album,
    album_artist: track.albumArtist,
    composer: track.composer,
    genre: track.genre,
    year: track.year,
    track_number: track.trackNumber,
    disc_number: track.discNumber,
    duration_sec: track.durationSec,
    format: track.format,
    sample_rate_hz: track.sampleRateHz,
    bit_depth: track.bitDepth,
    protocol_info: track.protocolInfo,
    size_bytes: track.sizeBytes,
    art_url: track.artUrl,
    thumbnail_url: track.thumbnailUrl,
    is_restricted: track.isRestricted,
    resources_json: track.resources && JSON.stringify(track.resources),
    container_title_path_json: JSON.stringify(track.containerTitlePath),
  };
}

/** @returns {PlaylistEntry} */
export function convertRowToEntry(row) {
  return {
    id: row.id,
    resolutionStatus: row.resolution_status,
    track: createTrack({
      sourceType: row.source_type,
      serverId: row.server_id,
      objectId: row.object_id,
      parentId: row.parent_id,
      uri: row.uri,
      title: row.title,
      artist: row.artist,
      album: row.album,
      albumArtist: row.album_artist,
      composer: row.composer,
      genre: row.genre,
      year: row.year,
      trackNumber: row.track_number,
      discNumber: row.disc_number,
      durationSec: row.duration_sec,
      format: row.format,
      sampleRateHz: row.sample_rate_hz,
      bitDepth: row.bit_depth,
      protocolInfo: row.protocol_info,
      sizeBytes: row.size_bytes,
      artUrl: row.art_url,
      thumbnailUrl: row.thumbnail_url,
      isRestricted: Boolean(row.is_restricted),
      resources: row.resources_json && JSON.parse(row.resources_json),
      containerTitlePath: JSON.parse(row.container_title_path_json),
    }),
  };
}
