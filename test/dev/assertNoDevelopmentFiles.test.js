import { assertNoDevelopmentFiles } from '../../dev/release/assertNoDevelopmentFiles';

const checkBundleWith = sourcePath => () =>
  assertNoDevelopmentFiles({
    platform: 'ios',
    sourcePaths: ['index.js', sourcePath],
  });

test.each(['dev/demo/albums.js', 'test/fakes/fakeNetwork.js', 'bench/run.js'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    expect(checkBundleWith(sourcePath)).toThrow(
      `The ios bundle contains development files: ${sourcePath}`,
    );
  },
);

test.each(['src/devices/sources.js', 'node_modules/library/test/index.js'])(
  'accepts a bundle that contains %s',
  sourcePath => {
    expect(checkBundleWith(sourcePath)).not.toThrow();
  },
);
