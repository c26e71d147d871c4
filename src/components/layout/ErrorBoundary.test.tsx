import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingScreen() {
  const crashReporter = { recordError: jest.fn() };
  const readTitle = jest.fn((): string => {
    throw new Error('title is undefined');
  });
  const Title = () => <Text>{readTitle()}</Text>;
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <Title />
    </ErrorBoundary>,
  );
  return { crashReporter, readTitle };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('reports a rendering error', () => {
  const { crashReporter } = renderFailingScreen();

  expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(Error), 'render');
});

it('renders the app again on Retry', () => {
  const { readTitle } = renderFailingScreen();
  readTitle.mockReturnValue('Home');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
