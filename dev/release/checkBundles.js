// Builds both release bundles, compiles them to Hermes bytecode, and fails if
// either contains development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { assertNoDevelopmentFiles } = require('./assertNoDevelopmentFiles');
const { PROJECT_ROOT, mapReleaseBundles } = require('./releaseBundles');

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function checkBundle({ platform, bundlePath, sourcePaths }) {
  assertNoDevelopmentFiles({ platform, sourcePaths });
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const sizeMiB = (fs.statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeMiB} MiB of bytecode`,
  );
}

mapReleaseBundles(checkBundle);
