const { startPreviewServer } = require('../../../dev/preview/previewServer');

/** Starts a preview server, unless PREVIEW_URL names a running one. */
module.exports = async function startPreview() {
  if (!process.env.PREVIEW_URL) {
    globalThis.previewServer = await startPreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
};
