import type { ReactElement } from 'react';
import { DialogAction, type ActionRowProps, type ClosableProps } from '@/components/admin/frame/DialogAction';
import { SampleList } from '@/components/admin/frame/SampleList';
import { Dialog } from '@/components/dialog/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { FormFooter } from '@/components/form/FormFooter';
import { PersonRow } from '@/components/list/PersonRow';
import { QueryContent } from '@/components/query/QueryContent';
import { WriteButton } from '@/components/WriteButton';
import { accountRoutes } from '@/domain/api/accounts';
import { rosterRoutes } from '@/domain/api/roster';
import { formatCount } from '@/domain/rules/text';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { getErrorMessage } from '@/lib/apiError';
import { formatNumber } from '@/utils/formatNumbers';
import { showToast } from '@/utils/toast';

const SAMPLE_SIZE = 5;

function UninvitedWorkers({ workerCount }: { workerCount: number }): ReactElement {
  const sample = useRouteQuery(rosterRoutes.listRosterEntries, {
    query: { problem: 'neverInvited', limit: SAMPLE_SIZE },
  });
  if (workerCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title="Nobody is left to invite"
        message="To send an invitation again, open the worker’s Account tab."
      />
    );
  }
  return (
    <QueryContent query={sample}>
      {({ items }) => (
        <SampleList totalCount={workerCount}>
          {items.map((worker) => (
            <PersonRow key={worker.id} person={worker} subtitle={worker.email} />
          ))}
        </SampleList>
      )}
    </QueryContent>
  );
}

function BulkInvitationDialog({ onClose }: ClosableProps): ReactElement {
  const preview = useRouteQuery(accountRoutes.previewBulkInvitation, {});
  const workerCount = preview.data?.workerCount ?? 0;
  const invitation = useRouteMutation(accountRoutes.sendBulkInvitation, {
    invalidates: 'all',
    onSuccess: (result) => {
      onClose();
      showToast(`${formatCount(result.workerCount, 'worker')} invited`);
    },
  });
  const footer = (
    <FormFooter error={invitation.error && getErrorMessage(invitation.error)}>
      <WriteButton
        label={workerCount > 0 ? `Invite ${formatNumber(workerCount)}` : 'Invite'}
        disabled={workerCount === 0}
        loading={invitation.isPending}
        onPress={() => invitation.mutate({})}
      />
    </FormFooter>
  );
  return (
    <Dialog
      visible
      title="Invite everyone"
      subtitle="An email goes to each worker who may sign in and has never been invited."
      footer={footer}
      onClose={onClose}
    >
      <QueryContent query={preview}>{() => <UninvitedWorkers workerCount={workerCount} />}</QueryContent>
    </Dialog>
  );
}

export function BulkInvitationAction(rowProps: ActionRowProps): ReactElement {
  return (
    <DialogAction
      {...rowProps}
      label="Invite everyone"
      icon="mail-outline"
      renderDialog={(onClose) => <BulkInvitationDialog onClose={onClose} />}
    />
  );
}
