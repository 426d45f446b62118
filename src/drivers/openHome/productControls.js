import { parseBoolean, parseText } from '../../upnp/values';
import { findChild, findChildren, getChildText } from '../../upnp/xml/elements';
import { parseXml } from '../../upnp/xml/parseXml';

const INPUT_TYPES_BY_SOURCE_TYPE = new Map([
  ['Analog', 'analog'],
  ['Digital', 'digital'],
  ['Hdmi', 'digital'],
  ['Bluetooth', 'bluetooth'],
]);

export function createPowerControl(product) {
  return {
    getPower: async () =>
      parseBoolean(await product.readValue('Standby')) ? 'standby' : 'on',
    setPower: power => product.writeValue('SetStandby', power === 'standby'),
  };
}

function parseSources(sourceXml, networkSourceType) {
  const sourceList = findChild(parseXml(sourceXml ?? ''), 'SourceList');
  return findChildren(sourceList, 'Source').flatMap((source, index) => {
    const sourceType = getChildText(source, 'Type');
    const isNetwork = sourceType === networkSourceType;
    if (!isNetwork && !parseBoolean(getChildText(source, 'Visible'))) {
      return [];
    }
    return {
      // The index counts invisible sources too.
      id: String(index),
      name: getChildText(source, 'Name') ?? sourceType ?? '',
      type: isNetwork
        ? 'network'
        : (INPUT_TYPES_BY_SOURCE_TYPE.get(sourceType) ?? 'other'),
      canRename: false,
    };
  });
}

/** @param {string} networkSourceType The source on which the app's output plays. */
export function createInputControl(product, networkSourceType) {
  return {
    listInputs: async () =>
      parseSources(await product.readValue('SourceXml'), networkSourceType),
    getActiveInputId: async () =>
      parseText(await product.readValue('SourceIndex')),
    selectInput: id => product.writeValue('SetSourceIndex', id),
  };
}
