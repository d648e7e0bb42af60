import { formatTimestamp } from '@/utils/formatTimes';

/** For example "4 June 2027, 14:05 · Edited". */
export function describeRevision({ createdAt, updatedAt }: { createdAt: string; updatedAt: string }): string {
  return `${formatTimestamp(createdAt)}${updatedAt === createdAt ? '' : ' · Edited'}`;
}
