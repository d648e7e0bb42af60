import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from './renderApp';

/** Picks `date` through the platform's own picker. */
export async function pickDate(fieldLabel: string, date: string) {
  await pressControl(fieldLabel);
  const pickerProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => pickerProps.onValueChange({}, new Date(`${date}T12:00:00`)));
  if (Platform.OS === 'android') return;
  await pressControl('Done');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(DateTimePicker).length).toBe(0));
}
