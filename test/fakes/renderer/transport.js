import { parseTrackMetadata } from '../upnp/didl';
import { UpnpFault } from '../upnp/soap';
import { waitForDelay } from '../upnp/time';
import { fetchMedia } from './fetchMedia';
import { createPlayer } from './player';

const PLAYER_STATES = {
  stopped: 'STOPPED',
  playing: 'PLAYING',
  paused: 'PAUSED_PLAYBACK',
};

const createTransitionFault = () =>
  new UpnpFault(701, 'Transition not available');

function validateMetadata(metadata, options) {
  const mimeType = parseTrackMetadata(metadata).protocolInfo?.split(':')[2];
  if (
    (options.requiresProtocolInfo && !mimeType) ||
    (options.requiresListedMimeType &&
      !options.sinkMimeTypes.includes(mimeType))
  ) {
    throw new UpnpFault(714, 'Illegal MIME-type');
  }
}

/**
 * The AVTransport state machine: one URI and one next URI. As on the measured
 * renderers, the next URI survives Stop and SetAVTransportURI.
 */
export function createTransport({ device, history, onChange }) {
  const { options } = device;
  const player = createPlayer({ history, onItemEnd: handleItemEnd, onChange });
  let current = null;
  let next = null;
  /** The former next URI, once TrackURI shows it and it can no longer be replaced. */
  let committed = null;
  /** 'TRANSITIONING', or 'PLAYING' without audio, in place of the player's state. */
  let stateOverride = null;
  let hasError = false;
  let endPositionSec = null;
  let commandTimer = null;
  let isStopping = false;

  function getState() {
    if (!current) {
      return endPositionSec === null ? 'NO_MEDIA_PRESENT' : 'STOPPED';
    }
    return stateOverride ?? PLAYER_STATES[player.getStatus()];
  }

  function commitNextIfDue() {
    const isDue =
      !committed &&
      options.nextUriBehavior === 'works' &&
      player.getStatus() !== 'stopped' &&
      (player.getItem().durationSec - player.getPositionSec()) * 1000 <
        options.nextUriLeadMs;
    if (isDue) {
      [committed, next] = [next, null];
    }
  }

  function stopOutput() {
    [current, committed] = [committed ?? current, null];
    clearTimeout(commandTimer);
    isStopping = false;
    stateOverride = null;
    endPositionSec = null;
    player.stop();
  }

  function startOutput() {
    stopOutput();
    hasError = !current.item && options.missingMediaBehavior !== 'stall';
    if (current.item) {
      player.start(current.item);
    } else if (!hasError) {
      stateOverride = 'PLAYING';
    }
  }

  function startTransition() {
    if (options.transitionMs === 0) {
      startOutput();
      return;
    }
    stopOutput();
    stateOverride = 'TRANSITIONING';
    commandTimer = setTimeout(startOutput, options.transitionMs);
  }

  function handleItemEnd({ durationSec }) {
    if (committed) {
      startOutput();
    } else if (next && options.nextUriBehavior === 'works') {
      [current, next] = [next, null];
      startOutput();
    } else if (next && options.nextUriBehavior === 'stall') {
      stopOutput();
      stateOverride = 'PLAYING';
      endPositionSec = durationSec;
    } else if (options.trackEndBehavior !== 'overrun') {
      stopOutput();
      if (options.trackEndBehavior === 'clearUri') {
        current = null;
        endPositionSec = durationSec;
      }
    }
  }

  async function openMedia(fullUri, metadata) {
    validateMetadata(metadata, options);
    const uri = fullUri.slice(0, options.maxUriLength);
    const item = await fetchMedia(device, { uri, metadata });
    if (!item && options.missingMediaBehavior === 'fault') {
      throw new UpnpFault(716, 'Resource not found');
    }
    return { uri, metadata, item };
  }

  async function setUri(uri, metadata) {
    const isActive = !['STOPPED', 'NO_MEDIA_PRESENT'].includes(getState());
    if (isStopping) {
      return;
    }
    if (isActive && options.requiresStopBeforeLoad) {
      throw new UpnpFault(705, 'Transport is locked');
    }
    const media = uri === '' ? null : await openMedia(uri, metadata);
    const wasPlaying = ['PLAYING', 'TRANSITIONING'].includes(getState());
    stopOutput();
    current = media;
    hasError = false;
    if (current && (wasPlaying || options.startsWithoutPlay)) {
      startTransition();
    }
  }

  async function setNextUri(uri, metadata) {
    const media = uri === '' ? null : await openMedia(uri, metadata);
    commitNextIfDue();
    next = media;
    onChange();
  }

  async function play() {
    const state = getState();
    if (!current || (state === 'PLAYING' && options.faultsOnPlayWhilePlaying)) {
      throw createTransitionFault();
    }
    if (state === 'PAUSED_PLAYBACK') {
      player.resume();
    } else if (state === 'STOPPED') {
      startTransition();
      if (options.answersPlayAfterTransition) {
        await waitForDelay(options.transitionMs);
      }
    }
  }

  function pause() {
    if (!['PLAYING', 'PAUSED_PLAYBACK'].includes(getState())) {
      throw createTransitionFault();
    }
    player.pause();
  }

  function stop() {
    const state = getState();
    if (state === 'NO_MEDIA_PRESENT' && options.faultsOnStopWithoutMedia) {
      throw createTransitionFault();
    }
    if (options.stopDelayMs === 0 || player.getStatus() === 'stopped') {
      stopOutput();
    } else if (!isStopping) {
      isStopping = true;
      commandTimer = setTimeout(stopOutput, options.stopDelayMs);
    }
  }

  function seek(positionSec) {
    if (getState() === 'TRANSITIONING') {
      throw createTransitionFault();
    }
    if (player.getStatus() === 'stopped') {
      throw new UpnpFault(710, 'Seek mode not supported');
    }
    if (positionSec === null || positionSec > current.item.durationSec) {
      throw new UpnpFault(711, 'Illegal seek target');
    }
    player.seek(positionSec);
  }

  /** Returns the state as the renderer reports it, which can lead the audio. */
  function getSnapshot() {
    commitNextIfDue();
    return {
      state: getState(),
      hasError,
      positionSec: endPositionSec ?? player.getPositionSec(),
      media: committed ?? current,
      nextMedia: next,
      durationSec: current?.item?.durationSec ?? endPositionSec ?? 0,
    };
  }

  function reset() {
    current = null;
    committed = null;
    next = null;
    hasError = false;
    stopOutput();
  }

  return { setUri, setNextUri, play, pause, stop, seek, getSnapshot, reset };
}
