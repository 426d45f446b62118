import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error('render failure');
  });
  const Content = () => <Text>{getContent()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return getContent;
}

afterEach(() => jest.restoreAllMocks());

test('a render error shows an explanation', () => {
  renderFailingContent();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Back to Home mounts the content again', () => {
  renderFailingContent().mockImplementation(() => 'Home');
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
