import {
  selectDeviceById,
  selectMediaServerById,
} from '../../devices/deviceSelectors';
import { formatCount } from '../../lib/formatting';
import { describeError } from '../../messages/describeError';
import { showMessage } from '../../messages/messagesSlice';

const getDeviceName = ({ getState, deviceId }) =>
  selectDeviceById(getState(), deviceId)?.name ?? 'The device';

function showText(player, text, actionLabel = null) {
  const reduxAction = (dispatch, getState, { playbackController }) =>
    playbackController.play();
  const action = actionLabel && { label: actionLabel, reduxAction };
  player.dispatch(showMessage({ text, action }));
}

function describeUnavailability(player, track, status) {
  if (status === 'otherDevice') {
    return 'It’s on another device.';
  }
  if (status === 'ambiguous') {
    return 'More than one recording matches it.';
  }
  if (status === 'notFound') {
    return 'It wasn’t found.';
  }
  if (track.sourceType === 'phone') {
    return 'This phone can’t share it right now.';
  }
  const server = selectMediaServerById(player.getState(), track.serverId);
  return `${server?.name ?? 'Its server'} is offline.`;
}

export function reportDeviceError(player, error) {
  showText(player, describeError(error, getDeviceName(player)));
}

export function reportStartError(player, error) {
  showText(player, describeError(error, getDeviceName(player)), 'Retry');
}

export function reportFailedTrack(player, track) {
  showText(player, `Skipped “${track.title}”. It wouldn’t play.`);
}

/** `skips` lists `{entry, status}`; `status` may be unknown. */
export function reportSkippedEntries(player, skips) {
  if (skips.length > 1) {
    showText(
      player,
      `Skipped ${formatCount(skips.length, 'track')} that aren’t available.`,
    );
  } else if (skips.length === 1) {
    const [{ entry, status }] = skips;
    const reason = status
      ? describeUnavailability(player, entry.track, status)
      : 'It isn’t available.';
    showText(player, `Skipped “${entry.track.title}”. ${reason}`);
  }
}

export function reportUnavailableEntry(player, { entry, status }) {
  const reason = describeUnavailability(player, entry.track, status);
  showText(player, `Can’t play “${entry.track.title}”. ${reason}`, 'Retry');
}

export function reportFailureRun(player, failureCount, track) {
  const text =
    failureCount === 1
      ? `“${track.title}” wouldn’t play.`
      : `Stopped because ${failureCount} tracks in a row wouldn’t play.`;
  showText(player, text, 'Retry');
}

export function reportInterruption(player) {
  showText(player, `Playback stopped on ${getDeviceName(player)}.`, 'Play');
}

export function reportMissedAdvance(player) {
  const text = 'The music stopped while Faceplate was out of touch.';
  showText(player, text, 'Play');
}

export function reportPendingConnection(player) {
  showText(player, `Still connecting to ${getDeviceName(player)}.`, 'Retry');
}

export function reportDroppedSleepTimer(player) {
  showText(player, `No sleep timer is set on ${getDeviceName(player)}.`);
}

export function reportGaplessFallback(player) {
  showText(
    player,
    `${getDeviceName(player)} can’t play without gaps, so gapless playback is now off.`,
  );
}
