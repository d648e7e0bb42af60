import type { ReactElement } from 'react';
import { RuleList } from '@/components/attention/RuleList';
import { RulePane } from '@/components/attention/RulePane';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { ATTENTION_RULES } from '@/domain/rules/attention';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { StackScreenProps } from '@/types/navigation';

export function AttentionScreen({ navigation, route }: StackScreenProps<'Attention'>): ReactElement {
  const isAdmin = useSignedInWorker().role === 'admin';
  const refetchVisibleQueries = useRefetchVisibleQueries();
  // No rule opens by default, because the pay rules show named people's salaries.
  const openRule = ATTENTION_RULES.find((rule) => rule === route.params?.rule);
  return (
    <Screen
      title="Needs attention"
      subtitle={isAdmin ? 'Everyone in the company' : 'Everyone below you'}
      scroll={false}
      onBack={navigation.goBack}
      onRefresh={refetchVisibleQueries}
    >
      <SplitView
        list={<RuleList openRule={openRule} onOpenRule={(rule) => navigation.setParams({ rule })} />}
        detail={openRule ? <RulePane key={openRule} rule={openRule} /> : null}
        placeholder={
          <EmptyState
            icon="eye-outline"
            title="Choose a rule to see who"
            message="Names and pay stay hidden until you do. Recent hires are not flagged for what they could not have had yet."
          />
        }
        backLabel="All rules"
        onCloseDetail={() => navigation.setParams({ rule: undefined })}
      />
    </Screen>
  );
}
