import { selectCanContinuePlayback } from '../../../devices/deviceSelectors';
import { mergeDeviceChanges } from '../../deviceQueue/mergeDeviceChanges';
import { getSuccessorEntry } from '../../queue/playOrder';
import { entrySelected } from '../../queue/queueSlice';
import { canContinueOnDevice } from '../commands/claimDevice';
import { handleTrackFailure } from '../commands/startPlayback';
import {
  sendPendingCommands,
  verifyEarlySeek,
} from '../commands/transportCommands';
import { raceWithSignal } from '../createTaskQueue';
import { reportFailedTrack, reportInterruption } from '../playbackMessages';
import { classifyObservation } from '../polling/classifyObservation';
import {
  cueAt,
  getPlayerEntry,
  getQueue,
  getQueuePositionSec,
  listQueuedItems,
} from '../runtime';
import {
  applyObservation,
  getOvershootSec,
  hasPlausibleDuration,
  includesUri,
} from '../session';
import { isObservedLate } from '../timeouts';
import { probeTrack } from '../tracks/probeTrack';
import {
  confirmTrack,
  finishTrack,
  replaceOutdatedTrack,
} from './advanceQueue';
import { followAdvance, followSelfAdvance } from './followDevice';
import {
  handleIdleObservation,
  showExternalPlayback,
} from './handleIdleObservation';

const MAX_SKIPPED_TAIL_SEC = 1;

const getLastPositionSec = player =>
  getQueuePositionSec(player, player.runtime.session.measuredAtMs);

function suspendQueue(player, observation) {
  cueAt(player, getLastPositionSec(player));
  player.runtime.isSuspended = true;
  showExternalPlayback(player, observation);
}

/** Returns the successor if the track was last seen in its final moments. */
function findSuccessorOfFinishedTrack(player) {
  const { session } = player.runtime;
  const overshootSec = getOvershootSec(session, session.measuredAtMs);
  const isFinished =
    session.status === 'playing' &&
    overshootSec !== null &&
    overshootSec >= -MAX_SKIPPED_TAIL_SEC;
  return isFinished ? getSuccessorEntry(getQueue(player)) : null;
}

function interruptSession(player, item) {
  const wasPaused = player.runtime.session.status === 'paused';
  const entryId = item?.entryId ?? findSuccessorOfFinishedTrack(player)?.id;
  const positionSec = entryId ? 0 : getLastPositionSec(player);
  if (entryId) {
    player.dispatch(entrySelected(entryId));
  }
  cueAt(player, positionSec);
  if (!wasPaused) {
    reportInterruption(player);
  }
}

/** Some devices report a URI of their own for the track that they were given. */
function addUriAlias(player, observation) {
  const { session } = player.runtime;
  const isAlias =
    !session.hasPlayed &&
    observation.uri &&
    observation.track?.title === getPlayerEntry(player).track.title &&
    !includesUri([...session.uris, ...session.staleUris], observation.uri);
  return isAlias
    ? { ...session, uris: [...session.uris, observation.uri] }
    : session;
}

function continueSession(player, observation, changes) {
  const { runtime } = player;
  const wasConfirmed = runtime.session.isConfirmed;
  runtime.session = {
    ...verifyEarlySeek(
      applyObservation(runtime.session, observation),
      observation,
    ),
    ...changes,
  };
  if (runtime.session.deviceEntryId !== null) {
    runtime.replacedItems = [];
  }
  if (runtime.session.isConfirmed && !wasConfirmed) {
    runtime.reportsPosition ||= observation.positionSec > 0;
    confirmTrack(player);
  }
  return sendPendingCommands(player);
}

function waitForNextObservation({ runtime }, { atMs }) {
  const { session } = runtime;
  runtime.session = session.hasPlayed
    ? { ...session, stoppedAtMs: session.stoppedAtMs ?? atMs }
    : { ...session, observedAtMs: atMs, wasUnreachable: false };
}

async function handleFailure(player, observation, signal) {
  const { session } = player.runtime;

  const positionSec =
    session.pendingSeekSec ??
    (session.isConfirmed ? getLastPositionSec(player) : 0);
  if (isObservedLate(session, observation.atMs) || session.isPausePending) {
    cueAt(player, positionSec);
    reportInterruption(player);
  } else {
    await handleTrackFailure(player, positionSec, signal);
  }
}

/** A position that never moves is a quirk of some devices, and a failure on others. */
async function handleUnconfirmedTrack(player, observation, signal) {
  const result = await raceWithSignal(probeTrack(player), signal);
  const { session, reportsPosition } = player.runtime;
  const omitsPosition =
    !observation.positionSec &&
    (!reportsPosition || hasPlausibleDuration(session));
  if (result === 'unknown') {
    await continueSession(player, observation);
  } else if (result === 'available' && omitsPosition) {
    await continueSession(player, observation, { isConfirmed: true });
  } else {
    await handleFailure(player, observation, signal);
  }
}

/** The track was too short to be confirmed, or the device gave up on it. */
function closeUnconfirmedTrack(player, verdict, observation) {
  const { session } = player.runtime;
  if (session.isConfirmed) {
    return;
  }
  const elapsedSec = (observation.atMs - session.startedAtMs) / 1000;
  if (
    verdict.type === 'ended' ||
    session.hasPlayed ||
    elapsedSec >= session.durationSec
  ) {
    confirmTrack(player);
  } else {
    reportFailedTrack(player, getPlayerEntry(player).track);
  }
}

async function applyVerdict(player, verdict, observation, signal) {
  if (['ended', 'advanced'].includes(verdict.type)) {
    closeUnconfirmedTrack(player, verdict, observation);
  }
  switch (verdict.type) {
    case 'waiting':
      return waitForNextObservation(player, observation);
    case 'continuing':
      return continueSession(player, observation);
    case 'unconfirmed':
      return handleUnconfirmedTrack(player, observation, signal);
    case 'advanced':
      return (
        followAdvance(player, verdict.item, observation) ||
        replaceOutdatedTrack(player, verdict.item, observation, signal)
      );
    case 'ended':
      return (
        followSelfAdvance(player, observation) ||
        finishTrack(player, verdict, observation, signal)
      );
    case 'interrupted':
      return interruptSession(player, verdict.item);
    case 'failed':
      return handleFailure(player, observation, signal);
    default:
      return (
        followSelfAdvance(player, observation) ||
        suspendQueue(player, observation)
      );
  }
}

/** Ends the session if the device has gone to standby or to another input. */
export async function releaseUnavailableInput(player, signal) {
  const sourceType = player.runtime.session?.sourceType;
  const isUnavailable =
    sourceType &&
    !selectCanContinuePlayback(player.getState(), sourceType) &&
    !(await raceWithSignal(canContinueOnDevice(player, sourceType), signal));
  if (isUnavailable) {
    cueAt(player, getLastPositionSec(player));
  }
}

/** Reconciles the queue and the session with what the device reports. */
export async function handleObservation(player, observation, signal) {
  const { runtime } = player;
  if (observation.deviceEntryIds) {
    await mergeDeviceChanges(player, observation, signal);
  }
  if (signal.aborted) {
    return;
  }
  if (
    runtime.session &&
    runtime.session.entryId !== getPlayerEntry(player)?.id
  ) {
    runtime.session = null;
  }
  if (runtime.session === null) {
    await handleIdleObservation(player, observation, signal);
    runtime.lastUri = observation.uri;
  } else {
    runtime.session = addUriAlias(player, observation);
    const verdict = classifyObservation(
      runtime.session,
      observation,
      listQueuedItems(runtime),
    );
    runtime.lastUri = observation.uri;
    await applyVerdict(player, verdict, observation, signal);
  }
}
