import { Buffer } from 'buffer';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createSqliteDatabase } from '../../src/platform/databaseSqlite';

// Jest's React Native preset resolves the adapter to its native dispatcher.
// Node's own resolver selects the better-sqlite3 one in every Jest project.
const requireWithNode = process
  .getBuiltinModule('module')
  .createRequire(__filename);

function loadSqliteAdapter() {
  requireWithNode('@nozbe/watermelondb/utils/common/logger').default.silence();
  return requireWithNode('@nozbe/watermelondb/adapters/sqlite').default;
}

// Synchronous calls, so that a database opens under Jest's fake timers.
const files = {
  async getFileInfo(path) {
    const stats = fs.statSync(path, { throwIfNoEntry: false });
    return stats ? { path, sizeBytes: stats.size } : null;
  },
  async readBase64(path, { position, length }) {
    const bytes = Buffer.alloc(length);
    const descriptor = fs.openSync(path, 'r');
    try {
      const byteCount = fs.readSync(descriptor, bytes, 0, length, position);
      return bytes.toString('base64', 0, byteCount);
    } finally {
      fs.closeSync(descriptor);
    }
  },
  writeFile: async (path, data, encoding) =>
    fs.writeFileSync(path, data, encoding),
  moveFile: async (path, destinationPath) =>
    fs.renameSync(path, destinationPath),
  createDirectory: async path => fs.mkdirSync(path, { recursive: true }),
};

function createMemoryDatabase(SQLiteAdapter) {
  const createName = () => `file:${randomUUID()}?mode=memory&cache=shared`;
  let dbName = createName();
  return {
    async openAdapter({ schema, migrations }) {
      const adapter = new SQLiteAdapter({ dbName, schema, migrations });
      await adapter.initializingPromise;
      return adapter;
    },
    async archiveFile() {
      dbName = createName();
    },
  };
}

/**
 * Creates an SQLite database on Node. Without `filePath` (absolute, ending in
 * `.db`) it is in memory, and keeps its rows for a second store that reuses it.
 *
 * @returns {import('../../src/platform/databaseSqlite').PlatformDatabase}
 */
export function createNodeDatabase({ filePath } = {}) {
  const SQLiteAdapter = loadSqliteAdapter();
  return filePath
    ? createSqliteDatabase({ SQLiteAdapter, files, filePath })
    : createMemoryDatabase(SQLiteAdapter);
}
