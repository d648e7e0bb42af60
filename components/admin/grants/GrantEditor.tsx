import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimeOffTypePrerequisite } from '@/components/admin/fields/Prerequisites';
import { WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { FormSelect } from '@/components/form/FormSelect';
import { Columns } from '@/components/layout/Columns';
import { StatTile } from '@/components/StatTile';
import { grantRoutes, newGrantSchema, type Grant } from '@/domain/api/grants';
import { getYear } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { formatHours } from '@/domain/rules/timeOff';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useTimeOffTypeOptions } from '@/hooks/admin/useTimeOffTypes';
import { useToday } from '@/hooks/useToday';

export function GrantEditor({ record }: EditorProps<Grant>): ReactElement {
  const { workerId = null } = useAdminLocation().params;
  const year = getYear(useToday());
  const typeOptions = useTimeOffTypeOptions();
  const createGrant = useAdminWrite(grantRoutes.createGrant);
  const updateGrant = useAdminWrite(grantRoutes.updateGrant);
  const deleteGrant = useAdminWrite(grantRoutes.deleteGrant);
  const editor = useRecordEditor({
    record,
    schema: newGrantSchema,
    defaultValues: { workerId, typeId: null, year, hours: null },
    keptFields: ['typeId', 'year', 'hours'],
    firstField: workerId ? 'typeId' : 'workerId',
    saveRecord: (body) => (record ? updateGrant({ params: { id: record.id }, body }) : createGrant({ body })),
  });
  const { control } = editor.form;
  const deletion = record && {
    message: `${formatFullName(record.worker)} will lose ${formatHours(record.hours)} of ${record.typeName} for ${record.year}.`,
    deleteRecord: () => deleteGrant({ params: { id: record.id } }),
  };
  const carryOverHint = record?.carryOverHours
    ? `Includes ${formatHours(record.carryOverHours)} carried over.`
    : undefined;

  return (
    <RecordForm
      editor={editor}
      title={record && formatFullName(record.worker)}
      subtitle={record?.worker.jobTitle}
      deletion={deletion}
    >
      <TimeOffTypePrerequisite />
      {record ? (
        <View className="flex-row flex-wrap gap-3">
          <StatTile value={formatHours(record.used)} label="Used" />
          <StatTile value={formatHours(record.pending)} label="Pending" />
          <StatTile value={formatHours(record.available)} label="Available" valueColor="primary" />
        </View>
      ) : (
        <WorkerPicker control={control} name="workerId" label="Worker" includeLeavers />
      )}
      <FormSelect control={control} name="typeId" label="Time off type" options={typeOptions} />
      <Columns>
        <FormDecimalField control={control} name="year" label="Year" inputMode="numeric" />
        <FormDecimalField control={control} name="hours" label="Hours" suffix="h" hint={carryOverHint} />
      </Columns>
    </RecordForm>
  );
}
