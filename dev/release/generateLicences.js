// Writes the licences of the packages in either release bundle, and of the
// font, for the About screen. Identical texts are stored once.
const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_ROOT, mapReleaseBundles } = require('./releaseBundles');

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/screens/about/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;
// Native code is linked whether or not its package has JavaScript in a bundle.
const LINKED_PACKAGE_DIRECTORIES = [
  ...Object.keys(require('../../package.json').dependencies),
  '@nozbe/simdjson',
].map(name => `node_modules/${name}`);

const readText = (...segments) =>
  fs
    .readFileSync(path.join(PROJECT_ROOT, ...segments), 'utf8')
    .replace(/\r\n/g, '\n')
    .trim();

function readPackage(directory) {
  const manifest = JSON.parse(readText(directory, 'package.json'));
  const { name, version } = manifest;
  // Older packages declare an object instead of an SPDX string.
  const licence = manifest.license?.type ?? manifest.license;
  if (typeof licence !== 'string') {
    throw new Error(`${directory}/package.json has no license string`);
  }
  const text = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .map(fileName => readText(directory, fileName))
    .join('\n\n');
  return {
    name,
    version,
    licence,
    text: text || `Published under the ${licence} licence.`,
  };
}

function listPackageDirectories() {
  const sourcePaths = mapReleaseBundles(bundle => bundle.sourcePaths).flat();
  const bundledDirectories = sourcePaths
    .map(sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0])
    .filter(Boolean);
  return [...new Set([...bundledDirectories, ...LINKED_PACKAGE_DIRECTORIES])];
}

const font = {
  name: 'Hanken Grotesk',
  version: null,
  licence: 'OFL-1.1',
  text: readText('assets/fonts/OFL.txt'),
};
const packagesById = new Map(
  [font, ...listPackageDirectories().map(readPackage)].map(entry => [
    `${entry.name}@${entry.version}`,
    entry,
  ]),
);
const entries = [...packagesById.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
const texts = [...new Set(entries.map(entry => entry.text))];
const packages = entries.map(({ text, ...entry }) => ({
  ...entry,
  textIndex: texts.indexOf(text),
}));

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ packages, texts }, null, 2)}\n`,
);
console.log(`${packages.length} packages, ${texts.length} distinct texts`);
