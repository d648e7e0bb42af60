import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { TextField, type TextFieldProps } from '@/components/input/TextField';

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FieldBinding<Input, Output> & Omit<TextFieldProps, BoundProp>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
