import { createNavigationContainerRef } from '@react-navigation/native';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { createStore } from '../../src/store/createStore';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const FIND_OPTIONS = { timeout: 15000 };
const TIME_STEP_MS = 250;

// Longer than the interval in which a second tap counts as a double tap.
const TAP_INTERVAL_MS = 450;

const runningStores = new Set();

async function stopApps() {
  await cleanupAsync();
  const stores = [...runningStores];
  runningStores.clear();
  await Promise.all(stores.map(store => store.stop()));
}

afterEach(stopApps);

/** Advances Jest's fake timers, or waits when the timers are real. */
export async function advanceTime(durationMs) {
  if (!('clock' in setTimeout)) {
    await new Promise(resolve => setTimeout(resolve, durationMs));
    return;
  }
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

export function findByRole(role, name) {
  return screen.findByRole(role, { name }, FIND_OPTIONS);
}

export function findText(text) {
  return screen.findByText(text, undefined, FIND_OPTIONS);
}

/** Waits for each enabled button in turn and presses it. */
export async function tap(...names) {
  for (const name of names) {
    const query = { name, disabled: false };
    const buttons = await screen.findAllByRole('button', query, FIND_OPTIONS);
    fireEvent.press(buttons.at(-1));
    await advanceTime(TAP_INTERVAL_MS);
  }
}

/**
 * Starts a store on `platform` and renders the whole app. Calling `stop` and
 * rendering again on the same platform simulates a restart.
 */
export async function renderApp(platform, { window } = {}) {
  const windowSize = { ...PHONE_WINDOW, ...window };
  Dimensions.set({ window: windowSize, screen: windowSize });
  const store = createStore(platform);
  const navigation = createNavigationContainerRef();
  runningStores.add(store);
  store.start();
  render(
    <App
      store={store}
      navigationRef={navigation}
      initialMetrics={{ frame: { x: 0, y: 0, ...windowSize }, insets: INSETS }}
    />,
  );
  await advanceTime(1);

  /** Dispatches without waiting for a thunk, which may depend on the timers. */
  async function dispatch(action) {
    act(() => {
      store.dispatch(action);
    });
    await advanceTime(TAP_INTERVAL_MS);
  }

  async function navigate(routeName, params) {
    act(() => navigation.navigate(routeName, params));
    await advanceTime(TAP_INTERVAL_MS);
  }

  return { store, dispatch, navigate, stop: stopApps };
}

/** Renders the app and picks `deviceName`, which leads to Home. */
export async function renderAppWithDevice(platform, deviceName, options) {
  const app = await renderApp(platform, options);
  await tap(new RegExp(`^${deviceName}`));
  await findText('Sources');
  return app;
}
