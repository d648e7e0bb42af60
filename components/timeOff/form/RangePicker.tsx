import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GradientFill } from '@/components/GradientFill';
import { Touchable } from '@/components/Touchable';
import { addMonths, getFirstDayOf, getLastDayOf, getYear, parseDate } from '@/domain/rules/dates';
import type { DateRange } from '@/domain/rules/timeOff';
import { useRequesterRecords } from '@/hooks/timeOff/useRequesterRecords';
import { useLayout } from '@/hooks/useLayout';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { buildDayMarks, getDayColor } from '../dayMarks';
import { DayShape, DayShapeLegend } from '../DayShape';
import { HolidayList } from '../HolidayList';
import { MonthCalendar } from '../MonthCalendar';
import { PeriodStepper } from '../PeriodStepper';

const DAY_SHAPE_SIZE = 32;

interface RangePickerProps {
  /** Undefined while a typed date is incomplete. */
  range: DateRange | undefined;
  initialDate: string;
  onChange: (range: DateRange) => void;
}

/** A first tap selects one day, and a second tap on a later day extends the range to it. */
export function RangePicker({ range, initialDate, onChange }: RangePickerProps): ReactElement {
  const monthCount = useLayout() === 'phone' ? 1 : 2;
  const daySize = useTextScaledLength(DAY_SHAPE_SIZE);
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const [firstMonth, setFirstMonth] = useState(getFirstDayOf('month', initialDate));
  const months = Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
  const lastDay = getLastDayOf('month', addMonths(firstMonth, monthCount - 1));
  const isVisible = (date: string): boolean => date >= firstMonth && date <= lastDay;
  const { today, requests, holidays } = useRequesterRecords(getYear(firstMonth), getYear(lastDay)).records;
  const marks = buildDayMarks(requests, holidays);

  // A start date that was typed into its field turns the calendar to its month.
  const [previousStartDate, setPreviousStartDate] = useState(initialDate);
  if (range && range.startDate !== previousStartDate) {
    setPreviousStartDate(range.startDate);
    if (!isVisible(range.startDate)) setFirstMonth(getFirstDayOf('month', range.startDate));
  }

  function selectDate(date: string): void {
    const extendsRange = range?.startDate === anchorDate && date > anchorDate;
    setAnchorDate(extendsRange ? null : date);
    onChange({ startDate: extendsRange ? anchorDate : date, endDate: date });
  }

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const mark = marks.get(date);
    const isSelected = range !== undefined && date >= range.startDate && date <= range.endDate;
    const isEndpoint = isSelected && (date === range.startDate || date === range.endDate);
    const selectedColor = isEndpoint ? 'onFill' : 'primary';
    return (
      <Touchable
        aria-label={[parseDate(date).format('dddd D MMMM YYYY'), mark?.label].filter(Boolean).join(', ')}
        selected={isSelected}
        // The date fields serve the keyboard, which would otherwise stop at 60 days before them.
        tabIndex={-1}
        onPress={() => selectDate(date)}
        className="w-full items-center justify-center rounded-chip"
      >
        {isSelected && (
          <View className="absolute inset-x-px inset-y-0 overflow-hidden rounded-chip bg-primary-tint">
            {isEndpoint && <GradientFill />}
          </View>
        )}
        <DayShape mark={mark} size={daySize}>
          <AppText
            variant={isEndpoint || date === today ? 'label' : 'body'}
            color={isSelected && !mark ? selectedColor : getDayColor(date, mark, today)}
            className={date === today ? 'underline' : ''}
          >
            {dayOfMonth}
          </AppText>
        </DayShape>
      </Touchable>
    );
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <PeriodStepper
          title="Dates"
          unit="month"
          onStep={(step) => setFirstMonth(addMonths(firstMonth, step))}
        />
        <AppText variant="caption">Tap a day. For several days, then tap the last one.</AppText>
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-3">
        {months.map((month) => (
          <View key={month} className="shrink grow basis-[280px]">
            <MonthCalendar month={month} titleFormat="MMMM YYYY" renderDay={renderDay} />
          </View>
        ))}
      </View>
      <DayShapeLegend />
      <HolidayList holidays={holidays.filter(({ date }) => isVisible(date))} />
    </Card>
  );
}
