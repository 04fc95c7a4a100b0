import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../ports/native-controls';
import { DialogDateTimePicker, InlineDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function buildProps(pickedValues: number[] = []): DateTimePickerProps {
  return {
    mode: 'time',
    wallClockMs: 36_000_000,
    languageTag: 'de',
    uses24HourClock: true,
    colorScheme: 'dark',
    confirmLabel: 'OK',
    cancelLabel: 'Abbrechen',
    onChange: (wallClockMs) => pickedValues.push(wallClockMs),
    onCancel: () => {},
  };
}

beforeEach(() => jest.clearAllMocks());

test('the dialog opens in UTC once, however often its parent renders', async () => {
  await render(<DialogDateTimePicker {...buildProps()} />);
  await screen.rerender(<DialogDateTimePicker {...buildProps()} />);
  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ timeZoneName: 'UTC', value: new Date(36_000_000), is24Hour: true }],
  ]);
});

test('the dialog reports its value to the latest callback', async () => {
  const pickedValues: number[] = [];
  await render(<DialogDateTimePicker {...buildProps()} />);
  await screen.rerender(<DialogDateTimePicker {...buildProps(pickedValues)} />);
  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(EVENT, new Date(60_000));
  expect(pickedValues).toEqual([60_000]);
});

test('a dialog that fails to open counts as cancelled', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isCancelled = false;
  await render(<DialogDateTimePicker {...buildProps()} onCancel={() => (isCancelled = true)} />);
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onError?.(new Error('E_NO_ACTIVITY'));
  consoleError.mockRestore();
  expect(isCancelled).toBe(true);
});

test('the inline picker reports a wall-clock value', async () => {
  const pickedValues: number[] = [];
  await render(<InlineDateTimePicker {...buildProps(pickedValues)} />);
  expect(screen.root?.props.timeZoneName).toBe('UTC');
  if (screen.root) await fireEvent(screen.root, 'valueChange', EVENT, new Date(60_000));
  expect(pickedValues).toEqual([60_000]);
});
