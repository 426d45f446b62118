const canLock = text => ({ canLock: true, text });
const mustStayOpen = text => ({ canLock: false, text });

function listRemainingEntries({ entries, currentIndex, repeat }) {
  if (repeat === 'all') {
    return entries;
  }
  return entries.slice(
    currentIndex,
    repeat === 'one' ? currentIndex + 1 : entries.length,
  );
}

/**
 * Says whether the rest of `queue` plays with the phone locked.
 *
 * @param {object} situation
 * @param {import('./queue/queueModel').Queue} situation.queue
 * @param {?string} situation.deviceName Null when no device is active.
 * @param {boolean} situation.isPhoneOutput
 * @param {boolean} situation.hasBackgroundSession
 * @param {boolean} situation.hasDeviceQueue
 * @param {number} situation.deviceQueueUpcomingCount
 * @returns {?{canLock: boolean, text: string}}
 */
export function getLockAdvice({
  queue,
  deviceName,
  isPhoneOutput,
  hasBackgroundSession,
  hasDeviceQueue,
  deviceQueueUpcomingCount,
}) {
  const remainingEntries = listRemainingEntries(queue);
  if (deviceName === null || remainingEntries.length === 0) {
    return null;
  }
  if (isPhoneOutput) {
    return canLock('You can lock your phone. The music keeps playing.');
  }
  if (remainingEntries.some(({ track }) => track.sourceType === 'phone')) {
    return mustStayOpen(
      `Keep Faceplate open. ${deviceName} plays some of these tracks from this phone.`,
    );
  }
  const isServerOnly = remainingEntries.every(
    ({ track }) => track.sourceType === 'networkServer',
  );
  const isQueueOnDevice =
    hasDeviceQueue &&
    isServerOnly &&
    deviceQueueUpcomingCount >= remainingEntries.length - 1;
  if (isQueueOnDevice) {
    return canLock(
      `You can lock your phone. ${deviceName} plays this queue by itself.`,
    );
  }
  if (hasBackgroundSession) {
    return canLock(
      'You can lock your phone. Faceplate keeps the queue playing.',
    );
  }
  if (isServerOnly && remainingEntries.length === 1 && queue.repeat === 'off') {
    return canLock('You can lock your phone. This is the last track.');
  }
  if (hasDeviceQueue && deviceQueueUpcomingCount > 1) {
    return mustStayOpen(
      `${deviceName} has the next ${deviceQueueUpcomingCount} tracks. Keep Faceplate open to play the rest.`,
    );
  }
  return mustStayOpen(
    `Keep Faceplate open. ${deviceName} needs it to start the next tracks.`,
  );
}
