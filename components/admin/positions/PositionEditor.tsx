import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { JobLevelField } from '@/components/admin/fields/JobLevelField';
import { OrgUnitPrerequisite } from '@/components/admin/fields/Prerequisites';
import { OrgUnitPicker, WorkerPicker } from '@/components/admin/fields/RecordPickers';
import { SegmentedField } from '@/components/admin/fields/SegmentedField';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { POSITION_STATE_OPTIONS } from '@/components/admin/options';
import { FormTextField } from '@/components/form/FormTextField';
import { InlineMessage } from '@/components/InlineMessage';
import { Columns } from '@/components/layout/Columns';
import { positionFields, positionRoutes, type Position } from '@/domain/api/positions';
import { formatLongDate } from '@/domain/rules/dates';
import { OPEN_STAFFING } from '@/domain/rules/positions';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';

type PositionDraft = z.input<typeof positionFields>;

// The worker field of an open position is hidden, so its value is neither validated nor sent.
const positionFormSchema: z.ZodType<z.output<typeof positionFields>, PositionDraft> = z.preprocess(
  (draft: PositionDraft) => (draft.state === 'open' ? { ...draft, ...OPEN_STAFFING } : draft),
  positionFields,
);

export function PositionEditor({ record }: EditorProps<Position>): ReactElement {
  const { orgUnitId = null } = useAdminLocation().params;
  const createPosition = useAdminWrite(positionRoutes.createPosition);
  const updatePosition = useAdminWrite(positionRoutes.updatePosition);
  const deletePosition = useAdminWrite(positionRoutes.deletePosition);
  const editor = useRecordEditor({
    record,
    schema: positionFormSchema,
    defaultValues: { title: '', jobLevel: null, orgUnitId, ...OPEN_STAFFING },
    keptFields: ['orgUnitId', 'jobLevel', 'state'],
    firstField: 'title',
    saveRecord: (body) =>
      record ? updatePosition({ params: { id: record.id }, body }) : createPosition({ body }),
  });
  const { control } = editor.form;
  const state = useWatch({ control, name: 'state' });
  const deletion = record && {
    message: `${record.title} in ${record.orgUnitName} will be removed. To keep it on record, close it instead.`,
    deleteRecord: () => deletePosition({ params: { id: record.id } }),
  };

  return (
    <RecordForm editor={editor} title={record?.title} subtitle={record?.orgUnitName} deletion={deletion}>
      <OrgUnitPrerequisite />
      {record?.state === 'filled' && record.workerExitDate ? (
        <InlineMessage
          tone="warning"
          message={`The exit date of ${record.workerName} is ${formatLongDate(record.workerExitDate)}. Reopen, refill or close this position.`}
        />
      ) : null}
      <Columns>
        <FormTextField control={control} name="title" label="Title" />
        <JobLevelField control={control} name="jobLevel" />
      </Columns>
      <OrgUnitPicker control={control} name="orgUnitId" label="Org unit" />
      <SegmentedField control={control} name="state" label="State" options={POSITION_STATE_OPTIONS} />
      {state === 'filled' && <WorkerPicker control={control} name="workerId" label="Filled by" />}
      {state === 'closed' && (
        <WorkerPicker
          control={control}
          name="workerId"
          label="Last held by"
          placeholder="Nobody"
          includeLeavers
        />
      )}
    </RecordForm>
  );
}
