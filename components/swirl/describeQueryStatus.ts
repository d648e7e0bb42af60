import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '@/lib/apiError';

/** One line for a lens or highlight whose query has no data. */
export function describeQueryStatus({ error, isPaused }: UseQueryResult): string {
  if (error) return getErrorMessage(error);
  return isPaused ? 'Not available offline' : 'Counting…';
}
