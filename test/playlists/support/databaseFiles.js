import SqliteDatabase from 'better-sqlite3';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { createPlaylistRepository } from '../../../src/playlists/createPlaylistRepository';

const directories = [];

afterAll(() => {
  directories.forEach(directory => fs.rmSync(directory, { recursive: true }));
});

/** Returns an unused database path in a temporary directory. */
export function createDatabasePath() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'faceplate-'));
  directories.push(directory);
  return path.join(directory, 'playlists.db');
}

export const openRepository = filePath =>
  createPlaylistRepository(createNodeDatabase({ filePath }));

/** Runs `callback` on a second connection, which bypasses the app's code. */
function withConnection(filePath, callback) {
  const connection = new SqliteDatabase(filePath);
  try {
    return callback(connection);
  } finally {
    connection.close();
  }
}

export const selectRows = (filePath, sql) =>
  withConnection(filePath, connection => connection.prepare(sql).all());

export const executeSql = (filePath, sql) =>
  withConnection(filePath, connection => connection.exec(sql));
