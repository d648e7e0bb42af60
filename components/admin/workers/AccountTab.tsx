import type { ReactElement } from 'react';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { ConfirmedAction } from '@/components/admin/frame/DialogAction';
import { PaneContent } from '@/components/layout/PaneContent';
import { QueryContent } from '@/components/query/QueryContent';
import { accountRoutes } from '@/domain/api/accounts';
import type { RosterDetail } from '@/domain/api/roster';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { formatFullName } from '@/domain/rules/names';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { InvitationStatus } from './InvitationStatus';
import { WorkerDevices } from './WorkerDevices';

// Mail is delivered after the request that sends it has ended.
const ACCOUNT_REFETCH_INTERVAL_MS = 10_000;

function SecondFactorResetAction({ worker }: { worker: RosterDetail }): ReactElement {
  const resetSecondFactor = useAdminWrite(secondFactorRoutes.resetSecondFactor);
  return (
    <ConfirmedAction
      label="Reset two-step verification"
      description="For someone who has lost their authenticator and recovery codes."
      icon="refresh-outline"
      tone="error"
      write={{
        title: 'Reset two-step verification?',
        message: `${formatFullName(worker)} is signed out everywhere and told by email. Make sure that the request really came from them.`,
        confirmLabel: 'Reset',
        sendWrite: () => resetSecondFactor({ params: { id: worker.id } }),
        successMessage: 'Two-step verification reset',
      }}
    />
  );
}

export function AccountTab({ worker }: { worker: RosterDetail }): ReactElement {
  const isViewer = useSignedInWorker().id === worker.id;
  const account = useRouteQuery(
    accountRoutes.getAccount,
    { params: { id: worker.id } },
    { refetchInterval: ACCOUNT_REFETCH_INTERVAL_MS },
  );
  return (
    <PaneContent>
      <QueryContent query={account}>
        {(summary) => (
          <>
            <InvitationStatus worker={worker} account={summary} />
            <FieldGroup
              title="Two-step verification"
              description={
                summary.hasSecondFactor
                  ? 'On, with an authenticator app.'
                  : 'Off. Each user turns it on in Settings.'
              }
            >
              {summary.hasSecondFactor && !isViewer && <SecondFactorResetAction worker={worker} />}
            </FieldGroup>
            <WorkerDevices worker={worker} />
          </>
        )}
      </QueryContent>
    </PaneContent>
  );
}
