// Usage: npm run screenshots -- [--sizes 390,320,tablet] [--scale 2] [prefix...]
// PREVIEW_URL names a running preview server to use in place of a new one.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../preview/launchBrowser';
import { startPreviewServer } from '../preview/previewServer';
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

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: '390,320,tablet' },
      scale: { type: 'string', default: '1' },
    },
  });
  const scenes = loadScenes(positionals);
  const server = process.env.PREVIEW_URL ? null : await startPreviewServer();
  const browser = await launchBrowser();
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const scene of scenes) {
    const errors = await captureScene(scene, {
      browser,
      baseUrl: server?.url ?? process.env.PREVIEW_URL,
      outputDirectory: OUTPUT_DIRECTORY,
      sizeNames: values.sizes.split(','),
      scale: Number(values.scale),
    });
    console.log(`${errors.length === 0 ? 'ok' : 'FAILED'} ${scene.name}`);
    for (const error of new Set(errors)) {
      console.error(error.slice(0, 1000));
      process.exitCode = 1;
    }
  }
  await browser.close();
  await server?.stop();
}

captureScreenshots();
