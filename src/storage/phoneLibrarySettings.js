/** One IndexEntry per audio file on the phone. */
export const phoneIndexSetting = {
  key: 'phoneLibrary.index',
  version: 1,
  defaultValue: [],
  isValid: entries =>
    entries.every(
      ({ objectId, title }) =>
        typeof objectId === 'string' && typeof title === 'string',
    ),
};
