import { appSchema, tableSchema } from '@nozbe/watermelondb';

export const PLAYLISTS_TABLE = 'playlists';
export const ENTRIES_TABLE = 'playlist_entries';

/** Every change needs a new `version` and a step in `migrations.js`. */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: PLAYLISTS_TABLE,
      columns: [
        { name: 'name', type: 'string' },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: ENTRIES_TABLE,
      columns: [
        { name: 'playlist_id', type: 'string', isIndexed: true },
        { name: 'position', type: 'number' },
        { name: 'resolution_status', type: 'string' },
        { name: 'source_type', type: 'string' },
        { name: 'server_id', type: 'string', isOptional: true },
        { name: 'object_id', type: 'string', isIndexed: true },
        { name: 'parent_id', type: 'string', isOptional: true },
        { name: 'uri', type: 'string', isOptional: true },
        { name: 'title', type: 'string' },
        { name: 'artist', type: 'string', isOptional: true },
        { name: 'album', type: 'string', isOptional: true },
        { name: 'album_artist', type: 'string', isOptional: true },
        { name: 'composer', type: 'string', isOptional: true },
        { name: 'genre', type: 'string', isOptional: true },
        { name: 'year', type: 'number', isOptional: true },
        { name: 'track_number', type: 'number', isOptional: true },
        { name: 'disc_number', type: 'number', isOptional: true },
        { name: 'duration_sec', type: 'number', isOptional: true },
        { name: 'format', type: 'string', isOptional: true },
        { name: 'sample_rate_hz', type: 'number', isOptional: true },
        { name: 'bit_depth', type: 'number', isOptional: true },
        { name: 'protocol_info', type: 'string', isOptional: true },
        { name: 'size_bytes', type: 'number', isOptional: true },
        { name: 'art_url', type: 'string', isOptional: true },
        { name: 'thumbnail_url', type: 'string', isOptional: true },
        { name: 'is_restricted', type: 'boolean' },
        { name: 'resources_json', type: 'string', isOptional: true },
        { name: 'container_title_path_json', type: 'string' },
      ],
    }),
  ],
});
