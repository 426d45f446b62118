import './nativeStubs/documentStubs';
import './nativeStubs/fileSystemStub';
import './nativeStubs/networkStubs';
import './nativeStubs/tcpSocketsStub';
import './nativeStubs/trackPlayerStub';
import './nativeStubs/udpSocketsStub';
import { AppRegistry, Platform } from 'react-native';
import { registerPlaybackService } from '../../src/platform/audio/trackPlayerSetup';
import { createPhonePlatform } from '../../src/platform/createPhonePlatform';
import { createFakePlatform } from '../fakes/fakePlatform';
import { flushPromises } from './nativeStubs/installNativeModule';

const isTestControl = name => name.startsWith('set');

beforeEach(() => {
  global.fetch = jest.fn();
});

afterEach(() => jest.restoreAllMocks());

test('the phone platform has the members of the fake one', () => {
  const expectedNames = Object.keys(createFakePlatform()).filter(
    name => !isTestControl(name),
  );
  expect(Object.keys(createPhonePlatform()).sort()).toEqual(
    expectedNames.sort(),
  );
});

test('the headless task stays pending, so Android keeps timers running', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const onSettled = jest.fn();
  registerPlaybackService();
  const [, createTask] = registerTask.mock.lastCall;
  createTask()().finally(onSettled);
  await flushPromises();
  expect(onSettled).not.toHaveBeenCalled();
});
