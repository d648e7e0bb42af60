import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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

const grantCopySchema = grantRoutes.applyGrantCopy.body;

function GrantCopyDialog({ onClose }: ClosableProps): ReactElement {
  const currentYear = getYear(useToday());
  const typeOptions = [{ value: null, label: 'Every active type' }, ...useTimeOffTypeOptions()];
  const applyGrantCopy = useAdminWrite(grantRoutes.applyGrantCopy);
  const form = useSchemaForm(grantCopySchema, {
    fromYear: currentYear,
    maxCarryOverHours: 0,
    typeId: null,
    orgUnitId: null,
    overwrite: false,
  });
  const { control } = form;
  const fromYear = useWatch({ control, name: 'fromYear' });
  const preview = useFormPreview(grantRoutes.previewGrantCopy, grantCopySchema, control);

  return (
    <BulkGrantFrame
      title="Copy to next year"
      subtitle="Each worker gets the same hours again, plus unused hours up to the limit."
      submitLabel={preview ? `Copy to ${fromYear + 1}` : 'Copy'}
      form={form}
      preview={preview}
      applyGrants={applyGrantCopy}
      onClose={onClose}
    >
      <Columns>
        <FormDecimalField control={control} name="fromYear" label="From year" inputMode="numeric" />
        <FormDecimalField control={control} name="maxCarryOverHours" label="Carry over at most" suffix="h" />
      </Columns>
      <Columns>
        <FormSelect control={control} name="typeId" label="Time off type" options={typeOptions} />
        <OrgUnitPicker control={control} name="orgUnitId" label="Org unit" placeholder="Everyone" />
      </Columns>
      <FormToggle control={control} name="overwrite" label="Replace existing grants" />
    </BulkGrantFrame>
  );
}

export function GrantCopyAction(rowProps: ActionRowProps): ReactElement {
  return (
    <DialogAction
      {...rowProps}
      label="Copy to next year"
      icon="copy-outline"
      renderDialog={(onClose) => <GrantCopyDialog onClose={onClose} />}
    />
  );
}
