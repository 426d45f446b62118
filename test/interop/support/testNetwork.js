import fs from 'fs';
import os from 'os';
import path from 'path';
import { writeToneFile } from './audioFiles';
import { startAudioRecorder } from './audioRecorder';
import { createProgram } from './program';
import { PROGRAM_DEFINITIONS } from './programDefinitions';
import { getTestAddress } from './testAddress';

/**
 * Starts real UPnP programs in the current namespace and resolves when all are
 * ready. The result has each program under its name; see `createProgram`.
 * A renderer also has `getPlayedTracks()` and `getPlayedTitles()`, which are
 * derived from its decoded audio and cover only `tracks`.
 *
 * @param {object} options Others, such as `audioSink`, go to every program.
 * @param {('minidlna'|'gerbera'|'rygelServer'|'gmediarender'|'rygel')[]} options.programs
 * @param {import('./audioFiles').AudioFile[]} [options.tracks] Playable files, at most 100.
 * @param {(mediaDirectory: string) => void|Promise} [options.prepareMedia] Writes further files.
 * @param {string} [options.mediaDirectory] Defaults to a temporary directory.
 */
export async function startTestNetwork({
  programs: programNames,
  tracks: initialTracks = [],
  prepareMedia,
  mediaDirectory: requestedDirectory,
  ...programOptions
}) {
  const address = getTestAddress();
  const workDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'faceplate-interop-'),
  );
  const mediaDirectory =
    requestedDirectory ?? path.join(workDirectory, 'media');
  const tracks = [];
  const programs = {};
  const recorders = [];

  /** Writes playable files. MiniDLNA finds them by itself; then await `waitForIndex`. */
  function addTracks(newTracks, directory = mediaDirectory) {
    for (const track of newTracks) {
      writeToneFile(directory, track, tracks.push(track) - 1);
    }
  }

  async function createRenderer(programName, options) {
    const recorder = await startAudioRecorder();
    recorders.push(recorder);
    const { audioSink, segments } = recorder;
    const getPlayedTracks = () =>
      segments.map(({ toneIndex, ...timing }) => ({
        title: tracks[toneIndex]?.title ?? null,
        ...timing,
      }));
    return Object.assign(
      createProgram(programName, { audioSink, ...options }),
      {
        getPlayedTracks,
        getPlayedTitles: () => getPlayedTracks().map(({ title }) => title),
        clearPlayedTracks: () => segments.splice(0),
      },
    );
  }

  async function startProgram(programName) {
    const stateDirectory = path.join(workDirectory, programName);
    const options = { stateDirectory, mediaDirectory, ...programOptions };
    programs[programName] = PROGRAM_DEFINITIONS[programName].allTracksPath
      ? createProgram(programName, options)
      : await createRenderer(programName, options);
    await programs[programName].start();
  }

  async function stop() {
    await Promise.all(Object.values(programs).map(program => program.stop()));
    recorders.splice(0).forEach(recorder => recorder.stop());
    fs.rmSync(workDirectory, { recursive: true, force: true });
  }

  try {
    fs.mkdirSync(mediaDirectory, { recursive: true });
    addTracks(initialTracks);
    await prepareMedia?.(mediaDirectory);
    for (const programName of programNames) {
      await startProgram(programName);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { address, mediaDirectory, ...programs, addTracks, stop };
}
