import moment from 'moment';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { formatCount } from '@/domain/rules/text';
import { useInboxSummary } from '@/hooks/inbox/items';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClockValue } from '@/hooks/useToday';
import { HighlightCard } from './HighlightCard';
import { HighlightPlaceholder } from './HighlightPlaceholder';

const TITLE = 'Pending approvals';

function describeWait(oldestCreatedAt: string | null | undefined, now: Date): string {
  if (!oldestCreatedAt) return 'Nobody is waiting for you';
  const waitDuration = moment.duration(moment(now).diff(oldestCreatedAt));
  if (waitDuration.asHours() < 1) return 'Sent within the last hour';
  const waitText =
    waitDuration.asDays() < 1
      ? formatCount(waitDuration.hours(), 'hour')
      : formatCount(Math.floor(waitDuration.asDays()), 'day');
  return `The oldest has waited ${waitText}`;
}

export function PendingApprovalsCard(): ReactElement {
  const { openTab } = useAppNavigation();
  const query = useInboxSummary();
  const approvals = query.data?.pendingApprovals;
  const caption = useClockValue((now) => describeWait(approvals?.oldestCreatedAt, now));
  if (!approvals) return <HighlightPlaceholder title={TITLE} query={query} />;
  return (
    <HighlightCard
      title={TITLE}
      figure={approvals.count}
      caption={caption}
      actionLabel={approvals.count > 0 ? 'Review' : 'Open'}
      onPress={() => openTab('Inbox', { segment: 'approval' })}
    >
      {approvals.requesters.map((requester) => (
        <Avatar key={requester.id} person={requester} size={36} />
      ))}
    </HighlightCard>
  );
}
