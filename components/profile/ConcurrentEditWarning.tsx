import { useState, type ReactElement } from 'react';
import { InlineMessage } from '@/components/InlineMessage';

interface ConcurrentEditWarningProps {
  /** The latest copy of the record that is being edited. */
  record: { body: string; version: number };
}

/** Shows the stored text once its version differs from the one that the editor opened with. */
export function ConcurrentEditWarning({ record }: ConcurrentEditWarningProps): ReactElement | null {
  const [initialVersion] = useState(record.version);
  if (record.version === initialVersion) return null;
  return (
    <InlineMessage
      tone="warning"
      message={`You changed this elsewhere. Saving replaces that version:\n“${record.body}”`}
    />
  );
}
