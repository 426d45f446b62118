import { selectActiveDeviceId } from '../../../src/devices/deviceSelectors';
import { activateDevice } from '../../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import { selectMessages } from '../../../src/messages/messagesSlice';
import { createStore } from '../../../src/store/createStore';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createEquipmentPlatform } from './createEquipmentPlatform';

export const SCAN_MS = 10000;
export const POLL_MS = 5000;

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/**
 * Registers the hooks of a test file that uses the store under fake timers.
 * Returns `startApp(devices, platformOptions)`.
 */
export function setUpDevices() {
  const apps = [];
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    await Promise.all(apps.splice(0).map(app => app.store.stop()));
    jest.clearAllTimers();
  });

  return async function startApp(devices = [], platformOptions = {}) {
    const platform = createEquipmentPlatform(devices, platformOptions);
    const network = platform.fakeNetwork;
    const app = {
      network,
      platform,
      store: createStore(platform),
      dispatch: action => app.store.dispatch(action),
      select: (selector, ...values) =>
        selector(app.store.getState(), ...values),
      getMessageTexts: () => app.select(selectMessages).map(({ text }) => text),
      getActiveId: () => app.select(selectActiveDeviceId),

      /** Dispatches `thunk`, lets `durationMs` pass and returns its result. */
      async run(thunk, durationMs = 1000) {
        const result = app.dispatch(thunk);
        await advanceTime(durationMs);
        return result;
      },

      /** Adds every device of the network and activates `device`. */
      async activate(device) {
        for (const { descriptionUrl } of network.devices) {
          await app.run(addDeviceByUrl(descriptionUrl), 0);
        }
        await app.run(activateDevice(device.udn), 0);
      },

      /** Stops the app, calls `whileStopped` and launches on the same storage. */
      async relaunch(whileStopped) {
        await app.store.stop();
        whileStopped?.();
        app.store = createStore(platform);
        app.store.start();
        await advanceTime(0);
      },
    };
    apps.push(app);
    app.store.start();
    await advanceTime(0);
    return app;
  };
}

/**
 * Like `setUpDevices`. Returns `startWithRenderer(options, otherDevices)`, which
 * activates a plain renderer named Study at volume 30.
 */
export function setUpRenderer() {
  const startApp = setUpDevices();
  return async function startWithRenderer(options, otherDevices = []) {
    const renderer = createFakeRenderer({
      name: 'Study',
      volume: 30,
      ...options,
    });
    const app = await startApp([renderer, ...otherDevices]);
    await app.activate(renderer);
    return { app, renderer };
  };
}
