import type { NotificationTargetType } from '@/domain/api/inbox';

interface NotificationTarget {
  recipientId: string;
  targetType: NotificationTargetType;
  targetId: string;
}

/** The app address that an inbox item and its mail both open. */
export function buildTargetPath({ recipientId, targetType, targetId }: NotificationTarget): string {
  switch (targetType) {
    case 'approval':
      return `/inbox?segment=approval&requestId=${targetId}`;
    case 'timeOffRequest':
      return `/time-off?requestId=${targetId}`;
    case 'feedback':
      return `/workers/${recipientId}?tab=feedback`;
    case 'worker':
      return `/admin/audit?workerId=${targetId}`;
  }
}
