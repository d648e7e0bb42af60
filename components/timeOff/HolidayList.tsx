import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusChip } from '@/components/StatusChip';
import type { Holiday } from '@/domain/api/holidays';
import { parseDate } from '@/domain/rules/dates';
import { HOLIDAY_MARKER } from './RequestStatusChip';

function formatHoliday({ date, name, location }: Holiday): string {
  return [parseDate(date).format('D MMM'), name, location].filter(Boolean).join(' · ');
}

/** Names the holidays that a calendar marks. Nothing renders without any. */
export function HolidayList({ holidays }: { holidays: Holiday[] }): ReactElement | null {
  if (holidays.length === 0) return null;
  return (
    <View role="group" aria-label="Public holidays" className="flex-row flex-wrap gap-2 py-2">
      {holidays.map((holiday) => (
        <StatusChip key={holiday.id} {...HOLIDAY_MARKER} label={formatHoliday(holiday)} />
      ))}
    </View>
  );
}
