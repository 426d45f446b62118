import { execFile } from 'child_process';
import { promisify } from 'util';
import { setUpTestNetwork } from './support/setUpTestNetwork';

const TITLES = ['007', '1989', 'R&B <Live> "Björk" 日本'];
const ALBUM_PATH = ['Music', 'Album', 'Test Album'];

const network = setUpTestNetwork({
  programs: ['minidlna', 'gmediarender'],
  tracks: TITLES.map((title, index) => ({ title, trackNumber: index + 1 })),
});

async function runCli(...args) {
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'cli',
    '--',
    ...args,
  ]);
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('discover prints each device once', async () => {
  const devices = await runCli('discover', network.address);
  expect(devices.map(({ id, role }) => `${role} ${id}`).sort()).toEqual([
    `renderer ${network.gmediarender.udn}`,
    `server ${network.minidlna.udn}`,
  ]);
});

test('describe prints the device', async () => {
  const { descriptionUrl, udn } = network.minidlna;
  expect(await runCli('describe', descriptionUrl)).toEqual([
    { id: udn, name: 'MiniDLNA', role: 'server' },
  ]);
});

test('browse prints the tracks of an album', async () => {
  const { minidlna } = network;
  const tracks = await runCli(
    'browse',
    minidlna.descriptionUrl,
    await minidlna.getObjectId(ALBUM_PATH),
  );
  expect(tracks.map(track => track.title)).toEqual(TITLES);
});

test('play reports each track and exits at the end of the queue', async () => {
  const { minidlna, gmediarender } = network;
  const objectId = await minidlna.getObjectId(ALBUM_PATH);
  const records = await runCli(
    'play',
    gmediarender.descriptionUrl,
    minidlna.descriptionUrl,
    objectId,
  );
  expect(records.filter(({ status }) => status !== 'transitioning')).toEqual([
    ...TITLES.map(title => ({ status: 'playing', title })),
    { status: 'stopped', title: TITLES[2] },
  ]);
});

test('set-volume changes the volume of the renderer', async () => {
  const { gmediarender } = network;
  expect(await runCli('set-volume', gmediarender.descriptionUrl, '33')).toEqual(
    [{ volume: 33 }],
  );
  expect((await gmediarender.getState()).volume).toBe(33);
});

test('a failure prints only to stderr and exits with 1', async () => {
  await expect(
    runCli('browse', network.minidlna.descriptionUrl, 'unknown'),
  ).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('faultCode=701'),
  });
});
