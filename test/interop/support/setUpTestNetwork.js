import { startTestNetwork } from './testNetwork';

const START_TIMEOUT_MS = 360000;

/**
 * Runs `startTestNetwork(options)` around the enclosing file or `describe`
 * block. The returned object is filled before the first test.
 */
export function setUpTestNetwork(options) {
  const testNetwork = {};
  beforeAll(async () => {
    Object.assign(testNetwork, await startTestNetwork(options));
  }, START_TIMEOUT_MS);
  afterAll(() => testNetwork.stop?.());
  return testNetwork;
}
