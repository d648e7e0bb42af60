import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { ToggleRow, type ToggleRowProps } from '@/components/input/ToggleRow';

export function FormToggle<Input extends FieldValues, Output>({
  control,
  name,
  ...toggleProps
}: FieldBinding<Input, Output> & Omit<ToggleRowProps, BoundProp>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <ToggleRow {...toggleProps} ref={ref} value={Boolean(value)} onChange={onChange} />
      <InlineMessage message={fieldState.error?.message} />
    </View>
  );
}
