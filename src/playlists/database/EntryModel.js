import { Model } from '@nozbe/watermelondb';
import { ENTRIES_TABLE, PLAYLISTS_TABLE } from './schema';

export class EntryModel extends Model {
  static table = ENTRIES_TABLE;

  static associations = {
    [PLAYLISTS_TABLE]: { type: 'belongs_to', key: 'playlist_id' },
  };

  get playlistId() {
    return this._getRaw('playlist_id');
  }

  get position() {
    return this._getRaw('position');
  }

  /** Prepares an update from `columns`, an object of values by column name. */
  prepareColumns(columns) {
    return this.prepareUpdate(() => {
      for (const [columnName, value] of Object.entries(columns)) {
        this._setRaw(columnName, value);
      }
    });
  }

  prepareShift(offset) {
    return this.prepareColumns({ position: this.position + offset });
  }
}
