const { spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

const SERVER_SCRIPT = require.resolve('../../../dev/preview/serve');

async function readServerUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error(`${SERVER_SCRIPT} exited before it printed its URL`);
}

/**
 * Starts a preview server, unless PREVIEW_URL names a running one. It has its
 * own process, because Metro sets BABEL_ENV, which changes how Jest compiles.
 */
module.exports = async function startPreview() {
  if (!process.env.PREVIEW_URL) {
    globalThis.previewProcess = spawn(process.execPath, [SERVER_SCRIPT], {
      env: { ...process.env, PORT: '0', NODE_ENV: 'development' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    process.env.PREVIEW_URL = await readServerUrl(globalThis.previewProcess);
  }
};
