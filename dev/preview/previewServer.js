const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';

function reportBuildError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

/**
 * Serves the preview on loopback and builds its bundle. `port` 0 selects a free
 * port. Returns `{url, stop}`.
 */
async function startPreviewServer({ port = 0 } = {}) {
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

  // The first request builds the bundle, which outlasts a page load's timeout.
  const response = await fetch(url + BUNDLE_PATH);
  await response.arrayBuffer();
  return { url, stop };
}

module.exports = { startPreviewServer };
