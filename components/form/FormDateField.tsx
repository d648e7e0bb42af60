import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { DateField, type DateFieldProps } from '@/components/input/DateField';

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...dateFieldProps
}: FieldBinding<Input, Output> & Omit<DateFieldProps, BoundProp>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      {...dateFieldProps}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
