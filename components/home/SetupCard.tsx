import type { ReactElement } from 'react';
import { SETUP_STEPS, type SetupStatus } from '@/domain/api/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { HighlightCard } from './HighlightCard';

export function SetupCard({ steps }: Pick<SetupStatus, 'steps'>): ReactElement {
  const { openTab } = useAppNavigation();
  const doneCount = SETUP_STEPS.filter((step) => steps[step]).length;
  return (
    <HighlightCard
      title="Company set-up"
      figure={`${doneCount} of ${SETUP_STEPS.length} steps`}
      caption="A checklist takes you from org units and workers to pay, time off and invitations."
      actionLabel={doneCount > 0 ? 'Continue set-up' : 'Start set-up'}
      onPress={() => openTab('Admin', { screen: 'AdminOverview', pop: true })}
    />
  );
}
