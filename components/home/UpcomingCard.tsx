import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { SectionHeader } from '@/components/SectionHeader';
import { HOLIDAY_MARKER, RequestStatusChip } from '@/components/timeOff/RequestStatusChip';
import { holidayRoutes } from '@/domain/api/holidays';
import { formatDateRange, parseDate } from '@/domain/rules/dates';
import { formatHours } from '@/domain/rules/timeOff';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import { useUpcomingRequests } from './useUpcomingRequests';

const MAX_REQUEST_COUNT = 3;
const MAX_HOLIDAY_COUNT = 2;

function NextHolidays(): ReactElement | null {
  const today = useToday();
  const { data } = useRouteQuery(holidayRoutes.listHolidays, {
    query: { from: today, limit: MAX_HOLIDAY_COUNT },
  });
  if (!data?.items.length) return null;
  return (
    <View className="mt-auto gap-3 pt-5">
      <SectionHeader title="Next public holidays" />
      <View>
        {data.items.map(({ id, name, date }) => (
          <Fragment key={id}>
            <Divider />
            <ListRow
              title={name}
              subtitle={`${parseDate(date).format('dddd')} ${formatDateRange(date, date, today)}`}
              leading={<IconTile icon={HOLIDAY_MARKER.icon} tone={HOLIDAY_MARKER.tone} />}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export function UpcomingCard(): ReactElement {
  const today = useToday();
  const { openTab } = useAppNavigation();
  const { query, requests } = useUpcomingRequests();
  const rows = requests.slice(0, MAX_REQUEST_COUNT).map((request) => (
    <Fragment key={request.id}>
      <Divider />
      <ListRow
        title={formatDateRange(request.startDate, request.endDate, today)}
        subtitle={`${request.typeName} · ${formatHours(request.totalHours)}`}
        leading={<IconTile icon="calendar-outline" />}
        trailing={<RequestStatusChip status={request.status} />}
        onPress={() => openTab('TimeOff', { requestId: request.id })}
      />
    </Fragment>
  ));
  return (
    <SectionCard title="Coming up" onViewAll={() => openTab('TimeOff', {})} className="grow">
      <QueryContent query={query}>
        {() => (rows.length > 0 ? rows : <AppText color="muted">You have no time off planned.</AppText>)}
      </QueryContent>
      <NextHolidays />
    </SectionCard>
  );
}
