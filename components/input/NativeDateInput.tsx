import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialog/Dialog';
import { formatLongDate, parseDate } from '@/domain/rules/dates';
import { useActiveColorScheme, usePalette } from '@/hooks/usePalette';
import type { DateInputProps } from '@/types/dateInput';
import { FieldButton } from './FieldButton';

// Midnight does not exist on a daylight saving change in some zones.
const NOON_HOUR = 12;

function convertToLocalInstant(date: string): Date {
  const parsedDate = parseDate(date);
  return new Date(parsedDate.year(), parsedDate.month(), parsedDate.date(), NOON_HOUR);
}

// The picker works in the device's zone. `toISOString` would shift the day, and locale formats the digits.
function convertToCalendarDate(instant: Date): string {
  const parts = [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Opens the system's date dialog on Android, and the system's calendar in a Dialog on iOS. */
export function NativeDateInput({
  label,
  error,
  disabled,
  value,
  onChange,
  onBlur,
  minDate,
  maxDate,
  ref,
}: DateInputProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [calendarInstant, setCalendarInstant] = useState(() => new Date());
  const bounds = {
    minimumDate: minDate ? convertToLocalInstant(minDate) : undefined,
    maximumDate: maxDate ? convertToLocalInstant(maxDate) : undefined,
  };

  function commitInstant(instant: Date): void {
    setIsCalendarOpen(false);
    onChange(convertToCalendarDate(instant));
    onBlur?.();
  }

  function getInitialDate(): string {
    const date = value || convertToCalendarDate(new Date());
    if (minDate && date < minDate) return minDate;
    return maxDate && date > maxDate ? maxDate : date;
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialInstant = convertToLocalInstant(getInitialDate());
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: initialInstant,
        ...bounds,
        onValueChange: (_event, instant) => commitInstant(instant),
      });
    } else {
      setCalendarInstant(initialInstant);
      setIsCalendarOpen(true);
    }
  }

  return (
    <>
      <FieldButton
        ref={ref}
        aria-label={label}
        text={value ? formatLongDate(value) : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        error={error}
        disabled={disabled}
        onPress={openPicker}
      />
      {/* iOS reports no tap on the preselected day and does report a change of month, so Done commits. */}
      <Dialog
        visible={isCalendarOpen}
        title={label}
        size="small"
        onClose={() => setIsCalendarOpen(false)}
        footer={<Button label="Done" onPress={() => commitInstant(calendarInstant)} />}
      >
        <View className="items-center">
          <DateTimePicker
            mode="date"
            display="inline"
            value={calendarInstant}
            {...bounds}
            accentColor={palette.primary}
            themeVariant={colorScheme}
            onValueChange={(_event, instant) => setCalendarInstant(instant)}
          />
        </View>
      </Dialog>
    </>
  );
}
