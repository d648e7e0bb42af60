import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundProp, FieldBinding } from '@/components/form/useSchemaForm';
import { TypeAheadField, type TypeAheadFieldProps } from '@/components/TypeAheadField';

interface FormTypeAheadFieldProps<Item> extends Omit<TypeAheadFieldProps<Item>, BoundProp> {
  /** The item to show when the form, and not the user, set the id. */
  knownItem?: Item | null;
}

/** The form holds the chosen item's id, or null. */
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

  function chooseItem(item: Item | null): void {
    setChosenItem(item);
    onChange(item?.id ?? null);
  }

  return (
    <TypeAheadField
      {...typeAheadProps}
      ref={ref}
      value={[chosenItem, knownItem].find((item) => item?.id === value) ?? null}
      onChange={chooseItem}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
