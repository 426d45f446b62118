import { raceWithSignal } from '../createTaskQueue';
import {
  getObservedSourceType,
  isNoResponseError,
  requireOutput,
} from '../outputs';
import {
  reportDeviceError,
  reportPendingConnection,
} from '../playbackMessages';
import {
  cueAt,
  getActiveSession,
  getPlayerEntry,
  getQueuePositionSec,
} from '../runtime';
import { applyCommand, getDurationSec, getOvershootSec } from '../session';
import { claimDevice } from './claimDevice';
import { startPlayback } from './startPlayback';

// A seek to the very end makes some devices stop with an error.
const MIN_SEEK_REMAINDER_SEC = 1;
const SEEK_VERIFICATION_DELAY_MS = 700;
const SEEK_TOLERANCE_SEC = 2;
const TRACK_CHANGE_MARGIN_SEC = 0.5;

const getObservedOutput = player =>
  requireOutput(player, getObservedSourceType(player));

/** Sends `request(output)` and resolves with whether it succeeded. A failure is shown. */
async function sendCommand(player, request) {
  try {
    await request(getObservedOutput(player));
    return true;
  } catch (error) {
    reportDeviceError(player, error);
    return false;
  }
}

async function sendSessionCommand(player, request, changes) {
  if (await sendCommand(player, request)) {
    const { runtime } = player;
    runtime.session = applyCommand(runtime.session, Date.now(), changes);
  }
}

async function sendExternalCommand(player, request, changes) {
  if (await sendCommand(player, request)) {
    const { runtime } = player;
    runtime.external = { ...runtime.external, ...changes, atMs: Date.now() };
  }
}

/** True if the device may have left the track by the time a command arrives. */
function isAtTrackChange(session) {
  if (session?.status !== 'playing') {
    return false;
  }
  const overshootSec = getOvershootSec(session, Date.now()) ?? Infinity;
  return (
    session.stoppedAtMs !== null ||
    Math.abs(overshootSec) <= TRACK_CHANGE_MARGIN_SEC
  );
}

/**
 * A Pause stays pending until the next poll if it gets no response, or if it is
 * refused because the track has just ended.
 */
async function sendPause(player) {
  const { runtime } = player;
  try {
    await getObservedOutput(player).pause();
    runtime.session = applyCommand(runtime.session, Date.now(), {
      status: 'paused',
    });
  } catch (error) {
    const hasNoResponse = isNoResponseError(error);
    const hasTrackEnded = !hasNoResponse && isAtTrackChange(runtime.session);
    runtime.session = {
      ...runtime.session,
      isPausePending: hasNoResponse || hasTrackEnded,
    };
    if (!hasTrackEnded) {
      reportDeviceError(player, error);
    }
  }
}

/**
 * A device that is still opening a file may acknowledge a Seek and ignore it.
 * Returns `session` with that Seek pending again, once.
 */
export function verifyEarlySeek(session, { positionSec, atMs }) {
  const { earlySeek, settleUntilMs } = session;
  if (!earlySeek || atMs - earlySeek.sentAtMs < SEEK_VERIFICATION_DELAY_MS) {
    return session;
  }
  if (
    positionSec > 0 &&
    positionSec < earlySeek.positionSec - SEEK_TOLERANCE_SEC
  ) {
    return { ...session, pendingSeekSec: earlySeek.positionSec };
  }
  return atMs < settleUntilMs ? session : { ...session, earlySeek: null };
}

/** Devices refuse Seek and Pause until they play, so both wait in the session. */
export async function sendPendingCommands(player) {
  const { runtime } = player;
  const { status, pendingSeekSec, isPausePending } = runtime.session;
  if (status === 'transitioning') {
    return;
  }
  const earlySeek =
    runtime.session.isConfirmed || runtime.session.earlySeek
      ? null
      : { positionSec: pendingSeekSec, sentAtMs: Date.now() };
  runtime.session = {
    ...runtime.session,
    pendingSeekSec: null,
    isPausePending: false,
  };
  if (pendingSeekSec !== null && getObservedOutput(player).seek) {
    await sendSessionCommand(player, output => output.seek(pendingSeekSec), {
      positionSec: pendingSeekSec,
      earlySeek,
    });
  }
  if (isPausePending && status === 'playing') {
    await sendPause(player);
  }
}

export async function pausePlayback(player) {
  const { runtime } = player;
  if (runtime.session) {
    runtime.session = { ...runtime.session, isPausePending: true };
    await sendPendingCommands(player);
  } else if (runtime.external) {
    await sendExternalCommand(player, output => output.pause(), {
      status: 'paused',
    });
  } else {
    runtime.deferredStartUntilMs = null;
  }
}

/** Resumes what is paused, or starts the queue where it was left. */
export async function resumePlayback(player, signal) {
  const { runtime } = player;
  const session = getActiveSession(player);
  if (runtime.external) {
    await sendExternalCommand(player, output => output.play(), {
      status: 'playing',
    });
  } else if (session === null) {
    player.preparer.forgetOfflineServers();
    const positionSec = getQueuePositionSec(player, Date.now());
    await startPlayback(player, { positionSec }, signal);
  } else if (session.isRestored) {
    // What the device plays by now is unknown, so Play could repeat a track.
    reportPendingConnection(player);
  } else if (session.status !== 'paused') {
    runtime.session = { ...session, isPausePending: false };
  } else if (
    await raceWithSignal(claimDevice(player, session.sourceType, false), signal)
  ) {
    await sendSessionCommand(player, output => output.play(), {
      status: 'playing',
    });
  }
}

/** Does nothing if the entry `entryId` has ended since the user's gesture. */
export async function seekPlayback(player, entryId, requestedSec, signal) {
  const { runtime } = player;
  const entry = getPlayerEntry(player);
  const durationSec = runtime.session
    ? getDurationSec(runtime.session)
    : (runtime.external ?? entry?.track)?.durationSec;
  const positionSec = Math.floor(
    Math.max(
      0,
      Math.min(
        requestedSec,
        (durationSec ?? Infinity) - MIN_SEEK_REMAINDER_SEC,
      ),
    ),
  );
  if (runtime.external) {
    await sendExternalCommand(player, output => output.seek?.(positionSec), {
      positionSec,
    });
  } else if (entry?.id === entryId && isAtTrackChange(runtime.session)) {
    // A Seek could apply to the next track.
    await startPlayback(player, { positionSec }, signal);
  } else if (entry?.id === entryId && runtime.session) {
    runtime.session = { ...runtime.session, pendingSeekSec: positionSec };
    await sendPendingCommands(player);
  } else if (entry?.id === entryId) {
    cueAt(player, positionSec);
  }
}

/** `methodName` is 'skipNext' or 'skipPrevious'. */
export async function skipExternalTrack(player, methodName) {
  await sendCommand(player, output => output[methodName]?.());
}
