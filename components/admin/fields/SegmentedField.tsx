import { useId, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { FieldBinding } from '@/components/form/useSchemaForm';
import { FieldFrame, type FieldProps } from '@/components/input/FieldFrame';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import type { Choice, ChoiceValue } from '@/types/choice';

interface SegmentedFieldProps extends Pick<FieldProps, 'label' | 'hint'> {
  options: readonly Choice<ChoiceValue>[];
}

export function SegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldBinding<Input, Output> & SegmentedFieldProps): ReactElement {
  const messageId = useId();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View ref={ref} tabIndex={-1} className="web:outline-none">
      <FieldFrame label={label} hint={hint} error={fieldState.error?.message} messageId={messageId}>
        <SegmentedControl<ChoiceValue>
          role="radiogroup"
          label={label}
          options={options}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    </View>
  );
}
