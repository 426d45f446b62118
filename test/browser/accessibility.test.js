import { playDemoAlbum } from '../../dev/preview/playDemoAlbum';
import { findInaccessibleControls } from './support/findInaccessibleControls';
import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();

async function playAlbumWithPlaylists(preview) {
  await playDemoAlbum(preview);
  await preview.evaluate(({ seedPlaylists }) => seedPlaylists());
}

const goHome = ({ evaluate }) =>
  evaluate(({ navigation }) => navigation.navigate('Home', {}, { pop: true }));

/** A walk through the app: each step opens a screen and names a text on it. */
const STEPS = [
  ['Album', /^Play all$/, playAlbumWithPlaylists],
  ['Now Playing', /^Playing on$/, ({ tap }) => tap(/^Now playing/)],
  ['Queue', /^Up next$/, ({ tap }) => tap(/^Queue$/)],
  ['Tone', /^Treble$/, ({ tap }) => tap(/^Back$/, /^Tone$/)],
  ['Home', /^Recently played$/, goHome],
  ['Menu', /^About$/, ({ tap }) => tap(/^Menu$/)],
  ['Servers', /^Attic server$/, ({ tap }) => tap(/^Close/, /^Network server/)],
  ['Albums', /^Ballads at Nine$/, ({ tap }) => tap(/^Attic server/)],
  ['Search', /^Search$/, ({ navigate }) => navigate('Search')],
  ['Playlists', /^Evening$/, ({ navigate }) => navigate('Playlists')],
  ['Playlist detail', /^Foxglove$/, ({ tap }) => tap(/^Evening/)],
  ['Device settings', /^Power$/, ({ navigate }) => navigate('DeviceSettings')],
  ['Server tools', /^Tag editor$/, ({ navigate }) => navigate('ServerTools')],
  ['About', /^Private$/, ({ navigate }) => navigate('About')],
  ['Device picker', /^Bedroom$/, ({ tap }) => tap(/^Change device/)],
];

test('every control has a name and a 48-point target', async () => {
  const preview = await openPreview({ reducedMotion: 'reduce' });
  const problems = [];

  for (const [screenName, expectedText, openScreen] of STEPS) {
    await openScreen(preview);
    await preview.getText(expectedText).waitFor();
    const controls = await preview.evaluate(findInaccessibleControls);
    problems.push(...controls.map(control => `${screenName}: ${control}`));
  }

  expect(problems).toEqual([]);
});
