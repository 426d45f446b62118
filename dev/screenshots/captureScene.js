import path from 'node:path';
import { openPreview, PHONE_VIEWPORT } from '../preview/openPreview';

const RESIZE_SETTLE_MS = 500;
const REPAINT_SETTLE_MS = 200;

/** Window sizes and safe areas by name. `tablet` closes Now Playing, so it runs last. */
export const SIZES = {
  390: { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tabletPortrait: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
};

/** Runs `scene` once and saves it in every size and colour scheme. */
export async function captureScene(scene, options) {
  const { browser, baseUrl, outputDirectory, sizeNames, scale, fontScale } =
    options;
  const preview = await openPreview(browser, baseUrl, {
    os: scene.os,
    isDev: false,
    fontScale,
    deviceScaleFactor: scale,
  });
  const { page } = preview;
  const session = await page.context().newCDPSession(page);
  const sceneSizeNames = scene.sizeNames ?? sizeNames;
  const fileName =
    fontScale === 1 ? scene.name : `${scene.name}.text${fontScale * 100}`;

  async function applySize(sizeName) {
    const { viewport, insets } = SIZES[sizeName];
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  const saveImage = suffix =>
    page.screenshot({
      path: path.join(outputDirectory, `${fileName}.${suffix}.png`),
    });

  try {
    await applySize(scene.sizeNames?.[0] ?? '390');
    await scene.run(preview);
    await page.mouse.move(0, 0);
    for (const sizeName of sceneSizeNames) {
      await applySize(sizeName);
      await page.waitForTimeout(RESIZE_SETTLE_MS);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_SETTLE_MS);
        await saveImage(`${sizeName}.${colorScheme}`);
      }
    }
    return preview.consoleErrors;
  } catch (error) {
    await saveImage('failed');
    return [error.message, ...preview.consoleErrors];
  } finally {
    await preview.close();
  }
}
