import { fireEvent, screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../../devices/support/createEquipmentPlatform';
import { advanceTime, renderApp, tap } from '../../support/renderApp';

/** Starts a fresh install, opens the tools of `server` and taps `buttonNames`. */
export async function renderServerTools(server, ...buttonNames) {
  const platform = createEquipmentPlatform([server]);
  const app = await renderApp(platform);
  await tap(/^Attic server/, ...buttonNames);
  return { ...app, platform };
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

export const typeTag = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
