import {
  selectIsQueueSuspended,
  selectQueue,
} from '../../src/playback/playbackSelectors';
import { togglePlayPause } from '../../src/playback/playbackThunks';
import { addTracksToQueue } from '../../src/playback/queueThunks';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { setUpPlayback } from '../playback/support/playbackSetup';

const LIBRARY_SIZE = 300;
const MIN_UPCOMING_COUNT = 12;
const STEP_MS = 500;
const MAX_UNEXPLAINED_SILENCE_MS = 45000;
// Time for an edit to reach the device before the next disturbance.
const MIN_EVENT_INTERVAL_MS = 3000;
const MAX_EVENT_INTERVAL_MS = 25000;
const MODULUS = 2147483647;

function createRandom(seed) {
  let state = seed * 7919 + 1;
  const getInteger = (minimum, maximum) => {
    state = (state * 48271) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  };
  return { getInteger, pick: items => items[getInteger(0, items.length - 1)] };
}

function createLibrary(random) {
  const titles = Array.from(
    { length: LIBRARY_SIZE },
    (_, index) => `T${index}`,
  );
  return createAlbumTracks(titles).map((track, index) => {
    const ordinarySec =
      index % 5 === 3 ? 2 : random.getInteger(5000, 40000) / 1000;
    return { ...track, durationSec: index === 12 ? 80 * 60 : ordinarySec };
  });
}

/** Lets a test hold the app's requests back, as a suspended process does. */
function addRequestBlocking(platform) {
  const { request } = platform.http;
  let whenUnblocked = null;
  platform.http.request = async options => {
    await whenUnblocked;
    return request(options);
  };
  return function blockRequests() {
    let unblockRequests;
    whenUnblocked = new Promise(resolve => {
      unblockRequests = resolve;
    });
    return unblockRequests;
  };
}

/** An app, a device, and a listener who presses Play when the app says so. */
export async function createSimulation(renderer, seed) {
  const random = createRandom(seed);
  const setup = await setUpPlayback({
    renderer,
    serverTracks: createLibrary(random),
    latencyMs: random.getInteger(2, 30),
  });
  let trackCount = 0;
  let answeredMessageId = null;

  const simulation = {
    ...setup,
    random,
    blockRequests: addRequestBlocking(setup.app.platform),
    /** `{name, startMs, endMs}` of each event, for the checks and their reports. */
    events: [],
    /** Entries that the listener or a device restart cut short. */
    abandonedEntryIds: new Set(),
    /** What the listener's edits alone leave in the queue. */
    expectedEntryIds: new Set(),
    stalls: [],
    getQueue: () => simulation.app.select(selectQueue),
    getAudibleTrack: () =>
      renderer.history.findLast(({ endedAtMs }) => endedAtMs === null),
    takeTracks,
    dispatchEdit,
    playFor,
    playUntilNextEvent,
  };

  /** Returns the next track of the library; one time in eight, twice. */
  function takeTracks() {
    const track = setup.tracks[trackCount++ % LIBRARY_SIZE];
    return random.getInteger(1, 8) === 1 ? [track, track] : [track];
  }

  /** Dispatches a queue edit and records the entries that it adds or removes. */
  function dispatchEdit(action) {
    const getEntryIds = () =>
      new Set(simulation.getQueue().entries.map(({ id }) => id));
    const previousIds = getEntryIds();
    simulation.app.store.dispatch(action);
    const entryIds = getEntryIds();
    for (const id of new Set([...previousIds, ...entryIds])) {
      if (!previousIds.has(id)) {
        simulation.expectedEntryIds.add(id);
      } else if (!entryIds.has(id)) {
        simulation.expectedEntryIds.delete(id);
      }
    }
  }

  function fillQueue() {
    const { entries, currentIndex } = simulation.getQueue();
    if (entries.length - currentIndex <= MIN_UPCOMING_COUNT) {
      const tracks = Array.from(
        { length: MIN_UPCOMING_COUNT },
        takeTracks,
      ).flat();
      dispatchEdit(addTracksToQueue({ tracks }));
    }
  }

  function answerPlayPrompt() {
    const { app } = simulation;
    const prompt = app.messages.findLast(({ action }) =>
      ['Play', 'Retry'].includes(action?.label),
    );
    if (prompt && prompt.id !== answeredMessageId) {
      answeredMessageId = prompt.id;
      simulation.events.push({
        name: `prompt: ${prompt.text}`,
        startMs: Date.now(),
      });
      app.store.dispatch(prompt.action.reduxAction);
    }
  }

  /** Lets `durationMs` pass, and then time enough for the music to be playing. */
  async function playFor(durationMs) {
    const endMs = Date.now() + durationMs;
    let audibleAtMs = Date.now();
    const isPlaying = () =>
      simulation.getAudibleTrack()?.title ===
        simulation.app.getCurrentTitle() &&
      simulation.app.getStatus() === 'playing' &&
      !simulation.app.select(selectIsQueueSuspended);
    while (Date.now() < endMs || !isPlaying()) {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      answerPlayPrompt();
      fillQueue();
      if (isPlaying()) {
        audibleAtMs = Date.now();
      } else if (Date.now() - audibleAtMs > MAX_UNEXPLAINED_SILENCE_MS) {
        simulation.stalls.push(audibleAtMs);
        return;
      }
    }
  }

  /** Events thin out during the long track and gather again toward its end. */
  function playUntilNextEvent() {
    const durationSec = simulation.getAudibleTrack()?.durationSec ?? 0;
    const remainingMs = Math.round(
      (durationSec - renderer.getState().positionSec) * 1000,
    );
    const maxIntervalMs = Math.max(MAX_EVENT_INTERVAL_MS, remainingMs);
    return playFor(random.getInteger(MIN_EVENT_INTERVAL_MS, maxIntervalMs));
  }

  fillQueue();
  setup.app.store.dispatch(togglePlayPause());
  await playFor(0);
  return simulation;
}
