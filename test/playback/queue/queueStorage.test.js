import { createTrack } from '../../../src/lib/mediaObjects';
import {
  EMPTY_QUEUE,
  moveEntry,
  replaceTracks,
} from '../../../src/playback/queue/queueModel';
import { createQueueStorage } from '../../../src/playback/queue/queueStorage';
import { createSettingsStorage } from '../../../src/storage/createSettingsStorage';
import { createFakeKeyValueStore } from '../../fakes/fakeKeyValueStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createQueue(count, previousQueue = EMPTY_QUEUE) {
  const tracks = Array.from({ length: count }, (_, index) =>
    createTrack({
      sourceType: 'phone',
      objectId: `${index}`,
      title: `T${index}`,
    }),
  );
  return replaceTracks(previousQueue, {
    tracks,
    startIndex: 0,
    browsedAtMs: null,
  });
}

function setUpStorage(savedQueue) {
  const keyValueStore = createFakeKeyValueStore();
  const openStorage = () =>
    createQueueStorage(createSettingsStorage(keyValueStore));
  const storage = openStorage();
  storage.saveEntries(savedQueue);
  storage.flush();
  const writeSpy = jest.spyOn(keyValueStore, 'set');
  return {
    storage,
    keyValueStore,
    readEntries: () => openStorage().read().queue.entries,
    listWrittenKeys: () => writeSpy.mock.calls.map(([key]) => key),
  };
}

test('reads back the entries that were saved', () => {
  const queue = createQueue(450);

  expect(setUpStorage(queue).readEntries()).toEqual(queue.entries);
});

test('writes nothing during the gesture that changes the queue', () => {
  const { storage, listWrittenKeys } = setUpStorage(EMPTY_QUEUE);

  storage.saveEntries(createQueue(1000));

  expect(listWrittenKeys()).toEqual([]);
});

test('a move rewrites only the order', () => {
  const queue = createQueue(1000);
  const { storage, listWrittenKeys } = setUpStorage(queue);

  storage.saveEntries(
    moveEntry(queue, { entryId: queue.entries[900].id, toIndex: 1 }),
  );
  jest.runAllTimers();

  expect(listWrittenKeys()).toEqual(['queue.order']);
});

test('an interrupted save keeps the previous queue whole', () => {
  const queue = createQueue(50);
  const { storage, readEntries, listWrittenKeys } = setUpStorage(queue);

  storage.saveEntries(createQueue(1000, queue));
  jest.advanceTimersToNextTimer();

  expect(listWrittenKeys()).toContain('queue.tracks.0');
  expect(readEntries()).toEqual(queue.entries);
});

test('deletes the chunks of a replaced queue', () => {
  const queue = createQueue(1000);
  const { storage, keyValueStore } = setUpStorage(queue);

  storage.saveEntries(createQueue(1, queue));
  jest.runAllTimers();

  expect(keyValueStore.getString('queue.tracks.1')).toBeUndefined();
});

test('a corrupt chunk costs only its own entries', () => {
  const { keyValueStore, readEntries } = setUpStorage(createQueue(500));

  keyValueStore.set('queue.tracks.1', '{');

  expect(readEntries()).toHaveLength(300);
});
