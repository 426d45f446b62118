import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();

const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

/** Opens the 1,284 albums of the demo's archive. */
async function openArchive() {
  const preview = await openPreview();
  await preview.startWithDevice();
  await preview.tap('Network server', /^Archive server/);
  await preview.getText('1,284 albums').waitFor();
  const { page } = preview;
  const list = page.getByTestId('container-list').first();
  const index = page.getByRole('slider', { name: 'Jump to a letter' });

  async function moveToLetter(letter) {
    const { x, y, width, height } = await index.boundingBox();
    const fraction =
      (INDEX_LETTERS.indexOf(letter) + 0.5) / INDEX_LETTERS.length;
    await page.mouse.move(x + width / 2, y + height * fraction, { steps: 5 });
  }

  /** Returns the distance of the tile of `title` from the top of the list. */
  async function getTileOffset(title) {
    const tileBox = await preview.getButton(title).boundingBox();
    return tileBox.y - (await list.boundingBox()).y;
  }

  async function waitForTileAtTop(title) {
    await page.waitForFunction(label => {
      const tile = document.querySelector(`[aria-label^="${label}"]`);
      const frame = tile?.closest('[data-testid="container-list"]');
      const offset =
        tile?.getBoundingClientRect().top - frame?.getBoundingClientRect().top;
      return offset >= 0 && offset < 20;
    }, title);
  }

  const scrollToEnd = () =>
    list.evaluate(element => {
      element.scrollTop = element.scrollHeight;
    });

  const countBrowseRequests = () =>
    preview.evaluate(
      ({ demoNetwork }) =>
        demoNetwork.devices.archiveServer.getActions('Browse').length,
    );

  /** Returns the archive's album titles that start with `letter`, in its order. */
  const listAlbumTitles = letter =>
    preview.evaluate(({ demoNetwork }, initial) => {
      const titles = demoNetwork.media.archiveTracks.map(({ album }) => album);
      return Array.from(new Set(titles))
        .filter(title => title.startsWith(initial))
        .sort();
    }, letter);

  return {
    ...preview,
    index,
    moveToLetter,
    getTileOffset,
    waitForTileAtTop,
    scrollToEnd,
    countBrowseRequests,
    listAlbumTitles,
  };
}

test('a tap on a letter brings its first album to the top', async () => {
  const archive = await openArchive();
  const [firstTitle] = await archive.listAlbumTitles('M');

  await archive.moveToLetter('M');
  await archive.page.mouse.down();
  await archive.page.mouse.up();

  await archive.waitForTileAtTop(firstTitle);
  expect(await archive.index.getAttribute('aria-valuetext')).toBe('M');
});

test('a drag along the index ends at the letter where it is released', async () => {
  const archive = await openArchive();
  const [firstTitle] = await archive.listAlbumTitles('T');

  await archive.moveToLetter('C');
  await archive.page.mouse.down();
  await archive.moveToLetter('T');
  await archive.page.mouse.up();

  await archive.waitForTileAtTop(firstTitle);
  expect(await archive.index.getAttribute('aria-valuetext')).toBe('T');
});

test('scrolling to the end loads only the last pages', async () => {
  const archive = await openArchive();
  const lastTitle = (await archive.listAlbumTitles('Z')).at(-1);
  const initialRequestCount = await archive.countBrowseRequests();

  await archive.scrollToEnd();

  await archive.getButton(lastTitle).waitFor();
  expect(
    (await archive.countBrowseRequests()) - initialRequestCount,
  ).toBeLessThanOrEqual(2);
});

test('going back restores the scroll position', async () => {
  const archive = await openArchive();
  const lastTitle = (await archive.listAlbumTitles('Z')).at(-1);
  await archive.scrollToEnd();
  const offset = await archive.getTileOffset(lastTitle);

  await archive.tap(lastTitle);
  await archive.getButton('Play all').waitFor();
  await archive.tap(/^Back$/);

  expect(await archive.getTileOffset(lastTitle)).toBe(offset);
});

test('a row deep in 100,000 tracks appears where the list is scrolled to', async () => {
  const preview = await openPreview();
  await preview.startWithDevice('Living room', ({ demoNetwork }) => {
    const tracks = Array.from({ length: 100000 }, (_, index) => ({
      title: `Take ${100000 + index}`,
      directory: 'Everything',
    }));
    demoNetwork.devices.studyServer.addTracks(tracks);
  });
  await preview.tap('Network server', /^Study server/);
  await preview.page.getByRole('tab', { name: 'Folder' }).click();
  await preview.tap(/^Everything/);
  await preview.getText('100,000 tracks').waitFor();
  const list = preview.page.getByTestId('container-list').last();
  const firstRowBox = await preview.getButton(/^Take 100000/).boundingBox();

  await list.evaluate((element, offset) => {
    element.scrollTop = offset;
  }, 87654 * firstRowBox.height);

  expect(await preview.getButton(/^Take 187654/).boundingBox()).toEqual(
    firstRowBox,
  );
});
