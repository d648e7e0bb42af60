import type { ReactElement } from 'react';
import { z } from 'zod';
import { WorkerPicker } from '@/components/admin/fields/RecordPickers';
import { SegmentedField } from '@/components/admin/fields/SegmentedField';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { SCORE_OPTIONS } from '@/components/admin/options';
import { Fact } from '@/components/Fact';
import { FormTextField } from '@/components/form/FormTextField';
import { idField } from '@/domain/api/fields';
import { ratingFields, ratingRoutes, type Rating } from '@/domain/api/ratings';
import { getYear } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useToday } from '@/hooks/useToday';

const scoreChoiceField = z.number('Choose low, medium or high');
const ratingFormSchema = ratingFields.extend({
  workerId: idField,
  performance: scoreChoiceField,
  potential: scoreChoiceField,
});

export function RatingEditor({ record }: EditorProps<Rating>): ReactElement {
  const { workerId = null } = useAdminLocation().params;
  const period = String(getYear(useToday()));
  const createRating = useAdminWrite(ratingRoutes.createRating);
  const updateRating = useAdminWrite(ratingRoutes.updateRating);
  const deleteRating = useAdminWrite(ratingRoutes.deleteRating);
  const editor = useRecordEditor({
    record,
    schema: ratingFormSchema,
    defaultValues: { workerId, period, performance: null, potential: null },
    keptFields: ['period'],
    firstField: workerId ? 'period' : 'workerId',
    saveRecord: (body) =>
      record
        ? updateRating({ params: { id: record.id }, body })
        : createRating({ params: { id: body.workerId }, body }),
  });
  const { control } = editor.form;
  const deletion = record && {
    message: `The ${record.period} rating of ${formatFullName(record.worker)} will be removed from the talent grid.`,
    deleteRecord: () => deleteRating({ params: { id: record.id } }),
  };

  return (
    <RecordForm
      editor={editor}
      title={record && formatFullName(record.worker)}
      subtitle={record?.worker.jobTitle}
      deletion={deletion}
    >
      {!record && <WorkerPicker control={control} name="workerId" label="Worker" includeLeavers />}
      <FormTextField control={control} name="period" label="Year" inputMode="numeric" />
      <SegmentedField control={control} name="performance" label="Performance" options={SCORE_OPTIONS} />
      <SegmentedField control={control} name="potential" label="Potential" options={SCORE_OPTIONS} />
      {record?.ratedByName ? <Fact label="Last saved by" value={record.ratedByName} /> : null}
    </RecordForm>
  );
}
