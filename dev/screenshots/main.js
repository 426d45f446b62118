// Usage: npm run screenshots -- [--sizes 390,320,tablet] [--scale 2]
//   [--font-scale 2] [--jobs 2] [prefix...]
// PREVIEW_URL names a running preview server to use in place of a new one.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../preview/launchBrowser';
import { buildBundle, startPreviewServer } from '../preview/previewServer';
import { captureScene } from './captureScene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Each file in scenes/ exports `scenes`, an array of `{name, run}`. */
function loadScenes(prefixes) {
  return fs
    .readdirSync(SCENES_DIRECTORY)
    .flatMap(fileName => require(path.join(SCENES_DIRECTORY, fileName)).scenes)
    .filter(
      ({ name }) =>
        prefixes.length === 0 ||
        prefixes.some(prefix => name.startsWith(prefix)),
    );
}

function reportScene(scene, errors) {
  console.log(`${errors.length === 0 ? 'ok' : 'FAILED'} ${scene.name}`);
  for (const error of new Set(errors)) {
    console.error(error.slice(0, 1000));
    process.exitCode = 1;
  }
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: '390,320,tablet' },
      scale: { type: 'string', default: '1' },
      'font-scale': { type: 'string', default: '1' },
      jobs: { type: 'string', default: '2' },
    },
  });
  const server = process.env.PREVIEW_URL
    ? null
    : await startPreviewServer({ isDev: false });
  const baseUrl = server?.url ?? process.env.PREVIEW_URL;
  await buildBundle(baseUrl, { isDev: false });
  const browser = await launchBrowser();
  const options = {
    browser,
    baseUrl,
    outputDirectory: OUTPUT_DIRECTORY,
    sizeNames: values.sizes.split(','),
    scale: Number(values.scale),
    fontScale: Number(values['font-scale']),
  };
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const pendingScenes = loadScenes(positionals);
  async function capturePendingScenes() {
    while (pendingScenes.length > 0) {
      const scene = pendingScenes.shift();
      reportScene(scene, await captureScene(scene, options));
    }
  }
  await Promise.all(
    Array.from({ length: Number(values.jobs) }, capturePendingScenes),
  );
  await browser.close();
  await server?.stop();
}

captureScreenshots();
