import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { countCodePoints } from '@/domain/rules/text';
import { usePalette } from '@/hooks/usePalette';
import { reportUserActivity } from '@/lib/userActivity';
import { formatNumber } from '@/utils/formatNumbers';
import { FieldFrame, getFieldBoxClasses, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'secureTextEntry' | 'editable'> {
  value: string;
  /** Shows a counter of code points. Longer text is kept, so that a paste loses nothing. */
  maxLength?: number;
  /** Hides the text and adds a button that reveals it. */
  password?: boolean;
  icon?: IconName;
  /** A unit after the text, such as "h". */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function LengthCounter({ text, maxLength }: { text: string; maxLength: number }): ReactElement {
  const length = countCodePoints(text);
  return (
    <AppText variant="caption" color={length > maxLength ? 'danger' : 'muted'}>
      {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
    </AppText>
  );
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  disabled,
  className,
  maxLength,
  password = false,
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = maxLength !== undefined && <LengthCounter text={inputProps.value} maxLength={maxLength} />;

  return (
    <FieldFrame {...{ label, hideLabel, error, hint, disabled, className, messageId, counter }}>
      <View className={`${getFieldBoxClasses(error, isFocused)} ${icon ? 'pl-3.5' : ''}`}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error || hint}
          readOnly={disabled}
          secureTextEntry={password && !isRevealed}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          placeholderTextColor={palette.placeholder}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // An on-screen keyboard sends no touch events to the app.
          onChange={reportUserActivity}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch rounded-[14px] px-3.5 py-3 font-body text-[0.875rem] text-foreground web:outline-none ${inputProps.multiline ? 'max-h-64 min-h-32' : ''}`}
          {...inputProps}
        />
        {suffix ? (
          <AppText color="muted" className="pr-3.5">
            {suffix}
          </AppText>
        ) : null}
        {trailing}
        {password && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
