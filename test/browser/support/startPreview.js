const { startPreviewServer } = require('../../../dev/preview/previewServer');

module.exports = async function startPreview() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
