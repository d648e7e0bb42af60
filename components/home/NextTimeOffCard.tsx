import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { parseDate } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { formatRequestSummary } from '@/domain/rules/timeOff';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { HighlightCard } from './HighlightCard';
import { HighlightPlaceholder } from './HighlightPlaceholder';
import { useUpcomingRequests } from './useUpcomingRequests';

const TITLE = 'Your next time off';

function formatCountdown(startDate: string, today: string): string {
  const dayCount = parseDate(startDate).diff(parseDate(today), 'days');
  if (dayCount <= 0) return 'Now';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function NextTimeOffCard(): ReactElement {
  const today = useToday();
  const { openTab } = useAppNavigation();
  const { query, requests } = useUpcomingRequests();
  if (!query.data) return <HighlightPlaceholder title={TITLE} query={query} />;

  const nextRequest = requests.find(({ status }) => status === 'approved');
  const pendingCount = requests.filter(({ status }) => status === 'pending').length;
  return (
    <HighlightCard
      title={TITLE}
      figure={nextRequest ? formatCountdown(nextRequest.startDate, today) : 'None yet'}
      caption={nextRequest ? formatRequestSummary(nextRequest, today) : 'Approved days off count down here'}
      actionLabel="Open"
      onPress={() => openTab('TimeOff', { requestId: nextRequest?.id })}
    >
      {pendingCount > 0 && (
        <AppText variant="label" color="onFill">
          {formatCount(pendingCount, 'request')} pending
        </AppText>
      )}
    </HighlightCard>
  );
}
