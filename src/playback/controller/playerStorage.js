import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { isShallowEqual } from '../../lib/isShallowEqual';
import { createPlayerSetting } from '../../storage/playbackSettings';
import { getCurrentEntry } from '../queue/queueModel';

/** Changes with everything that a restart needs, but not with the position. */
function getRevision({ session, preload, mirror, pendingInserts }) {
  return {
    startedAtMs: session?.startedAtMs,
    settleUntilMs: session?.settleUntilMs,
    status: session?.status,
    isConfirmed: session?.isConfirmed,
    preload,
    mirror,
    pendingInserts,
  };
}

/**
 * Stores what the app has handed to the device `deviceId`, which plays on while
 * the app is closed. The phone's own player does not, so nothing is stored for it.
 */
export function createPlayerStorage(settingsStorage, deviceId) {
  const isStored = deviceId !== null && deviceId !== PHONE_DEVICE_ID;
  const setting = createPlayerSetting(deviceId);
  let writtenRevision = null;

  /** Returns the runtime properties that still apply to `queue`. */
  function read(queue) {
    const record = isStored ? settingsStorage.read(setting) : null;
    if (record === null) {
      return {};
    }
    const { session, ...deviceState } = record;
    const isCurrent =
      session !== null && session.entryId === getCurrentEntry(queue)?.id;
    return {
      ...deviceState,
      inputSourceType: isCurrent ? session.sourceType : null,
      session: isCurrent
        ? {
            ...session,
            isRestored: true,
            wasUnreachable: true,
            pendingSeekSec: null,
            earlySeek: null,
            isPausePending: false,
          }
        : null,
    };
  }

  function write(runtime, { isForced = false } = {}) {
    const revision = getRevision(runtime);
    if (isStored && (isForced || !isShallowEqual(revision, writtenRevision))) {
      const { session, preload, mirror, pendingInserts, reportsPosition } =
        runtime;
      writtenRevision = revision;
      settingsStorage.write(setting, {
        session,
        preload,
        mirror,
        pendingInserts,
        reportsPosition,
      });
    }
  }

  return { read, write };
}
