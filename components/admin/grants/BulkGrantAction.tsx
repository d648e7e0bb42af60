import type { ReactElement } from 'react';
import { TimeOffTypePrerequisite } from '@/components/admin/fields/Prerequisites';
import { OrgUnitPicker } from '@/components/admin/fields/RecordPickers';
import { DialogAction, type ActionRowProps, type ClosableProps } from '@/components/admin/frame/DialogAction';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { FormSelect } from '@/components/form/FormSelect';
import { FormToggle } from '@/components/form/FormToggle';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Columns } from '@/components/layout/Columns';
import { grantRoutes } from '@/domain/api/grants';
import { getYear } from '@/domain/rules/dates';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useFormPreview } from '@/hooks/admin/useFormPreview';
import { useTimeOffTypeOptions } from '@/hooks/admin/useTimeOffTypes';
import { useToday } from '@/hooks/useToday';
import { BulkGrantFrame } from './BulkGrantFrame';

const bulkGrantSchema = grantRoutes.applyBulkGrant.body;

function BulkGrantDialog({ onClose }: ClosableProps): ReactElement {
  const year = getYear(useToday());
  const typeOptions = useTimeOffTypeOptions();
  const applyBulkGrant = useAdminWrite(grantRoutes.applyBulkGrant);
  const form = useSchemaForm(bulkGrantSchema, {
    typeId: '',
    orgUnitId: null,
    year,
    hours: undefined,
    overwrite: false,
  });
  const { control } = form;
  const preview = useFormPreview(grantRoutes.previewBulkGrant, bulkGrantSchema, control);

  return (
    <BulkGrantFrame
      title="Grant to many"
      subtitle="For every active worker of a unit and the units below it, or for everyone."
      submitLabel="Grant"
      form={form}
      preview={preview}
      applyGrants={applyBulkGrant}
      onClose={onClose}
    >
      <TimeOffTypePrerequisite />
      <Columns>
        <FormSelect control={control} name="typeId" label="Time off type" options={typeOptions} />
        <FormDecimalField control={control} name="hours" label="Hours" suffix="h" />
      </Columns>
      <Columns>
        <OrgUnitPicker control={control} name="orgUnitId" label="Org unit" placeholder="Everyone" />
        <FormDecimalField control={control} name="year" label="Year" inputMode="numeric" />
      </Columns>
      <FormToggle control={control} name="overwrite" label="Replace existing grants" />
    </BulkGrantFrame>
  );
}

export function BulkGrantAction(rowProps: ActionRowProps): ReactElement {
  return (
    <DialogAction
      {...rowProps}
      label="Grant to many"
      icon="people-outline"
      renderDialog={(onClose) => <BulkGrantDialog onClose={onClose} />}
    />
  );
}
