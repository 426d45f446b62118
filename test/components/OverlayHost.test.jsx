import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Overlay, OverlayHost } from '../../src/components/sheets/OverlayHost';

function renderOpenOverlay() {
  render(
    <OverlayHost renderAbove={() => null}>
      <Overlay isOpen />
    </OverlayHost>,
  );
}

test('opening an overlay dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderOpenOverlay();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the view that is hidden beneath an overlay is never flattened', () => {
  renderOpenOverlay();
  const hiddenView = screen.UNSAFE_getByProps({ 'aria-hidden': true });
  expect(hiddenView.props.collapsable).toBe(false);
});
