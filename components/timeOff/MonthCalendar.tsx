import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { AppText } from '@/components/AppText';
import { parseDate } from '@/domain/rules/dates';
import { useDeferredLibraries } from '@/hooks/useDeferredLibraries';

const MONDAY = 1;
const DAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const NO_PADDING = { paddingLeft: 0, paddingRight: 0 };

interface MonthCalendarProps {
  /** The first day of the month. */
  month: string;
  titleFormat: 'MMMM' | 'MMMM YYYY';
  renderDay: (date: string, dayOfMonth: number) => ReactNode;
}

// The library takes component types, and passes them none of our props.
const MonthContext = createContext<MonthCalendarProps>({
  month: '',
  titleFormat: 'MMMM',
  renderDay: () => null,
});

function MonthHeader(): ReactElement {
  const { month, titleFormat } = useContext(MonthContext);
  return (
    <View className="gap-1 pb-1">
      <AppText variant="label" className="text-center">
        {parseDate(month).format(titleFormat)}
      </AppText>
      <View aria-hidden className="flex-row">
        {DAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="caption" color="placeholder" className="flex-1 text-center">
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function MonthDay({ date }: { date?: DateData }): ReactNode {
  const { renderDay } = useContext(MonthContext);
  return date && renderDay(date.dateString, date.day);
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { Calendar } = useDeferredLibraries();
  return (
    <MonthContext value={props}>
      <Calendar
        key={props.month}
        current={props.month}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={MonthDay}
        theme={THEME}
        style={NO_PADDING}
      />
    </MonthContext>
  );
}
