import { useState, type ReactElement } from 'react';
import { YearFilter } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import type { ListRowProps } from '@/components/list/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { holidayRoutes, type Holiday } from '@/domain/api/holidays';
import { formatLongDate, getYear } from '@/domain/rules/dates';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import { HolidayEditor } from './HolidayEditor';

function describeHoliday({ name, date, location }: Holiday): ListRowProps {
  return {
    title: name,
    subtitle: formatLongDate(date),
    leading: <IconTile icon="flag-outline" tone="warning" />,
    trailing: <StatusChip label={location ?? 'Everyone'} tone={location ? 'neutral' : 'info'} />,
  };
}

export function HolidaysSection(): ReactElement {
  const currentYear = getYear(useToday());
  const [q, setSearchText] = useState('');
  const [year, setYear] = useState<number | undefined>(currentYear);
  const dateRange = year ? { from: `${year}-01-01`, to: `${year}-12-31` } : {};
  const holidays = usePagedRouteQuery(
    holidayRoutes.listHolidays,
    { query: { q, allLocations: true, ...dateRange } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(holidayRoutes.getHoliday);
  const emptyState = (
    <EmptyState
      icon="flag-outline"
      tone="warning"
      title={year ? `No holidays in ${year}` : 'No holidays yet'}
      message="Add them, and they show on every calendar."
    />
  );
  return (
    <RecordBrowser
      searchLabel="Search by name or location"
      onSearch={setSearchText}
      filters={<YearFilter value={year} onChange={setYear} />}
      selection={selection}
      Editor={HolidayEditor}
    >
      <RecordList query={holidays} isFiltered={Boolean(q)} describeRow={describeHoliday} empty={emptyState} />
    </RecordBrowser>
  );
}
