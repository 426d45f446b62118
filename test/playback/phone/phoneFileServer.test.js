import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer as readStream } from 'node:stream/consumers';
import fc from 'fast-check';
import { createHttpServer } from '../../../src/http/createHttpServer';
import { createTcp } from '../../../src/platform/createTcp';
import {
  createPhoneFileServer,
  FILE_ROUTE_PREFIX,
} from '../../../src/playback/phone/createPhoneFileServer';
import { CHUNK_BYTES } from '../../../src/playback/phone/sendFile';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { setUpPhoneLibrary } from '../../library/phone/support/setUpPhoneLibrary';

const HOST = '127.0.0.1';
const FILE_NAME = 'Björk & friends #1?.flac';
const COVER = Buffer.from('\x89PNG cover', 'latin1');
const AUDIO = Buffer.concat([
  buildFlacFile({ cover: COVER }),
  randomBytes(CHUNK_BYTES * 2.5),
]);
const SIZE = AUDIO.length;

let files;
let httpServer;
let fileServer;
let queuedIds;
let track;
let audioPath;

async function openResponse(path, options) {
  const { port } = new URL(httpServer.getBaseUrl());
  const request = http.request({ host: HOST, port, path, ...options }).end();
  const [response] = await once(request, 'response');
  return response;
}

async function sendRequest(path, options) {
  const response = await openResponse(path, options);
  const { statusCode: status, headers } = response;
  return { status, headers, body: await readStream(response) };
}

const requestRange = range => sendRequest(audioPath, { headers: { range } });

beforeEach(async () => {
  const context = setUpPhoneLibrary({
    [FILE_NAME]: AUDIO,
    'private.flac': buildFlacFile(),
  });
  files = context.files;
  httpServer = createHttpServer({ tcp: createTcp(net) });
  fileServer = createPhoneFileServer({
    files,
    getRandomBytes: randomBytes,
    phoneLibrary: context.library,
    getBaseUrl: async () => httpServer.getBaseUrl(),
    isTrackQueued: trackId => queuedIds.includes(trackId),
  });
  httpServer.addRoute(FILE_ROUTE_PREFIX, fileServer.handleRequest);
  await httpServer.listen(HOST);
  track = await fileServer.publishTrack({ objectId: `music/${FILE_NAME}` });
  queuedIds = [track.id];
  audioPath = new URL(track.uri).pathname;
});

afterEach(() => httpServer.close());

describe('publishTrack', () => {
  test('builds a short ASCII URL that has a token and no file name', () => {
    expect(audioPath).toMatch(/^\/media\/[0-9a-f]{32}\/track\.flac$/);
  });

  test('returns the same URL for a track that is published again', async () => {
    expect((await fileServer.publishTrack(track)).uri).toBe(track.uri);
  });

  test('rejects with code notFound after the file is deleted', async () => {
    files.removeFile(`/music/${FILE_NAME}`);
    await expect(fileServer.publishTrack(track)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('responses', () => {
  test('a whole request returns the file’s bytes with status 200', async () => {
    const { status, body } = await sendRequest(audioPath);
    expect(status).toBe(200);
    expect(body.equals(AUDIO)).toBe(true);
  });

  test('any range returns that slice of the file', async () => {
    const position = fc.nat(SIZE - 1);
    await fc.assert(
      fc.asyncProperty(position, position, async (a, b) => {
        const [first, last] = [Math.min(a, b), Math.max(a, b)];
        const { body } = await requestRange(`bytes=${first}-${last}`);
        expect(body.equals(AUDIO.subarray(first, last + 1))).toBe(true);
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  test.each([
    ['bytes=0-', 0],
    [`bytes=${SIZE - 1}-`, SIZE - 1],
    [`bytes=7-${SIZE + 100}`, 7],
    ['bytes=-128', SIZE - 128],
    [`bytes=-${SIZE + 1}`, 0],
  ])('%s returns 206 from position %i to the end', async (range, start) => {
    const { status, headers, body } = await requestRange(range);
    expect(status).toBe(206);
    expect(headers['content-range']).toBe(`bytes ${start}-${SIZE - 1}/${SIZE}`);
    expect(body.equals(AUDIO.subarray(start))).toBe(true);
  });

  test.each([`bytes=${SIZE}-`, 'bytes=-0'])('%s returns 416', async range => {
    expect(await requestRange(range)).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${SIZE}` },
    });
  });

  test.each(['bytes=5-2', 'bytes=-', 'bytes=0-1,5-6', 'seconds=1-'])(
    '%s is ignored',
    async range => {
      expect((await requestRange(range)).status).toBe(200);
    },
  );

  test('HEAD has the headers of GET', async () => {
    const head = await sendRequest(audioPath, { method: 'HEAD' });
    expect(head.headers).toEqual((await sendRequest(audioPath)).headers);
  });

  test('audio has the DLNA headers that protocolInfo declares', async () => {
    const [, , mimeType, features] = track.protocolInfo.split(':');
    expect((await sendRequest(audioPath)).headers).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': String(SIZE),
      'content-type': mimeType,
      'contentfeatures.dlna.org': features,
      'transfermode.dlna.org': 'Streaming',
    });
  });

  test('the art URL returns the embedded cover', async () => {
    const { headers, body } = await sendRequest(new URL(track.artUrl).pathname);
    expect(headers['content-type']).toBe('image/png');
    expect(body.equals(COVER)).toBe(true);
  });

  test('other methods get 405', async () => {
    const { status } = await sendRequest(audioPath, { method: 'DELETE' });
    expect(status).toBe(405);
  });
});

describe('connections', () => {
  test('concurrent requests complete while another is dropped', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => openResponse(audioPath)),
    );
    responses.shift().destroy();
    const bodies = await Promise.all(responses.map(readStream));
    expect(bodies.map(body => body.equals(AUDIO))).toEqual([true, true, true]);
  });

  test('a stream continues when the server listens again', async () => {
    const { readBase64 } = files;
    files.readBase64 = async (path, range) => {
      await httpServer.listen(HOST);
      return readBase64(path, range);
    };
    expect((await sendRequest(audioPath)).body.equals(AUDIO)).toBe(true);
  });

  test('a file that shrinks during a response aborts it', async () => {
    const { readBase64 } = files;
    files.readBase64 = (path, range) => {
      files.addFile(path, AUDIO.subarray(0, CHUNK_BYTES + 1));
      return readBase64(path, range);
    };
    await expect(sendRequest(audioPath)).rejects.toThrow('aborted');
  });
});

describe('404', () => {
  test('for a track that left the queue, and for its art', async () => {
    queuedIds = [];
    const artPath = new URL(track.artUrl).pathname;
    expect((await sendRequest(audioPath)).status).toBe(404);
    expect((await sendRequest(artPath)).status).toBe(404);
  });

  test('for a deleted file', async () => {
    files.removeFile(`/music/${FILE_NAME}`);
    expect((await sendRequest(audioPath)).status).toBe(404);
  });

  test.each([
    ['a guessed token', () => `/media/${'0'.repeat(32)}/track.flac`],
    ['an unqueued file’s path', () => '/media/music/private.flac'],
    ['a .. path', () => '/media/../music/private.flac'],
    ['a .. path after a token', () => `${audioPath}/../private.flac`],
    ['an encoded .. path', () => `${audioPath}/%2e%2e%2fprivate.flac`],
  ])('for %s', async (description, getPath) => {
    expect((await sendRequest(getPath())).status).toBe(404);
  });
});
