import { createSerialQueue } from '../lib/async';
import { createSingleFlight } from '../lib/createSingleFlight';
import { createAmplifierPrompt } from './amplifier/createAmplifierPrompt';
import { startConnectionMonitor } from './connection/connectionMonitor';
import { createDeviceRegistry } from './connection/createDeviceRegistry';
import { createStatusTracker } from './connection/createStatusTracker';
import { startEnvironmentMonitor } from './connection/environmentMonitor';
import { startStatusMonitor } from './connection/statusMonitor';
import { createVolumeWriter } from './createVolumeWriter';
import { createScanner } from './discovery/createScanner';
import { restoreDevices, startPersistence } from './state/devicePersistence';
import { devicesReducer } from './state/devicesReducer';
import { deviceStatusReducer } from './state/deviceStatusReducer';
import { environmentReducer } from './state/environmentReducer';
import { mediaServersReducer } from './state/mediaServersReducer';

export const devicesFeature = {
  reducers: {
    devices: devicesReducer,
    deviceStatus: deviceStatusReducer,
    mediaServers: mediaServersReducer,
    environment: environmentReducer,
  },

  createServices: context => ({
    deviceRegistry: createDeviceRegistry(context),
    scanner: createScanner(context),
    statusTracker: createStatusTracker(context),
    amplifierPrompt: createAmplifierPrompt(context),
    volumeWriter: createVolumeWriter(),
    runDeviceTaskOnce: createSingleFlight(),
    runToneTask: createSerialQueue(),
  }),

  start(context) {
    const { services } = context;
    restoreDevices(context);
    startPersistence(context);
    const stopStatusMonitor = startStatusMonitor(context);
    const stopConnectionMonitor = startConnectionMonitor(context);
    const stopEnvironmentMonitor = startEnvironmentMonitor(context);
    return () => {
      stopEnvironmentMonitor();
      stopConnectionMonitor();
      stopStatusMonitor();
      services.scanner.cancel();
      services.volumeWriter.dropPending();
      services.amplifierPrompt.reset();
      services.deviceRegistry.clear();
    };
  },
};
