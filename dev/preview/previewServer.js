const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';

function reportBuildError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

/**
 * Builds the development or the production bundle on the server at `baseUrl`.
 * A first build outlasts the timeout of a page load, so this precedes one.
 */
async function buildBundle(baseUrl, { isDev }) {
  const response = await fetch(
    `${baseUrl}/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false`,
  );
  await response.arrayBuffer();
}

/**
 * Serves the preview on loopback and builds the bundle that `isDev` selects.
 * `port` 0 selects a free port. Returns `{url, stop}`.
 */
async function startPreviewServer({ port = 0, isDev = true } = {}) {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const { httpServer } = await Metro.runServer(
    {
      ...config,
      server: { ...config.server, port },
      reporter: { update: reportBuildError },
    },
    { host: HOST },
  );
  const url = `http://${HOST}:${httpServer.address().port}`;

  function stop() {
    httpServer.closeAllConnections();
    return new Promise(resolve => httpServer.close(resolve));
  }

  await buildBundle(url, { isDev });
  return { url, stop };
}

module.exports = { buildBundle, startPreviewServer };
