import { launchBrowser } from '../../../dev/preview/launchBrowser';
import { openPreview } from '../../../dev/preview/openPreview';

/**
 * Registers the hooks of a browser test file. Returns a function that opens a
 * fresh preview; an error in its console fails the test.
 */
export function setUpBrowser() {
  const previews = [];
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    const openedPreviews = previews.splice(0);
    await Promise.all(openedPreviews.map(preview => preview.close()));
    expect(openedPreviews.flatMap(preview => preview.consoleErrors)).toEqual(
      [],
    );
  });
  afterAll(() => browser.close());

  return async function openTestPreview(contextOptions) {
    const baseUrl = process.env.PREVIEW_URL;
    const preview = await openPreview(browser, baseUrl, contextOptions);
    previews.push(preview);
    return preview;
  };
}
