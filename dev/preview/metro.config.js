const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');
const PAGE_FILES = { '/': 'frame.html', '/app': 'app.html' };
const STATIC_FILE_PATTERN =
  /^\/(assets\/fonts\/[\w-]+\.ttf|dev\/demo\/covers\/[\w-]+\.png)$/;
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

function findStaticFile(url) {
  const [urlPath] = url.split('?');
  if (PAGE_FILES[urlPath]) {
    return path.join(__dirname, PAGE_FILES[urlPath]);
  }
  const filePath = path.join(projectRoot, urlPath);
  const isServed = STATIC_FILE_PATTERN.test(urlPath) && fs.existsSync(filePath);
  return isServed ? filePath : null;
}

const serveStaticFiles = serveBundle => (request, response, next) => {
  const filePath = findStaticFile(request.url);
  if (filePath === null) {
    serveBundle(request, response, next);
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  fs.createReadStream(filePath).pipe(response);
};

// The renderer is the only module that differs from the phone's bundle.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: { enhanceMiddleware: serveStaticFiles },
});
