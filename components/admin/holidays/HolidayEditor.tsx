import type { ReactElement } from 'react';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { FormDateField } from '@/components/form/FormDateField';
import { FormTextField } from '@/components/form/FormTextField';
import { holidayFields, holidayRoutes, type Holiday } from '@/domain/api/holidays';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';

export function HolidayEditor({ record }: EditorProps<Holiday>): ReactElement {
  const createHoliday = useAdminWrite(holidayRoutes.createHoliday);
  const updateHoliday = useAdminWrite(holidayRoutes.updateHoliday);
  const deleteHoliday = useAdminWrite(holidayRoutes.deleteHoliday);
  const editor = useRecordEditor({
    record,
    schema: holidayFields,
    defaultValues: { name: '', date: null, location: '' },
    keptFields: ['location'],
    firstField: 'name',
    saveRecord: (body) =>
      record ? updateHoliday({ params: { id: record.id }, body }) : createHoliday({ body }),
  });
  const { control } = editor.form;
  const deletion = record && {
    message: `${record.name} will no longer show on calendars. Requests stay as they are.`,
    deleteRecord: () => deleteHoliday({ params: { id: record.id } }),
  };

  return (
    <RecordForm editor={editor} title={record?.name} deletion={deletion}>
      <FormTextField control={control} name="name" label="Name" />
      <FormDateField control={control} name="date" label="Date" />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Everyone"
        hint="As on the workers’ profiles. Leave it empty for the whole company."
      />
    </RecordForm>
  );
}
