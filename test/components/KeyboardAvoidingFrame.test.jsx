import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAvoidingFrame } from '../../src/components/ui/KeyboardAvoidingFrame';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

const getFrame = () => screen.getByTestId('frame');

function emitKeyboardEvent(eventName, screenY) {
  return act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }),
  );
}

const showKeyboard = () => emitKeyboardEvent('keyboardDidShow', 500);
// The payload of ReactRootView.checkForKeyboardEvents.
const hideKeyboard = () =>
  emitKeyboardEvent('keyboardDidHide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<KeyboardAvoidingFrame testID="frame" />);
  await act(async () =>
    fireEvent(getFrame(), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    }),
  );
});

test('leaves no padding after the Android keyboard hides', async () => {
  await showKeyboard();
  await hideKeyboard();
  expect(getFrame()).toHaveStyle({ paddingBottom: 0 });
});

test('pads by the overlap when the keyboard shows again', async () => {
  await showKeyboard();
  await hideKeyboard();
  await showKeyboard();
  expect(getFrame()).toHaveStyle({ paddingBottom: 300 });
});
