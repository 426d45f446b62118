/** By server ID, the last job whose result the user has closed. */
export const DISMISSED_JOBS_SETTING = {
  key: 'dismissedJobIds',
  version: 1,
  defaultValue: {},
  isValid: value => typeof value === 'object' && value !== null,
};
