import { randomBytes } from 'crypto';
import dgram from 'dgram';
import fs from 'fs';
import net from 'net';
import { tmpdir } from 'os';
import { join } from 'path';
import { createHttpClient } from '../../src/platform/createHttpClient';
import { createTcp } from '../../src/platform/createTcp';
import { createUdp } from '../../src/platform/createUdp';
import { createFakeAudioPlayer } from '../../test/fakes/fakeAudioPlayer';
import { createNodeDatabase } from '../database/createNodeDatabase';
import { createNodeFiles } from './createNodeFiles';
import { startNodeRequest } from './nodeHttpTransport';

const subscribeToNothing = () => () => {};

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(join(tmpdir(), 'faceplate-'));
  process.once('exit', () =>
    fs.rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}

function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getString: key => values.get(key),
    set: (key, text) => values.set(key, text),
    delete: key => values.delete(key),
  };
}

/**
 * The platform of the CLI, interop tests and benchmarks: real sockets and
 * files, always connected and in the foreground, with settings in memory.
 *
 * @param {object} options
 * @param {string} options.localAddress The IPv4 address that SSDP and the HTTP server bind.
 * @param {string} [options.musicDirectory] Absolute path of the "This phone" library.
 * @param {string} [options.dataDirectory] Defaults to a temporary directory that is deleted at exit.
 * @returns {import('../../src/platform/platformTypes').Platform}
 */
export function createNodePlatform({
  localAddress,
  musicDirectory,
  dataDirectory = createTemporaryDirectory(),
}) {
  const files = createNodeFiles({ musicDirectory, dataDirectory });
  fs.mkdirSync(files.cacheDirectory, { recursive: true });

  return {
    os: 'android',
    http: createHttpClient(startNodeRequest),
    udp: createUdp(dgram),
    tcp: createTcp(net),
    network: {
      getState: async () => ({ isConnected: true, address: localAddress }),
      subscribe: subscribeToNothing,
      requestLocalNetworkPermission: async () => 'granted',
    },
    appState: { getCurrent: () => 'active', subscribe: subscribeToNothing },
    files,
    sharing: {
      shareTextFile: ({ fileName, text }) =>
        files.writeFile(join(files.cacheDirectory, fileName), text, 'utf8'),
    },
    linking: { openUrl: async () => false, openSettings: async () => {} },
    audioPlayer: createFakeAudioPlayer(),
    keyValueStore: createMemoryKeyValueStore(),
    database: createNodeDatabase({
      filePath: join(dataDirectory, 'playlists.db'),
    }),
    getRandomBytes: randomBytes,
  };
}
