import { isShallowEqual } from '../../lib/isShallowEqual';
import { createTrack } from '../../lib/mediaObjects';
import { playbackUpdated } from '../playbackSlice';
import { getControls, getObservedSourceType, getOutput } from './outputs';
import {
  getActiveSession,
  getPlayerEntry,
  getQueuePositionSec,
  listQueuedItems,
} from './runtime';
import { getDurationSec } from './session';

function describeExternalPlayback(player, previousTrack) {
  const { status, uri, positionSec, durationSec, track, atMs } =
    player.runtime.external;
  const externalTrack = createTrack({
    sourceType: getObservedSourceType(player),
    objectId: uri ?? '',
    uri,
    durationSec,
    ...track,
    title: track?.title || 'Unknown track',
  });
  const isSameTrack =
    JSON.stringify(externalTrack) === JSON.stringify(previousTrack);
  return {
    status,
    externalTrack: isSameTrack ? previousTrack : externalTrack,
    position: {
      positionSec: positionSec ?? 0,
      durationSec: durationSec || externalTrack.durationSec || null,
      measuredAtMs: atMs,
      isAdvancing: status === 'playing',
    },
  };
}

function getQueueStatus({ runtime }, session) {
  if (runtime.isLoading || runtime.deferredStartUntilMs !== null) {
    return 'transitioning';
  }
  if (session === null) {
    return runtime.hasError ? 'error' : 'stopped';
  }
  if (session.isRestored) {
    return 'stopped';
  }
  return session.isPausePending ? 'paused' : session.status;
}

function describeQueuePlayback(player) {
  const session = getActiveSession(player);
  const status = getQueueStatus(player, session);
  const measuredAtMs = session?.measuredAtMs ?? 0;
  return {
    status,
    externalTrack: null,
    position: {
      positionSec: getQueuePositionSec(player, measuredAtMs),
      durationSec: session
        ? getDurationSec(session)
        : getPlayerEntry(player)?.track.durationSec || null,
      measuredAtMs,
      isAdvancing:
        status === 'playing' &&
        session.pendingSeekSec === null &&
        !session.wasUnreachable,
    },
  };
}

function describeFeatures(player) {
  const { runtime } = player;
  const controls = getControls(player);
  const output = getOutput(
    player,
    runtime.external
      ? getObservedSourceType(player)
      : (getPlayerEntry(player)?.track.sourceType ?? 'networkServer'),
  );
  return {
    outputFeatures: {
      canSeek: Boolean(output?.seek),
      canSkip: Boolean(output?.skipNext),
    },
    deviceFeatures: {
      hasDeviceQueue: Boolean(controls?.deviceQueue),
      sleepMinuteOptions: controls?.sleepTimer?.minuteOptions ?? null,
    },
    deviceQueueUpcomingCount: runtime.session?.deviceEntryId
      ? countDeviceQueueUpcoming(runtime)
      : 0,
  };
}

function countDeviceQueueUpcoming(runtime) {
  return runtime.deviceRepeat
    ? runtime.mirror.length - 1
    : listQueuedItems(runtime).upcoming.length;
}

/** Copies the parts of the runtime that have changed into the store. */
export function publishPlayback(player) {
  const { runtime } = player;
  const previous = player.getState().playback;
  const next = {
    ...(runtime.external && !runtime.isLoading
      ? describeExternalPlayback(player, previous.externalTrack)
      : describeQueuePlayback(player)),
    ...describeFeatures(player),
    isSuspended: runtime.isSuspended && !runtime.isLoading,
  };
  const changes = Object.entries(next).filter(
    ([key, value]) => !isShallowEqual(value, previous[key]),
  );
  if (changes.length > 0) {
    player.dispatch(playbackUpdated(Object.fromEntries(changes)));
  }
}
