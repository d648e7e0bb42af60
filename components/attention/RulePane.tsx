import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import type { OpenEditor } from '@/components/profile/useWorkerEditor';
import { QueryList } from '@/components/query/QueryList';
import { SectionHeader } from '@/components/SectionHeader';
import { attentionRoutes } from '@/domain/api/attention';
import { ATTENTION_TEXTS, type AttentionRule } from '@/domain/rules/attention';
import { formatCount } from '@/domain/rules/text';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { EntryRow } from './EntryRow';
import { MidpointCosts } from './MidpointCosts';

interface RulePaneProps {
  rule: AttentionRule;
  onOpenEditor: OpenEditor;
}

/** The workers whom one rule flags. */
export function RulePane({ rule, onOpenEditor }: RulePaneProps): ReactElement {
  const query = usePagedRouteQuery(attentionRoutes.listAttentionEntries, { params: { rule }, query: {} });
  const offlineReason = useOfflineReason();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const { title, noun, caption } = ATTENTION_TEXTS[rule];
  const header = (
    <View className="gap-3 pb-2 pt-5">
      <SectionHeader title={query.data ? formatCount(query.data.total, noun) : title} subtitle={caption} />
      <InlineMessage tone="warning" message={query.data && offlineReason} />
      <MidpointCosts costs={query.data?.costsToMidpoint ?? []} />
    </View>
  );

  return (
    <Card padded={false} className="flex-1 px-5">
      <QueryList
        query={query}
        getKey={({ id }) => id}
        header={header}
        empty={<EmptyState icon="checkmark-done-outline" tone="success" title="This applies to nobody" />}
        onRefresh={refetchVisibleQueries}
        renderItem={(entry) => <EntryRow entry={entry} onOpenEditor={onOpenEditor} />}
      />
    </Card>
  );
}
