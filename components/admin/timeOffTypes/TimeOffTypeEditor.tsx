import type { ReactElement } from 'react';
import type { Deletion } from '@/components/admin/frame/DeletionDialog';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import type { ConfirmedWrite } from '@/components/dialog/WriteConfirmation';
import { FormTextField } from '@/components/form/FormTextField';
import { FormToggle } from '@/components/form/FormToggle';
import { timeOffTypeRoutes, type TimeOffType } from '@/domain/api/timeOffTypes';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';

export function TimeOffTypeEditor({ record }: EditorProps<TimeOffType>): ReactElement {
  const createType = useAdminWrite(timeOffTypeRoutes.createTimeOffType);
  const updateType = useAdminWrite(timeOffTypeRoutes.updateTimeOffType);
  const deleteType = useAdminWrite(timeOffTypeRoutes.deleteTimeOffType);
  const editor = useRecordEditor({
    record,
    schema: timeOffTypeRoutes.createTimeOffType.body,
    defaultValues: { name: '', active: true },
    firstField: 'name',
    saveRecord: (body) => (record ? updateType({ params: { id: record.id }, body }) : createType({ body })),
  });
  const { control } = editor.form;

  function buildDeletion({ id, name, active }: TimeOffType): Deletion {
    const deactivation: ConfirmedWrite = {
      title: `Deactivate ${name} instead?`,
      confirmLabel: 'Deactivate',
      destructive: false,
      icon: 'pause-outline',
      sendWrite: () => updateType({ params: { id }, body: { active: false } }),
      successMessage: `${name} deactivated`,
    };
    return {
      message: `${name} will be removed for good.`,
      deleteRecord: () => deleteType({ params: { id } }),
      alternatives: active ? { type_in_use: deactivation } : undefined,
    };
  }

  return (
    <RecordForm editor={editor} title={record?.name} deletion={record && buildDeletion(record)}>
      <FormTextField control={control} name="name" label="Name" placeholder="For example Vacation" />
      <FormToggle
        control={control}
        name="active"
        label="Active"
        description="An inactive type takes no new requests and keeps its history."
      />
    </RecordForm>
  );
}
