import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { InlineMessage } from '@/components/InlineMessage';
import { QueryContent } from '@/components/query/QueryContent';
import { SkeletonRows } from '@/components/Skeleton';
import { getErrorMessage, hasErrorStatus } from '@/lib/apiError';

interface PreviewContentProps<Data> {
  /** From `useFormPreview`. */
  query: UseQueryResult<Data> | null;
  /** Shown while the form is incomplete. */
  prompt: string;
  children: (data: Data) => ReactNode;
}

/** What a bulk action would change, or why it would be refused. */
export function PreviewContent<Data>({ query, prompt, children }: PreviewContentProps<Data>): ReactElement {
  if (!query) return <InlineMessage tone="info" icon="eye-outline" message={prompt} />;
  if (hasErrorStatus(query.error, 422)) return <InlineMessage message={getErrorMessage(query.error)} />;
  return (
    <QueryContent query={query} skeleton={<SkeletonRows count={3} />}>
      {children}
    </QueryContent>
  );
}
