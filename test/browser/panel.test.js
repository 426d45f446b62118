import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();

/** Opens the page that has the panel beside the app, and waits for a device. */
async function openFramedApp() {
  const { page } = await openPreview({ viewport: { width: 900, height: 900 } });
  await page.goto(process.env.PREVIEW_URL);
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: /^Living room/ }).waitFor();
  return { page, app };
}

async function waitForText(app, text) {
  const locator = app.getByText(text).filter({ visible: true }).first();
  await locator.waitFor();
  return locator.textContent();
}

test('the panel turns Wi-Fi off', async () => {
  const { page, app } = await openFramedApp();

  await page.getByLabel('Wi-Fi off').check();

  expect(await waitForText(app, /^Wi-Fi is/)).toBe('Wi-Fi is off');
});

test('the panel adds the demo playlists', async () => {
  const { page, app } = await openFramedApp();
  await app.getByRole('button', { name: /^Living room/ }).click();
  await app.getByRole('button', { name: 'Menu' }).click();
  await app.getByRole('button', { name: 'Playlists' }).click();

  await page.getByRole('button', { name: 'Add demo playlists' }).click();

  expect(await waitForText(app, /^Sunday/)).toBe('Sunday kitchen');
});

test('the panel makes another app play on the active device', async () => {
  const { page, app } = await openFramedApp();
  await app.getByRole('button', { name: /^Living room/ }).click();
  const deviceCard = page.getByRole('group', { name: 'Living room' });
  await deviceCard.getByText('Living room').click();

  await deviceCard.getByRole('button', { name: 'Another app plays' }).click();

  expect(await waitForText(app, /^Fox/)).toBe('Foxglove');
});
