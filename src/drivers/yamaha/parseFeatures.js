/**
 * @typedef {object} Features
 * @property {(name: string) => boolean} hasFunction Of the system or main zone.
 * @property {(id: string) => ?Range} getRange
 * @property {{id: string, canRename: boolean, playInfoType: ?string}[]} inputs
 */

/** Returns the entries of a list in a response, whatever `value` is. */
export function listEntries(value) {
  return Array.isArray(value) ? value.filter(Boolean) : [];
}

function isValidRange({ min, max, step }) {
  return [min, max, step].every(Number.isFinite) && min < max && step > 0;
}

/** Converts the response of system/getFeatures. @returns {Features} */
export function parseFeatures({ system, zone }) {
  const mainZone = listEntries(zone).find(({ id }) => id === 'main');
  const mergeLists = name => [
    ...listEntries(mainZone?.[name]),
    ...listEntries(system?.[name]),
  ];
  const functionNames = mergeLists('func_list');
  const ranges = mergeLists('range_step').filter(isValidRange);
  const inputDetails = listEntries(system?.input_list);
  return {
    hasFunction: name => functionNames.includes(name),
    getRange(id) {
      const range = ranges.find(candidate => candidate.id === id);
      return range
        ? { min: range.min, max: range.max, step: range.step }
        : null;
    },
    inputs: listEntries(mainZone?.input_list).map(id => {
      const details = inputDetails.find(input => input.id === id);
      return {
        id: String(id),
        canRename: details?.rename_enable === true,
        playInfoType: details?.play_info_type ?? null,
      };
    }),
  };
}
