import { NativeModules } from 'react-native';

/**
 * Registers `methods` as a native module. Libraries read their module at
 * import, so a test imports the stub before the adapter.
 */
export function installNativeModule(name, methods) {
  NativeModules[name] = {
    addListener() {},
    removeListeners() {},
    ...methods,
  };
  return NativeModules[name];
}

/** Resolves after the pending promise callbacks have run. */
export const flushPromises = () =>
  new Promise(resolve => jest.requireActual('timers').setImmediate(resolve));
