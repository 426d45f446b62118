import { Database } from '@nozbe/watermelondb';
import { createSerialQueue } from '../lib/async';
import { EntryModel } from './database/EntryModel';
import { migrations } from './database/migrations';
import { PlaylistModel } from './database/PlaylistModel';
import * as queries from './database/playlistQueries';
import * as writes from './database/playlistWrites';
import { schema } from './database/schema';
import { updateSnapshots } from './database/updateSnapshots';
import { PlaylistError } from './PlaylistError';

/**
 * Stores playlists in `platformDatabase`, which opens on the first call. Calls
 * run one at a time, in order, and take the options of the function with the
 * same name in `database/`.
 */
export function createPlaylistRepository(platformDatabase) {
  // WatermelonDB's own queue advances by timer, which stops in the background.
  const runTask = createSerialQueue();
  let database = null;

  async function getDatabase() {
    database ??= new Database({
      adapter: await platformDatabase.openAdapter({ schema, migrations }),
      modelClasses: [PlaylistModel, EntryModel],
    });
    return database;
  }

  async function runWrite(write, options) {
    const openDatabase = await getDatabase();
    try {
      return await openDatabase.write(() => write(openDatabase, options));
    } catch (error) {
      // SQLite rolls a failed batch back, but the cached models keep its
      // values and would store them with their next update.
      if (!(error instanceof PlaylistError)) {
        database = null;
      }
      throw error;
    }
  }

  const bindQuery = query => options =>
    runTask(async () => query(await getDatabase(), options));
  const bindWrite = write => options => runTask(() => runWrite(write, options));

  return {
    listPlaylists: bindQuery(queries.listPlaylists),
    listEntries: bindQuery(queries.listEntries),
    listTracksByTitle: bindQuery(queries.listTracksByTitle),
    countDuplicates: bindQuery(queries.countDuplicates),
    createPlaylists: bindWrite(writes.createPlaylists),
    renamePlaylist: bindWrite(writes.renamePlaylist),
    deletePlaylist: bindWrite(writes.deletePlaylist),
    insertEntries: bindWrite(writes.insertEntries),
    moveEntry: bindWrite(writes.moveEntry),
    removeEntry: bindWrite(writes.removeEntry),
    updateSnapshots: bindWrite(updateSnapshots),

    /** Keeps the current file under another name and starts an empty one. */
    archiveDatabase: () =>
      runTask(async () => {
        database = null;
        await platformDatabase.archiveFile();
      }),
  };
}
