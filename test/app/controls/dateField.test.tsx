import { runInThisContext } from 'node:vm';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import moment from 'moment';
import { Platform } from 'react-native';
import { DateField } from '@/components/input/DateField';

// Jest's `process.env` is a copy, and only the real one changes the time zone of Date.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

jest.useFakeTimers({ advanceTimers: true });

afterEach(() => {
  realEnvironment.TZ = originalTimeZone;
});

function openPicker(value: string | null) {
  const onChange = jest.fn();
  render(<DateField label="Start date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start date' }));
  const pickerProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  return { onChange, pickerProps };
}

function pickInstant(timestamp: string) {
  const { onChange, pickerProps } = openPicker(null);
  act(() => pickerProps.onValueChange({}, new Date(timestamp)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onChange;
}

test.each([
  ['America/Los_Angeles', '2027-06-07T00:00:00-07:00'],
  ['America/Los_Angeles', '2027-06-07T23:30:00-07:00'],
  ['Pacific/Auckland', '2027-06-07T00:00:00+12:00'],
])('reports the day picked in %s at %s', (timeZone, timestamp) => {
  realEnvironment.TZ = timeZone;

  expect(pickInstant(timestamp)).toHaveBeenCalledWith('2027-06-07');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('opens on the current value in %s', (timeZone) => {
  realEnvironment.TZ = timeZone;

  const { pickerProps } = openPicker('2027-06-07');

  expect(pickerProps.value.toLocaleDateString('en-US', { timeZone })).toBe('6/7/2027');
});

describe('on a device set to Arabic', () => {
  let localeFormatSpy: jest.SpyInstance;

  beforeEach(() => {
    jest.requireActual('moment/locale/ar');
    moment.locale('ar');
    localeFormatSpy = jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(function (
      this: Date,
    ) {
      return new Intl.DateTimeFormat('ar-EG').format(this);
    });
  });

  afterEach(() => {
    moment.locale('en');
    localeFormatSpy.mockRestore();
  });

  test('reports the day in ASCII digits', () => {
    expect(pickInstant('2027-06-07T12:00:00')).toHaveBeenCalledWith('2027-06-07');
  });
});
