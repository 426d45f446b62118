export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 30000;
const DRAG_STEP_COUNT = 12;

/**
 * Opens a fresh install of the preview in a new page of `browser`, for browser
 * tests and screenshots. `consoleErrors` collects what the page reports; the
 * production bundle (`isDev` false) is faster but omits React's warnings.
 */
export async function openPreview(
  browser,
  baseUrl,
  { os = 'ios', isDev = true, fontScale = 1, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  const getVisible = locator => locator.filter({ visible: true }).last();
  const getButton = name => getVisible(page.getByRole('button', { name }));
  const getText = text => getVisible(page.getByText(text));

  /**
   * Loads the app. `prepare` runs in the page before the store starts and
   * receives `window.preview`, as does the argument of `evaluate`.
   */
  async function start(prepare) {
    await page.goto(
      `${baseUrl}/app?deferStart&os=${os}&dev=${isDev}&fontScale=${fontScale}`,
    );
    if (prepare) {
      await evaluate(prepare);
    }
    await evaluate(preview => preview.start());
    await page.waitForFunction(() => window.preview.navigation.isReady());
  }

  async function evaluate(callback, argument) {
    const previewHandle = await page.evaluateHandle(() => window.preview);
    return previewHandle.evaluate(callback, argument);
  }

  /** Starts the app and picks `deviceName`, which leads to Home. */
  async function startWithDevice(deviceName = 'Living room', prepare) {
    await start(prepare);
    await getButton(new RegExp(`^${deviceName}`)).click();
    await getText(/^Sources$/).waitFor();
  }

  /** Taps each button in turn; a name is a substring or a RegExp. */
  async function tap(...names) {
    for (const name of names) {
      await getButton(name).click();
    }
  }

  function navigate(routeName, params) {
    return evaluate(
      (preview, route) => preview.navigation.navigate(route.name, route.params),
      { name: routeName, params },
    );
  }

  /** Drags from the centre of `locator` by `{x, y}` points. */
  async function drag(locator, { x = 0, y = 0 }) {
    await locator.hover();
    const box = await locator.boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(300);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await page.mouse.move(
        box.x + box.width / 2 + (x * step) / DRAG_STEP_COUNT,
        box.y + box.height / 2 + (y * step) / DRAG_STEP_COUNT,
      );
      await page.waitForTimeout(30);
    }
    await page.waitForTimeout(200);
    await page.mouse.up();
  }

  return {
    page,
    consoleErrors,
    start,
    startWithDevice,
    evaluate,
    getButton,
    getText,
    tap,
    navigate,
    drag,
    close: () => context.close(),
  };
}
