import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InlineMessage } from '@/components/InlineMessage';
import type { RosterDetail } from '@/domain/api/roster';
import type { WorkerProblem } from '@/domain/api/setup';
import { NEW_RECORD_ID } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PROBLEM_DESCRIPTIONS } from './problems';

interface WorkerProblemsProps {
  worker: RosterDetail;
  onChooseManager: () => void;
}

export function WorkerProblems({ worker, onChooseManager }: WorkerProblemsProps): ReactElement | null {
  const { openSection, setParams } = useAdminNavigation();
  const { openTab } = useAppNavigation();
  if (worker.problems.length === 0) return null;

  const newRecordParams = { workerId: worker.id, recordId: NEW_RECORD_ID };
  const fixes: Record<WorkerProblem, { message?: string; label: string; onPress: () => void }> = {
    noManager: { label: 'Choose one', onPress: onChooseManager },
    noGrant: { label: 'Grant hours', onPress: () => openSection('grants', newRecordParams) },
    noCompensation: { label: 'Add pay', onPress: () => openSection('compensation', newRecordParams) },
    neverInvited: { label: 'Invite', onPress: () => setParams({ tab: 'account' }) },
    approvalWaiting: worker.managerName
      ? {
          message: `A time off request is still waiting. Ask ${worker.managerName} to decide, or choose another manager, who then gets it.`,
          label: 'Change manager',
          onPress: onChooseManager,
        }
      : { label: 'Open approvals', onPress: () => openTab('Inbox', { segment: 'approval' }) },
  };
  return (
    <View className="gap-2">
      {worker.problems.map((problem) => {
        const { label, icon } = PROBLEM_DESCRIPTIONS[problem];
        const { message = label, ...action } = fixes[problem];
        return <InlineMessage key={problem} tone="warning" icon={icon} message={message} action={action} />;
      })}
    </View>
  );
}
