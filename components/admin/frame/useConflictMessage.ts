import { useState } from 'react';
import { formatConcurrentChanges, listFieldChanges } from '@/components/admin/fieldChanges';

/** Describes how `record` has changed since the first render, or returns null. */
export function useConflictMessage(record: object): string | null {
  const [initialRecord] = useState(record);
  return formatConcurrentChanges(listFieldChanges(initialRecord, record));
}
