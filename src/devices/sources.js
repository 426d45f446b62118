/**
 * @typedef {object} Source A tile on Home.
 * @property {string} id
 * @property {string} type 'networkServer', 'phone' or an input type.
 * @property {string} name
 * @property {string} [inputId] The device input behind the source.
 */

export const NETWORK_SERVER_SOURCE = Object.freeze({
  id: 'networkServer',
  type: 'networkServer',
  name: 'Network server',
});

export const PHONE_SOURCE = Object.freeze({
  id: 'phone',
  type: 'phone',
  name: 'This phone',
});

const LEADING_INPUT_TYPES = ['usb', 'cd', 'streaming', 'bluetooth'];

function getInputRank({ type }) {
  const rank = LEADING_INPUT_TYPES.indexOf(type);
  return rank === -1 ? LEADING_INPUT_TYPES.length : rank;
}

/** Server and phone tracks both arrive on the device's network input. */
export function getInputType(sourceType) {
  const isNetworkSource =
    sourceType === 'networkServer' || sourceType === 'phone';
  return isNetworkSource ? 'network' : sourceType;
}

/** @returns {Source[]} The sources of a device with `inputs`, in tile order. */
export function listSources(inputs) {
  const inputSources = inputs
    .filter(({ type }) => type !== 'network')
    .sort((first, second) => getInputRank(first) - getInputRank(second))
    .map(({ id, type, name }) => ({
      id: `input:${id}`,
      type,
      name,
      inputId: id,
    }));
  return [NETWORK_SERVER_SOURCE, PHONE_SOURCE, ...inputSources];
}
