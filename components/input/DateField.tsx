import { useId, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { DateValueProps } from '@/types/dateInput';
import { BrowserDateInput } from './BrowserDateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { NativeDateInput } from './NativeDateInput';

const DateInput = Platform.OS === 'web' ? BrowserDateInput : NativeDateInput;

export interface DateFieldProps extends FieldProps, DateValueProps {}

export function DateField({
  hideLabel,
  hint,
  className,
  clearable,
  ...inputProps
}: DateFieldProps): ReactElement {
  const { label, error, disabled, value, onChange } = inputProps;
  const messageId = useId();
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, disabled, className, messageId }}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DateInput {...inputProps} describedBy={error || hint ? messageId : undefined} />
        </View>
        {clearable && value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            color="muted"
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
