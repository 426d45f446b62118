async function openTools({ start, tap, getText }, prepare) {
  await start(prepare);
  await tap(/^Attic server/);
  await getText(/ used$/).waitFor();
}

/** Calls `callback` in the page with the fake Attic server and the demo media. */
async function changeServer({ page }, callback) {
  const serverHandle = await page.evaluateHandle(
    () => window.preview.demoNetwork.devices.musicServer,
  );
  const mediaHandle = await page.evaluateHandle(
    () => window.preview.demoNetwork.media,
  );
  await serverHandle.evaluate(callback, mediaHandle);
}

/**
 * Each step is a button name to tap, a server change, `{text}` to wait for,
 * `{field, value}` to type or a `{viewport}` to apply.
 */
const createScene = (name, ...steps) => ({
  name: `server-${name}`,
  async run(preview) {
    await openTools(preview);
    for (const step of steps) {
      if (typeof step === 'function') {
        await changeServer(preview, step);
      } else if (step.text) {
        await preview.getText(step.text).waitFor();
      } else if (step.viewport) {
        await preview.page.setViewportSize(step.viewport);
      } else if (step.field) {
        await preview.page.getByLabel(step.field).last().fill(step.value);
      } else {
        await preview.tap(step);
      }
    }
  },
});

const goOffline = server => server.setBehavior('offline');
const skipToLastTrack = server => {
  const job = server.tools.getJob();
  job.doneCount = job.tracks.length - 1;
};
const RIPPING = [
  'Rip a CD',
  'Start rip',
  { text: 'Ripping CD' },
  server =>
    Object.assign(server.tools.getJob(), { doneCount: 3, trackMs: 2e4 }),
  { text: 'Track 4 of' },
];
const IMPORTING = [/^Import/, 'Start import', { text: 'File 3 of' }];
const ALBUM_EDITOR = ['Tag editor', /^Ballads at Nine/, { text: 'Edit one' }];
const TRACK_EDITOR = [...ALBUM_EDITOR, /^Last Tram Home/, { text: /^Track 3/ }];
const EDIT_GENRE = { field: 'Genre', value: 'Nordic jazz' };

export const scenes = [
  createScene('tools'),
  createScene('tools-ripping', ...RIPPING, /^Back$/),
  createScene('tools-choice', 'Change server'),
  createScene('tools-offline', goOffline, { text: 'Can’t reach' }),
  createScene('rip-ready', 'Rip a CD', { text: 'Disc found' }),
  createScene('rip-no-disc', server => server.tools.ejectDisc(), 'Rip a CD', {
    text: 'Insert a CD',
  }),
  createScene(
    'rip-reading',
    (server, { disc }) => server.tools.insertDisc(disc, { readMs: 1e5 }),
    'Rip a CD',
    { text: 'is looking up' },
  ),
  createScene(
    'rip-not-found',
    (server, { disc }) =>
      server.tools.insertDisc(disc, { isIdentified: false }),
    'Rip a CD',
    { text: 'Album not found' },
  ),
  createScene('rip-running', ...RIPPING),
  createScene('rip-reconnecting', ...RIPPING, goOffline, {
    text: 'Reconnecting',
  }),
  createScene('rip-unreachable', goOffline, 'Rip a CD', {
    text: 'same network',
  }),
  createScene('rip-confirm', ...RIPPING, 'Cancel rip'),
  createScene('rip-cancelled', ...RIPPING, 'Cancel rip', 'Stop rip', {
    text: 'Rip cancelled',
  }),
  createScene(
    'rip-failed',
    ...RIPPING,
    server => server.tools.failJob('readError'),
    { text: 'Rip failed' },
  ),
  createScene(
    'rip-done',
    'Rip a CD',
    'Start rip',
    { text: 'Ripping CD' },
    skipToLastTrack,
    { text: 'Rip complete' },
  ),
  createScene('import-sources', /^Import/, { text: 'Weekly backup' }),
  createScene(
    'import-empty',
    server => server.tools.setImportSources([]),
    /^Import/,
    { text: 'Connect a drive' },
  ),
  createScene('import-busy', ...RIPPING, /^Back$/, /^Import/, 'Start import'),
  createScene('import-running', ...IMPORTING),
  createScene('import-done', ...IMPORTING, skipToLastTrack, {
    text: 'Import complete',
  }),
  createScene(
    'usb-audio-on',
    server => {
      server.tools.state.outputMode = 'usbDac';
    },
    'USB audio',
    { text: 'USB DAC mode' },
  ),
  createScene(
    'usb-audio-no-dac',
    server => {
      server.tools.state.dacName = null;
    },
    'USB audio',
    { text: 'Not connected' },
  ),
  createScene('settings', /^Settings/, { text: 'Eject when' }),
  createScene('tags-browser', 'Tag editor', { text: 'Ballads at Nine' }),
  createScene('tags-album', ...ALBUM_EDITOR),
  createScene(
    'tags-album-saving',
    ...ALBUM_EDITOR,
    server => server.overrideAction('UpdateObject', { delayMs: 2000 }),
    EDIT_GENRE,
    /^Save/,
    { text: 'Saving track 3' },
  ),
  createScene(
    'tags-album-failed',
    ...ALBUM_EDITOR,
    server =>
      server.overrideAction('UpdateObject', { faultCode: 501, count: 2 }),
    EDIT_GENRE,
    /^Save/,
    { text: 'not saved' },
  ),
  createScene(
    'tags-invalid',
    ...TRACK_EDITOR,
    { field: 'Year', value: '19a5' },
    /^Save/,
  ),
  createScene(
    'tags-conflict',
    ...TRACK_EDITOR,
    server =>
      server.updateTracks(({ title }) => title === 'Last Tram Home', {
        genre: 'Blues',
      }),
    EDIT_GENRE,
    /^Save/,
    { text: 'Changed on the server' },
  ),
  {
    ...createScene(
      'tags-invalid-scrolled',
      ...TRACK_EDITOR,
      { field: 'Year', value: '19a5' },
      { field: 'Title (required)', value: 'Last Tram' },
      { viewport: { width: 320, height: 568 } },
      /^Save/,
    ),
    sizeNames: ['320'],
  },
  createScene('tags-discard', ...TRACK_EDITOR, EDIT_GENRE, /^Cancel$/),
];
