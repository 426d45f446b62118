module.exports = async function stopPreview() {
  await globalThis.previewServer?.stop();
};
