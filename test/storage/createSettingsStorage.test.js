import { createSettingsStorage } from '../../src/storage/createSettingsStorage';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';

const SETTING = {
  key: 'names',
  version: 1,
  defaultValue: [],
  isValid: Array.isArray,
};

function createStorage(storedText) {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.set(SETTING.key, storedText);
  return { keyValueStore, storage: createSettingsStorage(keyValueStore) };
}

test('reads back a written value', () => {
  const storage = createSettingsStorage(createFakeKeyValueStore());
  storage.write(SETTING, ['Kitchen']);
  expect(storage.read(SETTING)).toEqual(['Kitchen']);
});

test.each([
  ['truncated JSON', '{"version":1,"value":["Kit'],
  ['null', 'null'],
  ['a value of another type', '{"version":1,"value":7}'],
  ['a newer version', '{"version":2,"value":["Kitchen"]}'],
])('returns the default for %s', (description, storedText) => {
  expect(createStorage(storedText).storage.read(SETTING)).toEqual([]);
});

test('keeps an unreadable record after the next write', () => {
  const storedText = '{"version":2,"value":["Kitchen"]}';
  const { keyValueStore, storage } = createStorage(storedText);
  storage.write(SETTING, storage.read(SETTING));
  expect(keyValueStore.getString('names.unreadable')).toBe(storedText);
});
