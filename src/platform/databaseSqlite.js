import {
  moveDatabaseFiles,
  readSchemaVersion,
  recordSchemaVersion,
} from './databaseFile';

/**
 * @typedef {object} PlatformDatabase
 * @property {(options: {schema: object, migrations: object}) => Promise<object>} openAdapter
 *   Opens a new WatermelonDB adapter. Rejects with the code 'newerVersion' or
 *   'unreadable' instead of changing a file that this release cannot use.
 * @property {() => Promise<void>} archiveFile Renames the stored file, so that
 *   the next `openAdapter` creates an empty one.
 */

function createDatabaseError(code, message) {
  return Object.assign(new Error(message), { code });
}

/**
 * WatermelonDB erases a file whose version is newer than the schema or older
 * than the first migration, and on iOS one whose header SQLite rejects. It has
 * no option against this, so the file is checked before the adapter sees it.
 */
async function assertFileIsUsable({ files, filePath, schema, migrations }) {
  const fileVersion = await readSchemaVersion(files, filePath);
  if (fileVersion === null) {
    throw createDatabaseError(
      'unreadable',
      `${filePath} is truncated or has an invalid SQLite header`,
    );
  }
  if (fileVersion > schema.version) {
    throw createDatabaseError(
      'newerVersion',
      `${filePath} has version=${fileVersion}, above schema.version=${schema.version}`,
    );
  }
  const needsMigration = fileVersion > 0 && fileVersion < schema.version;
  const hasMigration =
    migrations.minVersion <= fileVersion &&
    migrations.maxVersion >= schema.version;
  if (needsMigration && !hasMigration) {
    throw createDatabaseError(
      'unreadable',
      `No migration covers version=${fileVersion} to schema.version=${schema.version}`,
    );
  }
}

/**
 * @param {object} options
 * @param {Function} options.SQLiteAdapter WatermelonDB's adapter class.
 * @param {object} options.files The platform's file functions.
 * @param {string} options.filePath Absolute path that ends in `.db`.
 * @param {string} [options.dbName] The adapter's name for `filePath`.
 * @returns {PlatformDatabase}
 */
export function createSqliteDatabase({
  SQLiteAdapter,
  files,
  filePath,
  dbName = filePath,
}) {
  return {
    async openAdapter({ schema, migrations }) {
      await files.createDirectory(filePath.replace(/\/[^/]+$/, ''));
      await assertFileIsUsable({ files, filePath, schema, migrations });
      await recordSchemaVersion(files, filePath, schema.version);
      const adapter = new SQLiteAdapter({
        dbName,
        schema,
        migrations,
        jsi: false,
      });
      await adapter.initializingPromise;
      return adapter;
    },

    archiveFile() {
      const archivePath = filePath.replace(/\.db$/, `-${Date.now()}.db`);
      return moveDatabaseFiles(files, filePath, archivePath);
    },
  };
}
