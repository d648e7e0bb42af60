import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import type { RequestStatus } from '@/domain/rules/timeOff';

export interface Marker {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STATUS_MARKERS: Record<RequestStatus, Marker> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark' },
  denied: { label: 'Denied', tone: 'error', icon: 'close' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'remove' },
};

export const HOLIDAY_MARKER: Marker = { label: 'Public holiday', tone: 'info', icon: 'flag-outline' };

export function RequestStatusChip({ status }: { status: RequestStatus }): ReactElement {
  const { label, tone } = STATUS_MARKERS[status];
  return <StatusChip label={label} tone={tone} />;
}
