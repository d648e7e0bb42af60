import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/Fact';
import { InlineMessage } from '@/components/InlineMessage';
import { StatTile } from '@/components/StatTile';
import { BalanceBar } from '@/components/timeOff/BalanceBar';
import type { Approval } from '@/domain/api/approvals';
import { countWeekdays, formatDateRange } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { formatHours } from '@/domain/rules/timeOff';
import { useToday } from '@/hooks/useToday';

// In a narrow pane the dates take a row of their own, and the two figures share the next.
const DATES_TILE_WIDTH = 220;

export function RequestFacts({ approval }: { approval: Approval }): ReactElement {
  const today = useToday();
  const { startDate, endDate, totalHours, balance, comment, decisionReason } = approval;
  const isPending = approval.status === 'pending';
  return (
    <>
      {isPending && approval.startsInPast && (
        <InlineMessage tone="warning" message="This request starts in the past." />
      )}
      {isPending && approval.extendsPastExit && (
        <InlineMessage tone="warning" message="Some of these days fall on or after their exit date." />
      )}
      {decisionReason ? <Fact label="Reason for the decision" value={decisionReason} /> : null}
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          minWidth={DATES_TILE_WIDTH}
          value={formatDateRange(startDate, endDate, today, 'MMM')}
          label={`${approval.typeName} · ${formatCount(countWeekdays(startDate, endDate), 'weekday')}`}
        />
        <StatTile value={formatHours(totalHours)} label={`${formatHours(approval.hoursPerDay)} a day`} />
        {balance && (
          <StatTile
            value={formatHours(balance.available)}
            label={isPending ? 'Available after' : 'Available now'}
          />
        )}
      </View>
      {balance && <BalanceBar balance={balance} requestHours={isPending ? totalHours : undefined} />}
      {comment ? <Fact label="Comment" value={comment} /> : null}
    </>
  );
}
