import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/renderApp';

/** Moves the slider `name` by `stepCount` steps, as a screen reader does. */
export async function adjustSlider(name, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(250);
  }
}
