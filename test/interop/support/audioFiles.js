import { execFileSync } from 'child_process';
import fs from 'fs';
import path from 'path';
import { buildFlacFile } from '../../fakes/buildFlacFile';

export const SAMPLE_RATE_HZ = 44100;
export const BYTES_PER_FRAME = 4;
export const TONE_STEP_HZ = 200;
const AMPLITUDE = 12000;

/**
 * @typedef {object} AudioFile
 * @property {string} title
 * @property {string} [artist]
 * @property {string} [album]
 * @property {string} [genre]
 * @property {number} [year]
 * @property {number} [trackNumber]
 * @property {number} [discNumber]
 * @property {number} [durationSec] Defaults to 4.
 * @property {string} [filePath] Relative to the media directory.
 */

function getVorbisComments(track) {
  const comments = {
    TITLE: track.title,
    ARTIST: track.artist ?? 'Test Artist',
    ALBUM: track.album ?? 'Test Album',
    GENRE: track.genre,
    DATE: track.year,
    TRACKNUMBER: track.trackNumber,
    DISCNUMBER: track.discNumber,
  };
  return Object.entries(comments).filter(([, value]) => value !== undefined);
}

function generateTone(frequencyHz, durationSec) {
  const frameCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const samples = new Int16Array(frameCount * 2);
  for (let index = 0; index < frameCount; index++) {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    samples.fill(AMPLITUDE * Math.sin(phase), index * 2, index * 2 + 2);
  }
  return Buffer.from(samples.buffer);
}

function createFilePath(mediaDirectory, relativePath) {
  const filePath = path.join(mediaDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/**
 * Encodes `track` as a playable FLAC file. Its sine tone, (`toneIndex` + 1) times
 * `TONE_STEP_HZ`, identifies it in decoded audio.
 *
 * @param {AudioFile} track
 */
export function writeToneFile(mediaDirectory, track, toneIndex) {
  const { filePath = `Tones/${100 + toneIndex}.flac`, durationSec = 4 } = track;
  execFileSync(
    'flac',
    [
      ...'--silent --force --no-utf8-convert --force-raw-format'.split(' '),
      ...'--endian=little --sign=signed --channels=2 --bps=16'.split(' '),
      `--sample-rate=${SAMPLE_RATE_HZ}`,
      `--input-size=${Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_FRAME}`,
      ...getVorbisComments(track).map(
        ([name, value]) => `--tag=${name}=${value}`,
      ),
      `--output-name=${createFilePath(mediaDirectory, filePath)}`,
      '-',
    ],
    { input: generateTone((toneIndex + 1) * TONE_STEP_HZ, durationSec) },
  );
}

/**
 * Writes small FLAC files that servers index but renderers cannot play, for
 * libraries of thousands of tracks.
 *
 * @param {AudioFile[]} tracks
 */
export function writeSilentFiles(
  mediaDirectory,
  tracks,
  directoryName = 'Silent',
) {
  tracks.forEach((track, index) => {
    const { filePath = `${directoryName}/${100000 + index}.flac` } = track;
    const tags = Object.fromEntries(getVorbisComments(track));
    fs.writeFileSync(
      createFilePath(mediaDirectory, filePath),
      buildFlacFile({ tags, durationSec: 1 }),
    );
  });
}
