import { ignoreFault } from '../../upnp/errors';
import { listEntries } from './parseFeatures';
import { parseApiText } from './playInfo';
import { readZoneStatus } from './zoneControls';

const INPUT_TYPE_PATTERNS = [
  [/^server$/, 'network'],
  [/^usb$/, 'usb'],
  [/^bluetooth$/, 'bluetooth'],
  [/^spotify$/, 'streaming'],
  [/^tuner$/, 'tuner'],
  [/^(hdmi|optical|coaxial|digital|usb_dac|tv)/, 'digital'],
  [/^(analog|audio|aux|v_aux|av\d|line|phono|cd)/, 'analog'],
];
const ACRONYM_PATTERN = /\b(aux|av|cd|dac|hdmi|mc|tv|usb)\b/gi;
// Without this, the device resumes whatever it last played on the input.
const AUTOPLAY_INPUT_IDS = ['server', 'usb', 'cd'];

function getInputType({ id, playInfoType }) {
  if (playInfoType === 'cd') {
    return 'cd';
  }
  return (
    INPUT_TYPE_PATTERNS.find(([pattern]) => pattern.test(id))?.[1] ?? 'other'
  );
}

/** Turns "hdmi1" into "HDMI 1" and "net_radio" into "Net radio". */
function getDefaultName(id) {
  return id
    .replace(/_/g, ' ')
    .replace(/([a-z])(\d)/, '$1 $2')
    .replace(/^./, letter => letter.toUpperCase())
    .replace(ACRONYM_PATTERN, acronym => acronym.toUpperCase());
}

/** Resolves to `findName(listName, id)`, which gives a custom name or null. */
export async function readNames(api) {
  const response = await ignoreFault(api.read('system/getNameText'));
  return (listName, id) =>
    parseApiText(
      listEntries(response?.[listName]).find(entry => entry.id === id)?.text,
    );
}

export async function prepareInputChange(api, features, id) {
  if (features.hasFunction('prepare_input_change')) {
    await api.write('main/prepareInputChange', { input: id });
  }
}

/** @returns {?InputControl} */
export function createInputControl(api, features) {
  if (features.inputs.length === 0) {
    return null;
  }
  return {
    async listInputs() {
      const findName = await readNames(api);
      return features.inputs.map(input => ({
        id: input.id,
        name: findName('input_list', input.id) ?? getDefaultName(input.id),
        type: getInputType(input),
        canRename: input.canRename,
      }));
    },
    getActiveInputId: async () =>
      parseApiText((await readZoneStatus(api)).input),
    async selectInput(id) {
      await prepareInputChange(api, features, id);
      await api.write('main/setInput', {
        input: id,
        ...(AUTOPLAY_INPUT_IDS.includes(id) && { mode: 'autoplay_disabled' }),
      });
    },
  };
}
