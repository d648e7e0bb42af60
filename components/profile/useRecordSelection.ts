import { useState } from 'react';

export type RecordAction = 'edit' | 'delete';

export interface RecordSelection<Item> {
  action: RecordAction;
  record: Item;
}

/**
 * The record whose dialog is open. It follows `items`, so that an editor sees a newer version, and it
 * outlasts a removal from `items`, so that typed text is not lost.
 */
export function useRecordSelection<Item extends { id: string }>(
  items: Item[] | undefined,
): [RecordSelection<Item> | null, (selection: RecordSelection<Item> | null) => void] {
  const [selection, setSelection] = useState<RecordSelection<Item> | null>(null);
  if (!selection) return [null, setSelection];
  const record = items?.find(({ id }) => id === selection.record.id) ?? selection.record;
  return [{ ...selection, record }, setSelection];
}
