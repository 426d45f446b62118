const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\//;

/** Throws if any of `sourcePaths`, relative to the project root, is development code. */
function assertNoDevelopmentFiles({ platform, sourcePaths }) {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${developmentPaths.join(', ')}`,
    );
  }
}

module.exports = { assertNoDevelopmentFiles };
