import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/renderApp';

const HANDLE_ID_PREFIX = /^drag-/;

/** Returns the titles in a reorderable list, from the top. */
export function listRowTitles() {
  return screen
    .queryAllByTestId(HANDLE_ID_PREFIX, { includeHiddenElements: true })
    .map(handle => handle.props.testID.replace(HANDLE_ID_PREFIX, ''));
}

/** Performs a screen-reader action on the row of `title`. */
export async function performRowAction(title, actionName) {
  const row = screen.getByRole('button', { name: new RegExp(`^${title},`) });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}
