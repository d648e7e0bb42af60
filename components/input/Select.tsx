import { useId, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import type { TouchableProps } from '@/components/Touchable';
import type { ChoiceValue } from '@/types/choice';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectPopup, type SelectionProps } from './SelectPopup';

export interface SelectProps<Value extends ChoiceValue> extends FieldProps, SelectionProps<Value> {
  /** A `pill` is a filter: it shows only the chosen option, with no label or message. */
  variant?: 'field' | 'pill';
  placeholder?: string;
  ref?: Ref<View>;
}

/** For up to a few dozen options, all of which it renders. Use TypeAheadField for more. */
export function Select<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  variant = 'field',
  placeholder = 'Choose',
  ref,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const { label, error, hint, disabled, className = '' } = fieldProps;
  const messageId = useId();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function renderTrigger(triggerProps: TouchableProps): ReactElement {
    if (variant === 'pill') {
      return (
        <Pill
          {...triggerProps}
          ref={ref}
          disabled={disabled}
          label={selectedLabel ?? placeholder}
          trailingIcon="chevron-down"
        />
      );
    }
    return (
      <FieldButton
        {...triggerProps}
        ref={ref}
        disabled={disabled}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        text={selectedLabel}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
      />
    );
  }

  const popup = (
    <SelectPopup
      label={label}
      options={options}
      value={value}
      onChange={onChange}
      renderTrigger={renderTrigger}
    />
  );
  if (variant === 'pill') return <View className={`max-w-64 ${className}`}>{popup}</View>;
  return (
    <FieldFrame {...fieldProps} messageId={messageId}>
      {popup}
    </FieldFrame>
  );
}
