import { getLockAdvice } from '../../src/playback/lockAdvice';

const SERVER = 'networkServer';

function getAdvice(
  sourceTypes,
  { repeat = 'off', currentIndex = 0, ...situation } = {},
) {
  const entries = sourceTypes.map(sourceType => ({ track: { sourceType } }));
  return getLockAdvice({
    queue: { entries, currentIndex, repeat },
    deviceName: 'Lounge',
    isPhoneOutput: false,
    stopsAtTrackEnd: false,
    hasBackgroundSession: false,
    hasDeviceQueue: false,
    deviceQueueUpcomingCount: 0,
    ...situation,
  });
}

test.each([
  ['the phone is the output', ['phone', SERVER], { isPhoneOutput: true }],
  [
    'the app runs in the background',
    [SERVER, 'cd'],
    { hasBackgroundSession: true },
  ],
  [
    'the device holds the rest',
    [SERVER, SERVER],
    { hasDeviceQueue: true, deviceQueueUpcomingCount: 1 },
  ],
  [
    'the sleep timer stops after this track',
    [SERVER, 'phone'],
    { stopsAtTrackEnd: true },
  ],
  ['the last track plays', ['phone', SERVER], { currentIndex: 1 }],
])('the phone can be locked when %s', (name, sourceTypes, situation) => {
  expect(getAdvice(sourceTypes, situation).canLock).toBe(true);
});

test.each([
  ['it starts each track', [SERVER, SERVER], {}],
  ['it repeats the only track', [SERVER], { repeat: 'one' }],
  [
    'it serves an upcoming track',
    [SERVER, 'phone'],
    { hasBackgroundSession: true },
  ],
  [
    'the device holds only a part',
    [SERVER, SERVER, SERVER],
    { hasDeviceQueue: true, deviceQueueUpcomingCount: 1 },
  ],
])('the app must stay open when %s', (name, sourceTypes, situation) => {
  expect(getAdvice(sourceTypes, situation).canLock).toBe(false);
});

test('a device with a queue of its own needs the app only until it is loaded', () => {
  expect(getAdvice([SERVER, SERVER], { hasDeviceQueue: true }).text).toBe(
    'Keep Faceplate open until Lounge has loaded this queue.',
  );
});

test('an empty queue has no advice', () => {
  expect(getAdvice([], { currentIndex: -1 })).toBeNull();
});
