import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { TypeAheadField, type TypeAheadFieldProps } from '@/components/input/TypeAheadField';

const UNRESOLVED_ID = '';

interface FormTypeAheadFieldProps<Item> extends Omit<TypeAheadFieldProps<Item>, BoundProp | 'typedText'> {
  /** The item to show when the form, and not the user, set the id. */
  knownItem?: Item | null;
}

/** The form holds the chosen item's id, null when empty, or '' (which every schema rejects) for typed text. */
export function FormTypeAheadField<Input extends FieldValues, Output, Item extends { id: string }>({
  control,
  name,
  knownItem,
  ...typeAheadProps
}: FieldBinding<Input, Output> & FormTypeAheadFieldProps<Item>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [chosenItem, setChosenItem] = useState<Item | null>(null);
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text: string): void {
    setTypedText(text);
    if (text) onChange(UNRESOLVED_ID);
  }

  function selectItem(item: Item | null): void {
    setChosenItem(item);
    onChange(item?.id ?? null);
  }

  return (
    <TypeAheadField
      {...typeAheadProps}
      ref={ref}
      value={[chosenItem, knownItem].find((item) => item?.id === value) ?? null}
      onChange={selectItem}
      typedText={value === UNRESOLVED_ID ? typedText : ''}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
