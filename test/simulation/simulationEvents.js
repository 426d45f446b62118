import { getCurrentEntry } from '../../src/playback/queue/queueModel';
import { skipToNext, togglePlayPause } from '../../src/playback/playbackThunks';
import {
  moveQueueEntry,
  playTracksNext,
  removeQueueEntry,
} from '../../src/playback/queueThunks';
import { advanceSeconds, restartApp } from '../playback/support/playbackSetup';

const FAULTY_ACTION_NAMES = [
  'SetAVTransportURI',
  'SetNextAVTransportURI',
  'Play',
  'GetTransportInfo',
  'GetPositionInfo',
  'Insert',
  'DeleteId',
  'SeekId',
  'IdArray',
];

/** Edits only upcoming entries, so the final queue is the expected play order. */
function editQueue(simulation) {
  const { random } = simulation;
  const { entries, currentIndex } = simulation.getQueue();
  const pickIndex = () => currentIndex + random.getInteger(1, 3);
  const createAction = random.pick([
    () => playTracksNext({ tracks: simulation.takeTracks() }),
    () => removeQueueEntry(entries[pickIndex()].id),
    () =>
      moveQueueEntry({
        entryId: entries[pickIndex()].id,
        toIndex: pickIndex(),
      }),
  ]);
  simulation.dispatchEdit(createAction());
}

function abandonCurrentEntry(simulation) {
  simulation.abandonedEntryIds.add(getCurrentEntry(simulation.getQueue()).id);
}

/** Each event runs while the music plays, and leaves the device healthy. */
export const SIMULATION_EVENTS = {
  edit: editQueue,

  async editAtTrackChange(simulation) {
    const { renderer, random } = simulation;
    const { durationSec } = simulation.getAudibleTrack();
    const remainingSec = durationSec - renderer.getState().positionSec;
    if (remainingSec < 60) {
      await advanceSeconds(
        Math.max(0, remainingSec + random.getInteger(-150, 150) / 1000),
      );
    }
    editQueue(simulation);
  },

  skip(simulation) {
    abandonCurrentEntry(simulation);
    simulation.app.store.dispatch(skipToNext());
  },

  async pause({ app, random }) {
    await app.run(togglePlayPause());
    await advanceSeconds(random.getInteger(1, 60));
    await app.run(togglePlayPause());
  },

  async delay({ renderer, random, playFor }) {
    renderer.setOptions({ responseDelayMs: random.getInteger(50, 400) });
    await playFor(random.getInteger(2000, 20000));
    renderer.setOptions({ responseDelayMs: 0 });
  },

  async fault({ renderer, random, playFor }) {
    const actionName = random.pick(FAULTY_ACTION_NAMES);
    renderer.overrideAction(actionName, { faultCode: 501, count: 1 });
    await playFor(random.getInteger(5000, 30000));
    renderer.overrideAction(actionName, null);
  },

  async outage({ renderer, random }) {
    renderer.setBehavior(random.pick(['offline', 'hang', 'fault']));
    await advanceSeconds(random.getInteger(1, 50));
    renderer.setBehavior('normal');
  },

  async deviceRestart(simulation) {
    abandonCurrentEntry(simulation);
    simulation.renderer.restart();
    simulation.renderer.setBehavior('offline');
    await advanceSeconds(simulation.random.getInteger(6, 40));
    simulation.renderer.setBehavior('normal');
  },

  async suspension({ app, random, blockRequests }) {
    const unblockRequests = blockRequests();
    app.platform.setAppState('background');
    await advanceSeconds(random.getInteger(1, 90));
    app.platform.setAppState('active');
    unblockRequests();
  },

  async appRestart(simulation) {
    const closedSec = simulation.random.getInteger(1, 90);
    simulation.app = await restartApp(simulation.app, closedSec);
  },
};
