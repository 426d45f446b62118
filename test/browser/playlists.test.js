import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();

const ROW_HEIGHT = 64;
// LokiJS writes to IndexedDB on a timer and reports no completion.
const AUTOSAVE_WAIT_MS = 1500;

async function openThreeTracks() {
  const preview = await openPreview();
  await preview.startWithDevice();
  await preview.tap('Network server');
  await preview.getButton('Attic server, Online').waitFor();
  await preview.evaluate(({ platform }) =>
    platform.files.setPickedFiles([
      {
        name: 'Evening.m3u',
        bytes: 'Salt Meadow.flac\nFoxglove.flac\nThaw.flac',
      },
    ]),
  );
  await preview.navigate('Playlists');
  await preview.tap('Import and back up', 'Import a playlist', 'Open playlist');
  await preview.page.getByTestId('drag-Thaw').waitFor();
  return preview;
}

function listRowTitles({ page }) {
  return page
    .getByTestId(/^drag-/)
    .evaluateAll(handles =>
      handles.map(handle => handle.dataset.testid.replace('drag-', '')),
    );
}

test('acceptance 5: a track dragged to the top stays there after a reload', async () => {
  const preview = await openThreeTracks();
  const { page } = preview;

  await preview.drag(page.getByTestId('drag-Thaw'), {
    y: -2 * ROW_HEIGHT - 10,
  });
  await page.waitForFunction(
    () =>
      document.querySelector('[data-testid^="drag-"]').dataset.testid ===
      'drag-Thaw',
  );
  await page.waitForTimeout(AUTOSAVE_WAIT_MS);
  await preview.start();
  await preview.tap('Menu', 'Playlists', 'Evening, 3 tracks');
  await page.getByTestId('drag-Thaw').waitFor();

  expect(await listRowTitles(preview)).toEqual([
    'Thaw',
    'Salt Meadow',
    'Foxglove',
  ]);
});

test('a swipe reveals Remove, which removes the entry', async () => {
  const preview = await openThreeTracks();

  await preview.drag(preview.getButton(/^Foxglove,/), { x: -120 });
  await preview.page.getByTestId('remove-Foxglove').click();
  await preview.getButton('Undo').waitFor();

  expect(await listRowTitles(preview)).toEqual(['Salt Meadow', 'Thaw']);
});
