import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../DateTimePicker';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { default: SystemPicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const selectedDate = new Date(2027, 0, 12);

function buildProps(): DateTimePickerProps {
  return {
    mode: 'date',
    title: 'Term start',
    initialValue: new Date(2027, 0, 4),
    isDark: false,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

it('on Android does not reopen the dialog when its parent renders', () => {
  render(<AndroidDateTimePicker {...buildProps()} />);

  screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('on Android confirms through the latest callback', () => {
  const latestProps = buildProps();
  render(<AndroidDateTimePicker {...buildProps()} />);
  screen.rerender(<AndroidDateTimePicker {...latestProps} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedDate);

  expect(latestProps.onConfirm).toHaveBeenCalledWith(selectedDate);
});

it.each([
  ['Done', [[selectedDate]]],
  ['Cancel', []],
])('on iOS, after %s, has confirmed %j', (buttonName, expectedCalls) => {
  const props = buildProps();
  render(<IosDateTimePicker {...props} />);
  act(() => SystemPicker.mock.lastCall[0].onValueChange({}, selectedDate));

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(jest.mocked(props.onConfirm).mock.calls).toEqual(expectedCalls);
});
