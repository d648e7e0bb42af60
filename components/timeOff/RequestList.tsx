import orderBy from 'lodash/orderBy';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { formatDateRange } from '@/domain/rules/dates';
import { formatHours } from '@/domain/rules/timeOff';
import type { RequestsQuery } from '@/hooks/timeOff/queries';
import { useToday } from '@/hooks/useToday';
import { RequestStatusChip, STATUS_MARKERS } from './RequestStatusChip';

interface RequestListProps {
  query: RequestsQuery;
  year: number;
  emptyMessage?: string;
  onOpenRequest?: (requestId: string) => void;
}

/** Who holds or decided the request, with the reason that they gave. */
export function describeRequestProgress(request: TimeOffRequest): string | undefined {
  const { status, assigneeName, approverName, decisionReason } = request;
  if (status === 'pending') return `Waiting for ${assigneeName ?? 'an administrator'}`;
  if (status === 'cancelled') return undefined;
  const decision = `${STATUS_MARKERS[status].label} by ${approverName ?? 'an administrator'}`;
  return decisionReason ? `${decision}: ${decisionReason}` : decision;
}

function formatSubtitle(request: TimeOffRequest): string {
  const summary = `${request.typeName} · ${formatHours(request.totalHours)}`;
  return [summary, describeRequestProgress(request)].filter(Boolean).join('\n');
}

/** The requests of one year, latest dates first. */
export function RequestList({ query, year, emptyMessage, onOpenRequest }: RequestListProps): ReactElement {
  const today = useToday();
  return (
    <QueryContent query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="sunny-outline" title={`No requests in ${year}`} message={emptyMessage} />
        ) : (
          <View>
            {orderBy(items, 'startDate', 'desc').map((request, index) => (
              <Fragment key={request.id}>
                {index > 0 && <Divider />}
                <ListRow
                  title={formatDateRange(request.startDate, request.endDate, today)}
                  subtitle={formatSubtitle(request)}
                  trailing={<RequestStatusChip status={request.status} />}
                  chevron={Boolean(onOpenRequest)}
                  onPress={onOpenRequest && (() => onOpenRequest(request.id))}
                />
              </Fragment>
            ))}
          </View>
        )
      }
    </QueryContent>
  );
}
