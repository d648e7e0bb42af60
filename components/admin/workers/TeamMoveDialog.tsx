import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { ClosableProps } from '@/components/admin/frame/DialogAction';
import { PreviewContent } from '@/components/admin/frame/PreviewContent';
import { SampleList } from '@/components/admin/frame/SampleList';
import { FormDialog } from '@/components/dialog/FormDialog';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { PersonRow } from '@/components/list/PersonRow';
import { StatTile } from '@/components/StatTile';
import { workerAdminRoutes, type TeamMoveSummary } from '@/domain/api/workerAdmin';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { formatCount } from '@/domain/rules/text';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useFormPreview } from '@/hooks/admin/useFormPreview';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { formatNumber } from '@/utils/formatNumbers';
import { showToast } from '@/utils/toast';

const teamMoveSchema = workerAdminRoutes.moveTeam.body;

function TeamMovePreview({
  reportCount,
  teamSize,
  pendingRequestCount,
  promotesNewManager,
  sampleReports,
}: TeamMoveSummary): ReactElement {
  if (reportCount === 0)
    return <InlineMessage tone="info" message="Nobody would move. Choose another manager." />;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatTile value={formatNumber(reportCount)} label="Direct reports" valueColor="primary" />
        <StatTile value={formatNumber(teamSize)} label="With their teams" />
        <StatTile value={formatNumber(pendingRequestCount)} label="Pending requests" />
      </View>
      {promotesNewManager && (
        <InlineMessage tone="info" message="The new manager’s role changes from Employee to Manager." />
      )}
      <SampleList totalCount={reportCount}>
        {sampleReports.map((report) => (
          <PersonRow key={report.id} person={report} subtitle={report.jobTitle} />
        ))}
      </SampleList>
    </>
  );
}

export function TeamMoveDialog({ worker, onClose }: ClosableProps & { worker: Worker }): ReactElement {
  const params = { id: worker.id };
  const moveTeam = useAdminWrite(workerAdminRoutes.moveTeam);
  const form = useSchemaForm(teamMoveSchema, { newManagerId: '' });
  const preview = useFormPreview(workerAdminRoutes.previewTeamMove, teamMoveSchema, form.control, params);
  const submission = useFormSubmission(form, async (body) => {
    const { reportCount } = await moveTeam({ params, body });
    onClose();
    showToast(`${formatCount(reportCount, 'report')} moved`);
  });

  return (
    <FormDialog
      title={`Move the team of ${formatFullName(worker)}`}
      subtitle="The new manager can see the pay and ratings of everyone who moves."
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Move team', disabled: preview !== null && !preview.data?.reportCount }}
      onClose={onClose}
    >
      <WorkerPicker control={form.control} name="newManagerId" label="New manager" />
      <PreviewContent query={preview} prompt="Choose the new manager to see a preview.">
        {(summary) => <TeamMovePreview {...summary} />}
      </PreviewContent>
    </FormDialog>
  );
}
