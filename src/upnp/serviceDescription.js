import { UpnpInvalidResponseError } from './errors';
import { parseInteger, parsePositiveInteger } from './values';
import { findChild, findChildren, getChildText } from './xml/elements';
import { parseXml } from './xml/parseXml';

/**
 * @typedef {object} ServiceDescription
 * @property {string[]} actionNames
 * @property {Object<string, {min: number, max: number, step: number}>} ranges
 *   By state variable name, for the variables that declare a valid range.
 */

function parseRange(stateVariable) {
  const range = findChild(stateVariable, 'allowedValueRange');
  const min = parseInteger(getChildText(range, 'minimum'));
  const max = parseInteger(getChildText(range, 'maximum'));
  const step = parsePositiveInteger(getChildText(range, 'step')) ?? 1;
  return min !== null && max !== null && min < max ? { min, max, step } : null;
}

/** @returns {ServiceDescription} */
export function parseServiceDescription(xml) {
  const root = findChild(parseXml(xml), 'scpd');
  if (!root) {
    throw new UpnpInvalidResponseError('Service description has no scpd root');
  }
  const actions = findChildren(findChild(root, 'actionList'), 'action');
  const stateVariables = findChildren(
    findChild(root, 'serviceStateTable'),
    'stateVariable',
  );
  return {
    actionNames: actions.map(action => getChildText(action, 'name')),
    ranges: Object.fromEntries(
      stateVariables
        .map(variable => [getChildText(variable, 'name'), parseRange(variable)])
        .filter(([, range]) => range),
    ),
  };
}
