import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import fs from 'node:fs';
import path from 'node:path';
import { createNodeDatabase } from '../../dev/database/createNodeDatabase';
import { migrations } from '../../src/playlists/database/migrations';
import { schema } from '../../src/playlists/database/schema';
import {
  createDatabasePath,
  executeSql,
  openRepository,
  selectRows,
} from './support/databaseFiles';
import { COMPLETE_TRACK } from './support/playlistTracks';

// Written by the app's repository at schema version 1. It is never regenerated.
const VERSION_1_FIXTURE = path.join(__dirname, 'fixtures/version1.db');

function copyFixture() {
  const filePath = createDatabasePath();
  fs.copyFileSync(VERSION_1_FIXTURE, filePath);
  return filePath;
}

function editBytes(filePath, edit) {
  fs.writeFileSync(filePath, edit(fs.readFileSync(filePath)));
}

async function expectRefusal(filePath, open, code) {
  const bytesBefore = fs.readFileSync(filePath);
  await expect(open()).rejects.toMatchObject({ code });
  expect(fs.readFileSync(filePath).equals(bytesBefore)).toBe(true);
}

describe('a version 1 file', () => {
  test('lists its playlists', async () => {
    const playlists = await openRepository(copyFixture()).listPlaylists();

    expect(playlists).toMatchObject([
      {
        name: 'Evening',
        trackCount: 3,
        createdAtMs: 1767225600000,
        updatedAtMs: 1767312000000,
      },
      { name: 'Empty 🎹', trackCount: 0 },
    ]);
  });

  test('lists its entries', async () => {
    const repository = openRepository(copyFixture());
    const [evening] = await repository.listPlaylists();

    const entries = await repository.listEntries({ playlistId: evening.id });

    expect(entries).toMatchObject([
      { resolutionStatus: 'resolved', track: COMPLETE_TRACK },
      { resolutionStatus: 'notFound', track: { sourceType: 'phone' } },
      { resolutionStatus: 'ambiguous', track: { title: 'Allegro' } },
    ]);
  });

  test('has the columns of the current schema once it is opened', async () => {
    const [fixturePath, newPath] = [copyFixture(), createDatabasePath()];
    await openRepository(fixturePath).listPlaylists();
    await openRepository(newPath).listPlaylists();
    const sql = `select t.name as tableName, c.name
      from sqlite_master t, pragma_table_info(t.name) c order by 1, 2`;

    expect(selectRows(fixturePath, sql)).toEqual(selectRows(newPath, sql));
  });
});

test('the migrations reach from version 1 to the current schema', () => {
  expect([migrations.minVersion, migrations.maxVersion]).toEqual([
    1,
    schema.version,
  ]);
});

test('a file with a newer version stays intact', async () => {
  const filePath = copyFixture();
  executeSql(filePath, `pragma user_version = ${schema.version + 1}`);

  await expectRefusal(
    filePath,
    openRepository(filePath).listPlaylists,
    'newerVersion',
  );
});

test('a newer version that the header does not show yet stays intact', async () => {
  const filePath = copyFixture();
  fs.writeFileSync(`${filePath}.version`, `${schema.version + 1}`);

  await expectRefusal(
    filePath,
    openRepository(filePath).listPlaylists,
    'newerVersion',
  );
});

describe('a later release', () => {
  const laterSchema = appSchema({
    version: 3,
    tables: Object.values(schema.tables),
  });
  const createMigrations = versions =>
    schemaMigrations({
      migrations: versions.map(toVersion => ({ toVersion, steps: [] })),
    });
  const openWith = (filePath, versions) =>
    createNodeDatabase({ filePath }).openAdapter({
      schema: laterSchema,
      migrations: createMigrations(versions),
    });

  test('keeps the rows when its migrations cover the file', async () => {
    const filePath = copyFixture();

    await openWith(filePath, [2, 3]);

    expect(selectRows(filePath, 'select id from playlists')).toHaveLength(2);
  });

  test('leaves a file that no migration covers intact', async () => {
    const filePath = copyFixture();

    await expectRefusal(filePath, () => openWith(filePath, [3]), 'unreadable');
  });
});

test.each([
  ['an overwritten header', bytes => bytes.fill(0, 0, 100)],
  ['an invalid page size', bytes => bytes.fill(3, 16, 18)],
  ['a missing end', bytes => bytes.subarray(0, 8192)],
  ['a cleared version', bytes => bytes.fill(0, 60, 64)],
])('a file with %s stays intact', async (description, damage) => {
  const filePath = copyFixture();
  editBytes(filePath, damage);

  await expectRefusal(
    filePath,
    openRepository(filePath).listPlaylists,
    'unreadable',
  );
});

test('archiving keeps the unreadable file beside an empty database', async () => {
  const filePath = createDatabasePath();
  fs.writeFileSync(filePath, 'damaged');
  const repository = openRepository(filePath);

  await repository.archiveDatabase();

  const directory = path.dirname(filePath);
  const [archiveName] = fs.readdirSync(directory);
  expect(await repository.listPlaylists()).toEqual([]);
  expect(fs.readFileSync(path.join(directory, archiveName), 'utf8')).toBe(
    'damaged',
  );
});
