import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { StatusChip } from '@/components/StatusChip';
import type { PendingApproval } from '@/domain/api/approvals';
import { formatDateRange } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { formatHours } from '@/domain/rules/timeOff';
import { useToday } from '@/hooks/useToday';
import { ItemAge } from './ItemAge';

/** The requester, dates, hours and balance of a pending request, with its flags. */
export function ApprovalSummary({ approval }: { approval: PendingApproval }): ReactElement {
  const { requester, balance, startsInPast, extendsPastExit } = approval;
  const facts = [
    formatDateRange(approval.startDate, approval.endDate, useToday()),
    formatHours(approval.totalHours),
    balance && `leaves\u00a0${formatHours(balance.available)}`,
  ];
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={requester} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="rowTitle" className="shrink grow basis-[6rem]">
            {formatFullName(requester)}
          </AppText>
          <ItemAge createdAt={approval.createdAt} unread={!approval.read} />
        </View>
        <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
        {(startsInPast || extendsPastExit) && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {startsInPast && <StatusChip tone="warning" icon="warning-outline" label="Starts in the past" />}
            {extendsPastExit && (
              <StatusChip tone="warning" icon="warning-outline" label="Past their exit date" />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
