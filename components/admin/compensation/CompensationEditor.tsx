import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { FormDateField } from '@/components/form/FormDateField';
import { Pill } from '@/components/Pill';
import { StatTile } from '@/components/StatTile';
import { compensationFields, compensationRoutes, type CompensationRecord } from '@/domain/api/compensation';
import { idField } from '@/domain/api/fields';
import { formatLongDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { NEW_RECORD_ID, useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useToday } from '@/hooks/useToday';
import { formatMoney, formatRatio } from '@/utils/formatNumbers';
import { CurrentPayHint } from './CurrentPayHint';
import { EMPTY_PAY, PayFields } from './PayFields';

const compensationFormSchema = compensationFields.safeExtend({ workerId: idField });

export function CompensationEditor({ record }: EditorProps<CompensationRecord>): ReactElement {
  const { params } = useAdminLocation();
  const { setParams } = useAdminNavigation();
  const today = useToday();
  const createRecord = useAdminWrite(compensationRoutes.createCompensationRecord);
  const updateRecord = useAdminWrite(compensationRoutes.updateCompensationRecord);
  const deleteRecord = useAdminWrite(compensationRoutes.deleteCompensationRecord);
  const editor = useRecordEditor({
    record,
    schema: compensationFormSchema,
    defaultValues: { workerId: params.workerId ?? null, effectiveDate: today, ...EMPTY_PAY },
    keptFields: ['effectiveDate', 'currency', 'rangeMin', 'rangeMid', 'rangeMax'],
    firstField: params.workerId ? 'baseSalary' : 'workerId',
    saveRecord: (body) =>
      record
        ? updateRecord({ params: { id: record.id }, body })
        : createRecord({ params: { id: body.workerId }, body }),
  });
  const { control, getValues, reset } = editor.form;
  const workerId = useWatch({ control, name: 'workerId' });
  const deletion = record && {
    message: `The pay of ${formatFullName(record.worker)} from ${formatLongDate(record.effectiveDate)} will be removed, also from past figures.`,
    deleteRecord: () => deleteRecord({ params: { id: record.id } }),
  };

  function copyPay(source: CompensationRecord): void {
    reset({ ...getValues(), ...pick(source, Object.keys(EMPTY_PAY)) }, { keepDefaultValues: true });
  }

  return (
    <RecordForm
      editor={editor}
      title={record && formatFullName(record.worker)}
      subtitle={record?.worker.jobTitle}
      deletion={deletion}
    >
      {record ? (
        <View className="flex-row flex-wrap gap-3">
          <StatTile value={formatMoney(record.baseSalary, record.currency)} label="a year" />
          <StatTile value={formatRatio(record.compaRatio)} label="Compa-ratio" />
        </View>
      ) : (
        <>
          <WorkerPicker control={control} name="workerId" label="Worker" includeLeavers />
          {workerId ? <CurrentPayHint workerId={workerId} onCopy={copyPay} /> : null}
        </>
      )}
      <PayFields control={control} getFieldPath={(name) => name} />
      <FormDateField
        control={control}
        name="effectiveDate"
        label="Effective date"
        hint={
          record
            ? 'An edit rewrites this record, also in past figures.'
            : 'A future date schedules the change.'
        }
      />
      {record && (
        <Pill
          icon="add"
          label="Add a pay change"
          className="self-start"
          onPress={() => setParams({ workerId: record.workerId, recordId: NEW_RECORD_ID })}
        />
      )}
    </RecordForm>
  );
}
