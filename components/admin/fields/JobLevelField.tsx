import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import type { FieldBinding } from '@/components/form/useSchemaForm';

export function JobLevelField<Input extends FieldValues, Output>(
  binding: FieldBinding<Input, Output>,
): ReactElement {
  return <FormDecimalField {...binding} label="Job level" placeholder="1 to 10" inputMode="numeric" />;
}
