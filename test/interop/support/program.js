import { spawn } from 'child_process';
import { once } from 'events';
import fs from 'fs';
import path from 'path';
import { parseTime } from '../../fakes/upnp/time';
import { readText } from '../../fakes/upnp/xml';
import { PROGRAM_DEFINITIONS } from './programDefinitions';
import {
  countChildren,
  findObjectId,
  invokeAction,
  requestText,
} from './soapProbe';
import { getTestAddress } from './testAddress';
import { waitUntil } from './waitUntil';

const INDEX_TIMEOUT_MS = 300000;

const countAudioFiles = directory =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter(name => /\.(flac|mp3|m4a|wav)$/.test(name)).length;

async function readRendererState(descriptionUrl) {
  const invoke = (serviceName, actionName, args) =>
    invokeAction(descriptionUrl, serviceName, actionName, {
      InstanceID: 0,
      ...args,
    });
  const readTransport = await invoke('AVTransport', 'GetTransportInfo');
  const readPosition = await invoke('AVTransport', 'GetPositionInfo');
  const readMedia = await invoke('AVTransport', 'GetMediaInfo');
  const readVolume = await invoke('RenderingControl', 'GetVolume', {
    Channel: 'Master',
  });
  return {
    transportState: readTransport('CurrentTransportState'),
    uri: readPosition('TrackURI') || null,
    positionSec: parseTime(readPosition('RelTime')),
    nextUri: readMedia('NextURI') || null,
    volume: Number(readVolume('CurrentVolume')),
  };
}

/**
 * Controls one real UPnP program. `udn` and `descriptionUrl` are set by `start`.
 *
 * @param {keyof PROGRAM_DEFINITIONS} programName
 * @param {object} options
 * @param {string} options.stateDirectory
 * @param {string} options.mediaDirectory
 * @param {string} [options.audioSink] A renderer's GStreamer sink pipeline.
 * @param {boolean} [options.allowsUpload] Lets Rygel's server accept UpdateObject.
 */
export function createProgram(programName, options) {
  const address = getTestAddress();
  const definition = PROGRAM_DEFINITIONS[programName];
  const settings = {
    name: definition.name,
    port: definition.port,
    audioSink: 'fakesink sync=true',
    allowsUpload: false,
    ...options,
  };
  const { stateDirectory, mediaDirectory } = settings;
  const logPath = path.join(stateDirectory, 'output.log');
  let child = null;

  async function spawnProcess() {
    fs.mkdirSync(stateDirectory, { recursive: true });
    const [command, ...args] = definition.configure(settings);
    const logFile = fs.openSync(logPath, 'w');
    child = spawn(command, args, {
      detached: true,
      stdio: ['ignore', logFile, logFile],
      env: {
        PATH: process.env.PATH,
        LANG: 'C.UTF-8',
        HOME: stateDirectory,
        XDG_CONFIG_HOME: stateDirectory,
        XDG_CACHE_HOME: path.join(stateDirectory, 'cache'),
      },
    });
    fs.closeSync(logFile);
    await once(child, 'spawn');
  }

  async function readDescription() {
    const descriptionPath = definition.getDescriptionPath(settings);
    program.descriptionUrl = `http://${address}:${settings.port}${descriptionPath}`;
    program.udn = readText(await requestText(program.descriptionUrl), 'UDN');
    return program.udn;
  }

  const hasLoggedReady = () =>
    !definition.readyLogText ||
    program.readLog().includes(definition.readyLogText);

  const program = {
    name: definition.name,
    udn: null,
    descriptionUrl: null,
    readLog: () => fs.readFileSync(logPath, 'utf8'),

    /** Resolves once it answers and, for a server, lists every file. */
    async start({ port = settings.port } = {}) {
      settings.port = port;
      await spawnProcess();
      try {
        await waitUntil(() => hasLoggedReady() && readDescription(), {
          description: `${programName} to answer`,
        });
      } catch (error) {
        throw new Error(`${error.message}\n${program.readLog()}`, {
          cause: error,
        });
      }
      if (definition.allTracksPath) {
        await program.waitForIndex();
      }
    },

    /** Ends its process group without an SSDP goodbye, as a power cut does. */
    async stop() {
      if (child?.pid && child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid, 'SIGKILL');
        await once(child, 'exit');
      }
    },

    async restart(startOptions) {
      await program.stop();
      await program.start(startOptions);
    },

    /** Restarts a server with an empty database, which reassigns IDs and URIs. */
    async rebuildDatabase(startOptions) {
      await program.stop();
      fs.rmSync(path.join(stateDirectory, definition.databasePath), {
        recursive: true,
      });
      await program.start(startOptions);
    },

    async waitForIndex() {
      const expectedCount = countAudioFiles(mediaDirectory);
      const { descriptionUrl } = program;
      await waitUntil(
        async () =>
          expectedCount === 0 ||
          (await countChildren(descriptionUrl, definition.allTracksPath)) ===
            expectedCount,
        {
          timeoutMs: INDEX_TIMEOUT_MS,
          // Each count locks the database, which stalls a long scan.
          intervalMs: 50 + expectedCount / 50,
          description: `${programName} to list ${expectedCount} tracks`,
        },
      );
    },

    getObjectId: titlePath => findObjectId(program.descriptionUrl, titlePath),

    /** Of a renderer: `{transportState, uri, positionSec, nextUri, volume}`. */
    getState: () => readRendererState(program.descriptionUrl),

    invokeAction: (serviceName, actionName, args) =>
      invokeAction(program.descriptionUrl, serviceName, actionName, args),
  };
  return program;
}
