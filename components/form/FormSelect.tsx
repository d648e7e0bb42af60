import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { Select, type SelectProps } from '@/components/input/Select';
import type { ChoiceValue } from '@/types/choice';

export function FormSelect<Input extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FieldBinding<Input, Output> & Omit<SelectProps<ChoiceValue>, BoundProp>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Select {...selectProps} ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}
