const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];

function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the Gradle and Xcode builds, which leave minification to Hermes.
      '--minify=false',
      `--assets-dest=${outputDirectory}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
  );
  return { platform, bundlePath, sourcePaths };
}

/**
 * Builds each platform's release bundle and returns the results of
 * `inspectBundle({platform, bundlePath, sourcePaths})`. `sourcePaths` are
 * relative to the project root. The bundles are deleted afterwards.
 */
function mapReleaseBundles(inspectBundle) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'faceplate-bundle-'));
  try {
    return PLATFORMS.map(platform =>
      inspectBundle(buildReleaseBundle(platform, directory)),
    );
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

module.exports = { PROJECT_ROOT, mapReleaseBundles };
