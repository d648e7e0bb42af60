import type { UseQueryResult } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { BranchMatches } from '@/domain/api/lenses';
import { formatCount } from '@/domain/rules/text';
import { setSwirlHighlight } from '@/store/swirlHighlight';
import { formatNumber } from '@/utils/formatNumbers';
import { describeQueryStatus } from './describeQueryStatus';

/** Accounts for every worker of the list who is not in a highlighted branch on screen. */
function describeMatches({ total, leaverCount, teamCount, isCenterMatch, nodes }: BranchMatches): string {
  const otherPageCount = teamCount - sumBy(nodes, 'count');
  const outsideTeamCount = total - leaverCount - teamCount - Number(isCenterMatch);
  return [
    formatCount(total, 'worker'),
    isCenterMatch && '1 in the center',
    otherPageCount > 0 && `${formatNumber(otherPageCount)} on other pages`,
    outsideTeamCount > 0 && `${formatNumber(outsideTeamCount)} outside this team`,
    leaverCount > 0 && `${formatNumber(leaverCount)} no longer employed`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface HighlightSummaryProps {
  label: string;
  query: UseQueryResult<BranchMatches>;
}

export function HighlightSummary({ label, query }: HighlightSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-warning-tint py-2 pl-3.5">
      <Icon name="flashlight-outline" color="warning" />
      <View role="status" className="flex-1">
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="caption" color="warning">
          {query.data ? describeMatches(query.data) : describeQueryStatus(query)}
        </AppText>
      </View>
      {query.isError && <IconButton icon="refresh-outline" label="Retry" onPress={query.refetch} />}
      <IconButton icon="close" label="Clear highlight" onPress={() => setSwirlHighlight(null)} />
    </View>
  );
}
