import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeletionDialog } from '@/components/admin/frame/DeletionDialog';
import { ConfirmedAction, DialogAction } from '@/components/admin/frame/DialogAction';
import { InlineMessage } from '@/components/InlineMessage';
import { PaneContent } from '@/components/layout/PaneContent';
import type { RosterDetail } from '@/domain/api/roster';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { formatLongDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { formatCount } from '@/domain/rules/text';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { DeactivationDialog } from './DeactivationDialog';
import { RehireDialog } from './RehireDialog';
import { TeamMoveDialog } from './TeamMoveDialog';

interface WorkerProps {
  worker: RosterDetail;
}

function ExitWithdrawalAction({ worker }: WorkerProps): ReactElement {
  const withdrawDeactivation = useAdminWrite(workerAdminRoutes.withdrawDeactivation);
  const hasLeft = worker.status === 'inactive';
  return (
    <ConfirmedAction
      label="Withdraw the exit"
      description={
        hasLeft ? 'For an exit that was recorded by mistake.' : 'They stay, and so do their reports.'
      }
      icon="arrow-undo-outline"
      write={{
        title: 'Withdraw the exit?',
        message: hasLeft
          ? `${formatFullName(worker)} counts as never having left. Their former reports and position do not come back by themselves.`
          : `${formatFullName(worker)} stays active.`,
        confirmLabel: 'Withdraw',
        destructive: false,
        sendWrite: () => withdrawDeactivation({ params: { id: worker.id } }),
        successMessage: 'Exit withdrawn',
      }}
    />
  );
}

function ActiveWorkerActions({ worker }: WorkerProps): ReactElement {
  return (
    <>
      {worker.reportCount > 0 && (
        <DialogAction
          label="Move team"
          description={`Give their ${formatCount(worker.reportCount, 'direct report')} another manager.`}
          icon="swap-horizontal-outline"
          renderDialog={(onClose) => <TeamMoveDialog worker={worker} onClose={onClose} />}
        />
      )}
      <DialogAction
        label={worker.exitDate ? 'Change the exit' : 'Deactivate'}
        description="Record an exit, now or on a later date. Their history stays."
        icon="exit-outline"
        tone="warning"
        renderDialog={(onClose) => <DeactivationDialog worker={worker} onClose={onClose} />}
      />
      {worker.exitDate ? <ExitWithdrawalAction worker={worker} /> : null}
    </>
  );
}

function LeaverActions({ worker }: WorkerProps): ReactElement {
  const anonymizeWorker = useAdminWrite(workerAdminRoutes.anonymizeWorker);
  return (
    <>
      <DialogAction
        label="Rehire"
        description="Start a new employment. The earlier one stays in past figures."
        icon="enter-outline"
        tone="success"
        renderDialog={(onClose) => <RehireDialog worker={worker} onClose={onClose} />}
      />
      <ExitWithdrawalAction worker={worker} />
      <ConfirmedAction
        label="Anonymize"
        description="Erase their personal data for good. Past figures stay the same."
        icon="eye-off-outline"
        tone="error"
        write={{
          title: `Anonymize ${formatFullName(worker)}?`,
          message:
            'Their name, email, account, and the feedback and notes about them are erased, in the audit log too. They cannot be rehired, and this cannot be undone.',
          confirmLabel: 'Anonymize',
          sendWrite: () => anonymizeWorker({ params: { id: worker.id } }),
          successMessage: 'Worker anonymized',
        }}
      />
    </>
  );
}

function DeletionAction({ worker }: WorkerProps): ReactElement {
  const deleteWorker = useAdminWrite(workerAdminRoutes.deleteWorker);
  return (
    <DialogAction
      label="Delete worker"
      description="Only for someone who was entered by mistake."
      icon="trash-outline"
      tone="error"
      renderDialog={(onClose) => (
        <DeletionDialog
          message={`${formatFullName(worker)} will be removed with their pay, ratings and grants. This cannot be undone.`}
          deleteRecord={() => deleteWorker({ params: { id: worker.id } })}
          onClose={onClose}
        />
      )}
    />
  );
}

function formatExitNotice({ exitDate, status, anonymized }: RosterDetail): string | null {
  if (anonymized) return 'An anonymized worker cannot be changed or rehired.';
  return exitDate && `${status === 'active' ? 'Leaves' : 'Left'} on ${formatLongDate(exitDate)}.`;
}

export function ActionsTab({ worker }: WorkerProps): ReactElement {
  return (
    <PaneContent>
      <InlineMessage tone="info" message={formatExitNotice(worker)} />
      {!worker.anonymized && (
        <View>
          {worker.status === 'active' ? (
            <ActiveWorkerActions worker={worker} />
          ) : (
            <LeaverActions worker={worker} />
          )}
          <DeletionAction worker={worker} />
        </View>
      )}
    </PaneContent>
  );
}
