import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { TextField, type TextFieldProps } from '@/components/input/TextField';
import { parseTypedDecimal } from '@/domain/rules/decimals';

interface TypedNumber {
  text: string;
  value: number | null;
  parseError?: string;
}

function readTypedNumber(text: string, suffix?: string): TypedNumber {
  if (!text.trim()) return { text, value: null };
  const trimmedText = text.trim();
  const hasSuffix = suffix && trimmedText.toLowerCase().endsWith(suffix.toLowerCase());
  const result = parseTypedDecimal(hasSuffix ? trimmedText.slice(0, -suffix.length) : text);
  return result.success ? { text, value: result.value } : { text, value: NaN, parseError: result.message };
}

/** The form holds a number, null for empty text, or NaN (which every schema rejects) for unreadable text. */
export function FormDecimalField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FieldBinding<Input, Output> & Omit<TextFieldProps, BoundProp>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [lastTyped, setLastTyped] = useState(() => readTypedNumber(''));
  const [isEditing, setIsEditing] = useState(false);
  // The values differ when the form set this one, through a default, `reset` or `setValue`.
  const shown: TypedNumber = Object.is(lastTyped.value, value)
    ? lastTyped
    : { text: String(value ?? ''), value };
  const showsError = fieldState.invalid || !isEditing;

  function handleChangeText(text: string): void {
    const typedNumber = readTypedNumber(text, textFieldProps.suffix);
    setIsEditing(true);
    setLastTyped(typedNumber);
    onChange(typedNumber.value);
  }

  function handleBlur(): void {
    setIsEditing(false);
    onBlur();
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      {...textFieldProps}
      ref={ref}
      value={shown.text}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      error={showsError ? (shown.parseError ?? fieldState.error?.message) : undefined}
    />
  );
}
