import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/constants/tokens';
import type { NotificationKind } from '@/domain/api/inbox';

const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  approvalRequested: { icon: 'calendar-outline', tone: 'primary' },
  approvalOverdue: { icon: 'time-outline', tone: 'warning' },
  timeOffCancelled: { icon: 'remove-circle-outline', tone: 'neutral' },
  timeOffApproved: { icon: 'checkmark-circle-outline', tone: 'success' },
  timeOffDenied: { icon: 'close-circle-outline', tone: 'error' },
  lowBalance: { icon: 'hourglass-outline', tone: 'warning' },
  feedbackReceived: { icon: 'chatbubble-ellipses-outline', tone: 'info' },
  adminSelfChange: { icon: 'shield-outline', tone: 'warning' },
};

export function InboxItemIcon({ kind }: { kind: NotificationKind }): ReactElement {
  return <IconTile {...KIND_ICONS[kind]} />;
}
