import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimeDialog } from '../../src/platform/native/DateTimeDialog';
import { DateTimeWheels } from '../../src/platform/native/DateTimeWheels';
import type { DateTimePickerProps } from '../../src/platform/native-views';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 60 } };

const props: DateTimePickerProps = {
  mode: 'time',
  value: '2027-01-08T06:00:00.000Z',
  maximum: '2027-01-08T12:00:00.000Z',
  language: 'sk',
  colorScheme: 'light',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

test('the wheels report a change as an instant', async () => {
  await render(<DateTimeWheels {...props} />);

  jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date('2027-01-08T08:30+01:00'));

  expect(props.onChange).toHaveBeenCalledWith('2027-01-08T07:30:00.000Z');
});

test('the dialog opens once in Bratislava time although its callbacks change', async () => {
  await render(<DateTimeDialog {...props} />);

  await screen.rerender(<DateTimeDialog {...props} onChange={jest.fn()} />);

  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ timeZoneName: 'Europe/Bratislava', is24Hour: true }],
  ]);
});

test.each([
  { name: 'a time before maximum', selected: '2027-01-08T07:30:00.000Z', expected: '2027-01-08T07:30:00.000Z' },
  { name: 'maximum for a later time', selected: '2027-01-08T15:00:00.000Z', expected: '2027-01-08T12:00:00.000Z' },
])('the dialog reports $name', async ({ selected, expected }) => {
  await render(<DateTimeDialog {...props} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(selected));

  expect(props.onChange).toHaveBeenCalledWith(expected);
});

test('the dialog closes on unmount', async () => {
  await render(<DateTimeDialog {...props} />);

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
