import { screen } from '@testing-library/react-native';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { advanceTime, renderApp, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

test('acceptance 1: the first scan lists a renderer, and Home shows its sources', async () => {
  const renderer = createFakeRenderer({ name: 'Study', searchDelayMs: 900 });
  await renderApp(createEquipmentPlatform([renderer]));
  await advanceTime(9000);
  expect(screen.getByRole('button', { name: /^Study/ })).toBeOnTheScreen();

  await tap(/^Study/);

  expect(screen.getByRole('button', { name: 'Network server' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'This phone' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'USB' })).toBeNull();
});

test('acceptance 2: an empty network shows No equipment found and Retry after 10 s', async () => {
  await renderApp(createEquipmentPlatform([]));
  await advanceTime(9750);
  expect(screen.queryByText('No equipment found')).toBeNull();

  await advanceTime(250);

  expect(screen.getByText('No equipment found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
