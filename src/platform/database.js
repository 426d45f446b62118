import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createSqliteDatabase } from './databaseSqlite';

/**
 * Creates the phone's database in `files.dataDirectory`, which the Files app on
 * iOS does not expose.
 *
 * @returns {import('./databaseSqlite').PlatformDatabase}
 */
export function createPhoneDatabase({ os, files, name = 'playlists' }) {
  const pathWithoutExtension = `${files.dataDirectory}/${name}`;
  const filePath = `${pathWithoutExtension}.db`;
  return createSqliteDatabase({
    SQLiteAdapter,
    files,
    filePath,
    // WMDatabase.java appends ".db" to a path; WMDatabaseDriver.m does not.
    dbName: os === 'android' ? pathWithoutExtension : filePath,
  });
}
