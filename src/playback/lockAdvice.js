import { formatCount } from '../lib/formatting';

const allowLock = reason => ({
  canLock: true,
  text: `You can lock your phone. ${reason}`,
});
const forbidLock = text => ({ canLock: false, text });

function listRemainingEntries(
  { entries, currentIndex, repeat },
  stopsAtTrackEnd,
) {
  if (stopsAtTrackEnd || repeat === 'one') {
    return entries.slice(currentIndex, currentIndex + 1);
  }
  return repeat === 'all' ? entries : entries.slice(currentIndex);
}

/**
 * Says whether the rest of `queue` plays with the phone locked.
 *
 * @param {object} situation
 * @param {import('./queue/queueModel').Queue} situation.queue
 * @param {?string} situation.deviceName Null when no device is active.
 * @param {boolean} situation.isPhoneOutput
 * @param {boolean} situation.stopsAtTrackEnd
 * @param {boolean} situation.hasBackgroundSession
 * @param {boolean} situation.hasDeviceQueue
 * @param {number} situation.deviceQueueUpcomingCount
 * @returns {?{canLock: boolean, text: string}}
 */
export function getLockAdvice({
  queue,
  deviceName,
  isPhoneOutput,
  stopsAtTrackEnd,
  hasBackgroundSession,
  hasDeviceQueue,
  deviceQueueUpcomingCount,
}) {
  const remainingEntries = listRemainingEntries(queue, stopsAtTrackEnd);
  if (deviceName === null || remainingEntries.length === 0) {
    return null;
  }
  if (isPhoneOutput) {
    return allowLock('The music keeps playing.');
  }
  if (remainingEntries.some(({ track }) => track.sourceType === 'phone')) {
    return forbidLock(
      `Keep Faceplate open. ${deviceName} plays some of these tracks from this phone.`,
    );
  }
  const isServerOnly = remainingEntries.every(
    ({ track }) => track.sourceType === 'networkServer',
  );
  if (stopsAtTrackEnd && isServerOnly) {
    return allowLock('The music stops after this track.');
  }
  const isQueueOnDevice =
    hasDeviceQueue &&
    isServerOnly &&
    deviceQueueUpcomingCount >= remainingEntries.length - 1;
  if (isQueueOnDevice) {
    return allowLock(`${deviceName} plays this queue by itself.`);
  }
  if (hasBackgroundSession) {
    return allowLock('Faceplate keeps the queue playing.');
  }
  if (isServerOnly && remainingEntries.length === 1 && queue.repeat === 'off') {
    return allowLock('This is the last track.');
  }
  if (hasDeviceQueue && deviceQueueUpcomingCount > 0) {
    return forbidLock(
      `${deviceName} has ${formatCount(deviceQueueUpcomingCount, 'more track')}. Keep Faceplate open to play the rest.`,
    );
  }
  if (hasDeviceQueue && isServerOnly) {
    return forbidLock(
      `Keep Faceplate open until ${deviceName} has loaded this queue.`,
    );
  }
  return forbidLock(
    `Keep Faceplate open. ${deviceName} needs it to start the next tracks.`,
  );
}
