import { loadIntoDeviceQueue } from '../../deviceQueue/loadIntoDeviceQueue';
import { raceWithSignal } from '../createTaskQueue';
import {
  getDeviceQueue,
  getOutput,
  isNoResponseError,
  requireOutput,
} from '../outputs';
import { createDeviceItem, createSession } from '../session';
import { sendPreload } from '../tracks/syncPreload';

/** Ends the session and silences its output. The device may be stopped already. */
export async function stopSession(player) {
  const { runtime } = player;
  const output =
    runtime.session && getOutput(player, runtime.session.sourceType);
  runtime.session = null;
  if (output) {
    await output.stop().catch(() => {});
    runtime.commandedAtMs = Date.now();
  }
}

async function releasePreviousTrack(player, output) {
  const { session, preload } = player.runtime;
  if (preload) {
    // A stale next URI makes some devices skip a track. A refusal is harmless:
    // the next URI is set again once playback has started.
    await sendPreload(player, null).catch(error => {
      if (isNoResponseError(error)) {
        throw error;
      }
    });
  }
  if (session && getOutput(player, session.sourceType) !== output) {
    await stopSession(player);
  }
}

/** Resolves with whether the device answered. Play is never sent twice. */
async function sendPlay(startOutput) {
  try {
    await startOutput();
    return true;
  } catch (error) {
    if (isNoResponseError(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * Loads the prepared `track` of `entry`, sends Play and opens a session.
 * Rejects if the device refuses the track or does not answer the load.
 */
export async function loadEntry(player, { entry, track, positionSec }, signal) {
  const { runtime } = player;
  const { sourceType } = track;
  const output = requireOutput(player, sourceType);
  const deviceQueue = getDeviceQueue(player, sourceType);
  const staleUris = [
    runtime.lastUri,
    ...(runtime.session?.uris ?? []),
    ...(runtime.preload?.uris ?? []),
  ].filter(Boolean);

  await releasePreviousTrack(player, output);
  await raceWithSignal(null, signal);
  runtime.session = null;
  const item = deviceQueue
    ? await loadIntoDeviceQueue(player, deviceQueue, entry, track)
    : createDeviceItem(entry.id, track, await output.loadTrack(track));
  const openSession = isPlayAcknowledged => {
    runtime.commandedAtMs = Date.now();
    runtime.session = createSession(item, sourceType, Date.now(), {
      staleUris,
      isPlayAcknowledged,
      pendingSeekSec: positionSec >= 1 ? positionSec : null,
    });
  };
  Object.assign(runtime, {
    preload: null,
    replacedItems: [],
    isNextUriEmpty: false,
    external: null,
    isSuspended: false,
  });
  if (signal.aborted) {
    // A device may start without Play, so the next task needs a session to stop.
    openSession(false);
    return;
  }
  openSession(
    await sendPlay(() =>
      deviceQueue ? deviceQueue.playEntry(item.deviceEntryId) : output.play(),
    ),
  );
}
