import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

const AUTOSAVE_INTERVAL_MS = 100;

/**
 * Creates the preview's database: LokiJS, saved to IndexedDB under `name`.
 *
 * @returns {import('../../src/platform/databaseSqlite').PlatformDatabase}
 */
export function createBrowserDatabase({ name = 'faceplate' } = {}) {
  let dbName = name;
  logger.silence();
  return {
    async openAdapter({ schema, migrations }) {
      return new LokiJSAdapter({
        dbName,
        schema,
        migrations,
        useWebWorker: false,
        // The incremental adapter logs a console error on every first launch.
        useIncrementalIndexedDB: false,
        extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
      });
    },
    async archiveFile() {
      dbName = `${name}-${Date.now()}`;
    },
  };
}
