import type { ReactElement } from 'react';
import { RuleList } from '@/components/attention/RuleList';
import { RulePane } from '@/components/attention/RulePane';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { useWorkerEditor } from '@/components/profile/useWorkerEditor';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { setOpenAttentionRule, useAttentionRuleStore } from '@/store/attentionRule';
import type { StackScreenProps } from '@/types/navigation';
import { isScreenActive } from '@/utils/activeScreen';

function closeRule(): void {
  setOpenAttentionRule(undefined);
}

export function AttentionScreen({ navigation }: StackScreenProps<'Attention'>): ReactElement {
  const isAdmin = useSignedInWorker().role === 'admin';
  const refetchVisibleQueries = useRefetchVisibleQueries();
  // No rule opens by default, because the pay rules show named people's salaries.
  const openRule = useAttentionRuleStore((state) => state.openRule);
  useLeaveEffect((state) => isScreenActive(state, 'Attention'), closeRule);
  const { openEditor, editorDialog } = useWorkerEditor();
  return (
    <Screen
      title="Needs attention"
      subtitle={isAdmin ? 'Everyone in the company' : 'Everyone below you'}
      scroll={false}
      onBack={navigation.goBack}
      onRefresh={refetchVisibleQueries}
    >
      <SplitView
        list={<RuleList openRule={openRule} onOpenRule={setOpenAttentionRule} />}
        detail={openRule ? <RulePane key={openRule} rule={openRule} onOpenEditor={openEditor} /> : null}
        placeholder={
          <EmptyState
            icon="eye-outline"
            title="Choose a rule to see who"
            message="Names and pay stay hidden until you do. Recent hires are not flagged for what they could not have had yet."
          />
        }
        backLabel="All rules"
        onCloseDetail={closeRule}
      />
      {editorDialog}
    </Screen>
  );
}
