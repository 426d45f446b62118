export const PHONE_DEVICE_ID = 'phone';

/** The phone as a playback device. It is always listed and has no controls. */
export const PHONE_DEVICE = Object.freeze({
  id: PHONE_DEVICE_ID,
  name: 'This phone',
  modelClass: 'phone',
  ipAddress: null,
  capabilities: ['output'],
});
