import { Model } from '@nozbe/watermelondb';
import { ENTRIES_TABLE, PLAYLISTS_TABLE } from './schema';

export class PlaylistModel extends Model {
  static table = PLAYLISTS_TABLE;

  static associations = {
    [ENTRIES_TABLE]: { type: 'has_many', foreignKey: 'playlist_id' },
  };

  /** Prepares a new edit date, and a new `name` when one is given. */
  prepareEdit({ name } = {}) {
    return this.prepareUpdate(() => {
      this._setRaw('updated_at', Date.now());
      if (name) {
        this._setRaw('name', name);
      }
    });
  }
}
