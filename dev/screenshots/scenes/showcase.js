// The app in use, with a history and a playing track, for docs/images.

const RECENT_ALBUM_NAMES = [/^Birch/, /^Dark H/, /^Ballads/, /^Afternoon/];

const waitForTitle = ({ getButton }, title) =>
  getButton(`Now playing: ${title}`).waitFor();

async function playAlbum(preview, name) {
  await preview.tap(name, 'Play all');
  await preview.page.waitForTimeout(1500);
  await preview.tap(/^Back$/);
}

/** Ends on the server's albums, with `albumNames` in the history. */
async function playMusic(preview, albumNames = []) {
  const { page, tap } = preview;
  await preview.startWithDevice('Living room', ({ demoNetwork }) =>
    demoNetwork.devices.livingRoom.updateAudio({ bass: 4, mid: -2, treble: 3 }),
  );
  await tap(/^Network server/, /^Attic server/);
  for (const name of albumNames) {
    await playAlbum(preview, name);
  }
  await page.getByRole('searchbox').fill('Slow Water Atlas');
  await preview.getText(/^Search$/).waitFor();
  await tap(/^Slow Water Atlas/, /^Lanterns on the Estuary/);
  await waitForTitle(preview, 'Lanterns');
  await tap(/^Now playing/);
  await page
    .getByRole('slider', { name: 'Position' })
    .click({ position: { x: 135, y: 24 } });
  await tap('Close Now Playing', /^Back$/, 'Clear');
  // Each replaced queue has shown a toast with Undo.
  await page.waitForFunction(
    () => window.preview.store.getState().messages.length === 0,
  );
}

const createScene = (name, run, albumNames) => ({
  name: `showcase-${name}`,
  async run(preview) {
    await playMusic(preview, albumNames);
    await run?.(preview);
  },
});

export const scenes = [
  createScene('home', ({ tap }) => tap(/^Back$/, /^Back$/), RECENT_ALBUM_NAMES),
  createScene('albums'),
  createScene('player', ({ tap }) => tap(/^Now playing/)),
  createScene('playlist', async ({ evaluate, navigate, tap, getText }) => {
    await evaluate(({ seedPlaylists }) => seedPlaylists());
    await navigate('Playlists');
    await tap(/^Evening,/);
    await getText('Salt Meadow').waitFor();
  }),
  createScene('tone', ({ tap }) => tap(/^Now playing/, /^Tone$/)),
];
