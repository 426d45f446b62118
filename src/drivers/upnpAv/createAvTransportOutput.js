import { createSerialQueue, sleep } from '../../lib/async';
import { buildTrackMetadata } from '../../upnp/didl/buildDidl';
import { ignoreFault } from '../../upnp/errors';
import { formatUpnpDuration, parseText } from '../../upnp/values';
import { selectResource } from '../selectResource';
import { subscribeToVariables } from '../subscribeToVariables';
import { parsePositionInfo, parseTransportInfo } from './transportStatus';

const STATUS_TIMEOUT_MS = 3000;
const STATUS_POLL_INTERVAL_MS = 50;
const STREAM_OPEN_MS = 250;
const TRANSITION_UNAVAILABLE_FAULT = 701;
const TRANSPORT_LOCKED_FAULT = 705;
const STATUS_VARIABLE_NAMES = [
  'TransportState',
  'AVTransportURI',
  'CurrentTrackURI',
];

/**
 * Play and Seek make a renderer request the file, while it already reports
 * PLAYING. A Stop or Seek during that request can crash it, hang it or be lost.
 */
async function waitForStream(requestedAtMs) {
  const remainingMs = requestedAtMs + STREAM_OPEN_MS - Date.now();
  if (remainingMs > 0) {
    await sleep(Math.min(remainingMs, STREAM_OPEN_MS));
  }
}

/** @returns {Output} Commands reach the renderer one at a time. */
export function createAvTransportOutput(
  { upnpClient, service, hasAction, invoke },
  sinkMimeTypes,
) {
  const runCommand = createSerialQueue();
  // Lets a load on a stopped renderer skip the status request. Null if unknown.
  let knownStatus = null;
  let commandCount = 0;
  let streamRequestedAtMs = 0;

  async function readTransportStatus() {
    const commandCountAtRequest = commandCount;
    const status = parseTransportInfo(await invoke('GetTransportInfo'));
    if (commandCount === commandCountAtRequest) {
      knownStatus = status;
    }
    return status;
  }

  async function changeTransportState(actionName, args) {
    try {
      await invoke(actionName, args);
    } finally {
      knownStatus = null;
      commandCount += 1;
    }
  }

  /** Sends an action, and tolerates its refusal in one of `targetStatuses`. */
  async function requestStatus(actionName, args, targetStatuses) {
    try {
      await changeTransportState(actionName, args);
    } catch (error) {
      if (
        error.faultCode !== TRANSITION_UNAVAILABLE_FAULT ||
        !targetStatuses.includes(await readTransportStatus())
      ) {
        throw error;
      }
    }
  }

  /** Polls until `isExpected(status)` or a timeout; resolves to the last status. */
  async function waitForStatus(isExpected) {
    const deadlineMs = Date.now() + STATUS_TIMEOUT_MS;
    let status = await readTransportStatus();
    while (!isExpected(status) && Date.now() < deadlineMs) {
      await sleep(STATUS_POLL_INTERVAL_MS);
      status = await readTransportStatus();
    }
    return status;
  }

  // Stop during a transition can hang a renderer until it is restarted.
  async function getSettledStatus() {
    await waitForStream(streamRequestedAtMs);
    const isSettled = status => status !== null && status !== 'transitioning';
    return isSettled(knownStatus) ? knownStatus : waitForStatus(isSettled);
  }

  // Some renderers acknowledge Stop early and then discard the next URI.
  async function stopAndWait() {
    await ignoreFault(changeTransportState('Stop'));
    await waitForStatus(status => status === 'stopped');
  }

  async function loadTrack(track) {
    const resource = selectResource(track, sinkMimeTypes);
    const args = {
      CurrentURI: resource.uri,
      CurrentURIMetaData: buildTrackMetadata(track, resource),
    };
    const wasStopped = (await getSettledStatus()) === 'stopped';
    if (!wasStopped) {
      await stopAndWait();
    }
    try {
      await changeTransportState('SetAVTransportURI', args);
    } catch (error) {
      // Another controller may have started playback since the last poll.
      if (!wasStopped || error.faultCode !== TRANSPORT_LOCKED_FAULT) {
        throw error;
      }
      await stopAndWait();
      await changeTransportState('SetAVTransportURI', args);
    }
    return { uri: resource.uri };
  }

  async function preloadTrack(track) {
    const resource = track && selectResource(track, sinkMimeTypes);
    await invoke('SetNextAVTransportURI', {
      NextURI: resource?.uri,
      NextURIMetaData: track && buildTrackMetadata(track, resource),
    });
    return { uri: resource?.uri ?? null };
  }

  async function getStatus() {
    const [status, positionOutputs] = await Promise.all([
      readTransportStatus(),
      // Some renderers fault while they have no media.
      ignoreFault(invoke('GetPositionInfo')),
    ]);
    return {
      status,
      ...parsePositionInfo(positionOutputs ?? {}, service.controlUrl),
    };
  }

  async function play() {
    await requestStatus('Play', { Speed: 1 }, ['playing', 'transitioning']);
    streamRequestedAtMs = Date.now();
  }

  async function seek(positionSec) {
    await waitForStream(streamRequestedAtMs);
    await invoke('Seek', {
      Unit: 'REL_TIME',
      Target: formatUpnpDuration(positionSec),
    });
    streamRequestedAtMs = Date.now();
  }

  function stop() {
    return runCommand(async () => {
      await getSettledStatus();
      await requestStatus('Stop', {}, ['stopped']);
    });
  }

  function pause() {
    return runCommand(() => requestStatus('Pause', {}, ['paused']));
  }

  return {
    loadTrack: track => runCommand(() => loadTrack(track)),
    play: () => runCommand(play),
    pause: hasAction('Pause') ? pause : stop,
    stop,
    getStatus,
    subscribe: onChange =>
      subscribeToVariables(
        upnpClient,
        service,
        STATUS_VARIABLE_NAMES,
        onChange,
      ),
    ...(hasAction('SetNextAVTransportURI') && {
      preloadTrack: track => runCommand(() => preloadTrack(track)),
      getNextUri: async () => parseText((await invoke('GetMediaInfo')).NextURI),
    }),
    ...(hasAction('Seek') && {
      seek: positionSec => runCommand(() => seek(positionSec)),
    }),
    ...(hasAction('Next') && {
      skipNext: () => runCommand(() => changeTransportState('Next')),
    }),
    ...(hasAction('Previous') && {
      skipPrevious: () => runCommand(() => changeTransportState('Previous')),
    }),
  };
}
