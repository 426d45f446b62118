import { getPlayerEntry } from '../runtime';

const PROBE_TIMEOUT_MS = 3000;
const MAX_PROBE_RESPONSE_BYTES = 65536;
const UNSUPPORTED_METHOD_STATUSES = [405, 501];

/**
 * Asks the current track's server whether it serves the file.
 *
 * @returns {Promise<'available'|'missing'|'unknown'>}
 */
export async function probeTrack(player) {
  const { sourceType, serverId, uri } = getPlayerEntry(player).track;
  if (sourceType !== 'networkServer' || serverId === null) {
    return 'available';
  }
  try {
    const { status } = await player.services.platform.http.request({
      url: uri,
      method: 'HEAD',
      timeoutMs: PROBE_TIMEOUT_MS,
      maxResponseBytes: MAX_PROBE_RESPONSE_BYTES,
    });
    return status < 400 || UNSUPPORTED_METHOD_STATUSES.includes(status)
      ? 'available'
      : 'missing';
  } catch (error) {
    // Any other error means that the server answered.
    const results = { timeout: 'unknown', unreachable: 'missing' };
    return results[error.code] ?? 'available';
  }
}
