import { addFaceplateService, assertOrFault } from './faceplateService';
import { addImporter, getTotalBytes } from './importer';
import { addJobRunner } from './jobRunner';
import { addRipper } from './ripper';

const DEFAULT_OPTIONS = {
  /** The tracks of the disc in the drive. */
  disc: null,
  importSources: [],
  defaultFormat: 'flac',
  dacName: null,
  readMs: 1000,
  ripTrackMs: 4000,
  importFileMs: 1000,
  totalBytes: 64e9,
  otherBytes: 6e9,
};

function addUsbAudio(server, state) {
  function setOutputMode({ Mode }) {
    assertOrFault(['network', 'usbDac'].includes(Mode), 'invalidValue');
    assertOrFault(Mode === 'network' || state.dacName, 'noMedia');
    state.outputMode = Mode;
  }

  addFaceplateService(server, {
    name: 'UsbAudio',
    actions: {
      GetOutputMode: {
        outputs: ['Mode', 'DacName'],
        handle: () => ({ Mode: state.outputMode, DacName: state.dacName }),
      },
      SetOutputMode: { inputs: ['Mode'], handle: setOutputMode },
    },
  });
}

function addStorage(server, state, { totalBytes, otherBytes }) {
  function getStorage() {
    const musicBytes = getTotalBytes(server.getTracks());
    return {
      TotalBytes: totalBytes,
      UsedBytes: state.isStorageFull ? totalBytes : musicBytes + otherBytes,
      MusicBytes: musicBytes,
    };
  }

  addFaceplateService(server, {
    name: 'Storage',
    actions: {
      GetStorage: {
        outputs: ['TotalBytes', 'UsedBytes', 'MusicBytes'],
        handle: getStorage,
      },
    },
  });
}

/**
 * Adds rip, import, USB audio and storage to a fake media server, and returns
 * the server. `server.tools` acts as its drive, its ports and another controller.
 *
 * @param {object} [toolOptions] Overrides `DEFAULT_OPTIONS`.
 */
export function addServerTools(server, toolOptions) {
  const options = { ...DEFAULT_OPTIONS, ...toolOptions };
  const state = {
    outputMode: 'network',
    dacName: options.dacName,
    isStorageFull: false,
  };
  const jobRunner = addJobRunner(server, {
    readMs: options.readMs,
    isStorageFull: () => state.isStorageFull,
  });
  addUsbAudio(server, state);
  addStorage(server, state, options);
  server.tools = {
    ...addRipper(server, jobRunner, options),
    ...addImporter(server, jobRunner, options),
    /** `outputMode`, `dacName` and `isStorageFull`; changes take effect at once. */
    state,
    getJob: jobRunner.getJob,
    failJob: jobRunner.failJob,
  };
  return server;
}
