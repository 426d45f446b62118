import fc from 'fast-check';
import { createDeviceControls } from '../../../src/drivers/createDeviceControls';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import {
  connectFakeDevice,
  describeFakeDevice,
} from '../support/connectFakeDevice';

const TRACK = { title: 'Ebb', album: 'Tides', artist: 'Ines', trackNumber: 1 };

/** Connects to a writable server; `readTrack` reads its track from the Album view. */
async function connectServer(tags) {
  const server = createFakeMediaServer({
    tracks: [{ ...TRACK, ...tags }],
    updateObject: 'works',
  });
  const context = await describeFakeDevice(server);
  const { controls } = await createDeviceControls(context);
  const readTrack = () =>
    context.upnpClient.getObject(
      context.description,
      server.getObjectId(['Album', 'Tides', server.getTracks()[0].title]),
    );
  return { server, readTrack, ...controls.tagEditing };
}

test.each(['absent', 'refused'])(
  'a server whose UpdateObject is %s has no tag editing',
  async updateObject => {
    const server = createFakeMediaServer({ tracks: [TRACK], updateObject });

    expect((await connectFakeDevice(server)).tagEditing).toBeUndefined();
  },
);

test('sends only the changed tags, to the original item', async () => {
  const { server, readTrack, updateTags } = await connectServer();

  await updateTags(await readTrack(), { title: 'Ebb', year: 1999 });

  expect(server.getActions('UpdateObject')[0].args).toEqual({
    ObjectID: server.getTrack('Ebb').objectId,
    CurrentTagValue: '<dc:date>2020-01-01</dc:date>',
    NewTagValue: '<dc:date>1999-01-01</dc:date>',
  });
});

test('adds an absent tag', async () => {
  const { server, readTrack, updateTags } = await connectServer({ year: null });

  await updateTags(await readTrack(), { year: 1999 });

  expect(server.getTrack('Ebb').year).toBe(1999);
});

test('deletes an emptied tag', async () => {
  const { server, readTrack, updateTags } = await connectServer();

  await updateTags(await readTrack(), { genre: null });

  expect(server.getTrack('Ebb').genre).toBeNull();
});

test('clears the year with an empty element', async () => {
  const { server, readTrack, updateTags } = await connectServer();

  await updateTags(await readTrack(), { year: null });

  const [{ args }] = server.getActions('UpdateObject');
  expect(args.NewTagValue).toBe('<dc:date></dc:date>');
});

test('leaves an album artist of the same name alone', async () => {
  const { readTrack, updateTags } = await connectServer({
    albumArtist: 'Ines',
  });

  await updateTags(await readTrack(), { artist: 'Teo' });

  expect(await readTrack()).toMatchObject({
    artist: 'Teo',
    albumArtist: 'Ines',
  });
});

test('any title is stored as typed', async () => {
  const { readTrack, updateTags } = await connectServer();
  const unit = fc.constantFrom(...'a,\\&<>"\'$;階é', '&amp;', '</dc:title>');

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1 }), async title => {
      await updateTags(await readTrack(), { title });
      expect((await readTrack()).title).toBe(title);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('repeating an edit that was applied sends nothing', async () => {
  const { server, readTrack, updateTags } = await connectServer();
  const track = await readTrack();
  await updateTags(track, { title: 'Flow' });

  await updateTags(track, { title: 'Flow' });

  expect(server.getActions('UpdateObject')).toHaveLength(1);
});

test('an edit by someone else is a conflict', async () => {
  const { server, readTrack, updateTags } = await connectServer();
  const track = await readTrack();
  server.updateTracks(() => true, { genre: 'Blues' });

  await expect(updateTags(track, { genre: 'Folk' })).rejects.toMatchObject({
    reason: 'conflict',
    currentTrack: { genre: 'Blues' },
  });
});

test('a change of album by someone else is a conflict for any edit', async () => {
  const { server, readTrack, updateTags } = await connectServer();
  const track = await readTrack();
  server.updateTracks(() => true, { album: 'Best of' });

  await expect(updateTags(track, { genre: 'Folk' })).rejects.toMatchObject({
    conflictingNames: ['album'],
  });
});

test.each([
  { durationSec: 42 },
  { sampleRateHz: 96000 },
  { title: 'Flow', trackNumber: 2 },
  { title: 'Flow', sizeBytes: 1234 },
  { album: 'Best of', trackNumber: 9 },
])('an object ID that now has %j is another file', async properties => {
  const { server, readTrack, updateTags } = await connectServer();
  const track = await readTrack();
  server.updateTracks(() => true, properties);

  await expect(updateTags(track, { genre: 'Folk' })).rejects.toMatchObject({
    reason: 'notFound',
  });
});
