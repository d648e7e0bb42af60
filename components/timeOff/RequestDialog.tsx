import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Confirmation } from '@/components/dialog/ConfirmPanel';
import { Dialog } from '@/components/dialog/Dialog';
import { Fact } from '@/components/Fact';
import { StatTile } from '@/components/StatTile';
import { WriteButton } from '@/components/WriteButton';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { countWeekdays, formatDateRange } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { canCancelRequest, formatHours, formatRequestSummary } from '@/domain/rules/timeOff';
import { useCancelRequest } from '@/hooks/timeOff/mutations';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import { getErrorMessage } from '@/lib/apiError';
import { formatTimestamp } from '@/utils/formatTimes';
import { showToast } from '@/utils/toast';
import { describeRequestProgress } from './RequestList';
import { RequestStatusChip } from './RequestStatusChip';

function RequestDetails({ request }: { request: TimeOffRequest }): ReactElement {
  const weekdayCount = countWeekdays(request.startDate, request.endDate);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <RequestStatusChip status={request.status} />
        <AppText className="shrink">{describeRequestProgress(request)}</AppText>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          value={formatCount(weekdayCount, 'day')}
          label={`${formatHours(request.hoursPerDay)} a day`}
        />
        <StatTile value={formatHours(request.totalHours)} label={request.typeName} />
      </View>
      {request.comment ? <Fact label="Comment" value={request.comment} /> : null}
      <Fact label="Submitted" value={formatTimestamp(request.createdAt)} />
      {request.decidedAt ? <Fact label="Decided" value={formatTimestamp(request.decidedAt)} /> : null}
    </>
  );
}

interface RequestDialogProps {
  request: TimeOffRequest | undefined;
  /** Shown while `request` is undefined. */
  placeholder: ReactElement;
  onClose: () => void;
}

export function RequestDialog({ request, placeholder, onClose }: RequestDialogProps): ReactElement {
  const today = useToday();
  const viewerId = useSignedInWorker().id;
  const offlineReason = useOfflineReason();
  const cancellation = useCancelRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const canCancel = request?.workerId === viewerId && canCancelRequest(request, today);

  function finishCancellation(): void {
    onClose();
    showToast('Request cancelled');
  }

  function closeConfirmation(): void {
    cancellation.reset();
    setIsConfirming(false);
  }

  const confirmation: Confirmation | undefined = request && {
    title: 'Cancel this request?',
    message: `${formatRequestSummary(request, today)}. The hours go back to your balance.`,
    icon: 'calendar-clear-outline',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    loading: cancellation.isPending,
    error: cancellation.error && getErrorMessage(cancellation.error),
    disabledReason: offlineReason,
    onConfirm: () => cancellation.mutate({ params: { id: request.id } }, { onSuccess: finishCancellation }),
    onCancel: closeConfirmation,
  };

  return (
    <Dialog
      visible
      size="small"
      title={request ? formatDateRange(request.startDate, request.endDate, today) : 'Request'}
      onClose={onClose}
      confirmation={isConfirming ? confirmation : null}
      footer={
        canCancel && (
          <WriteButton variant="outlineDanger" label="Cancel request" onPress={() => setIsConfirming(true)} />
        )
      }
    >
      {request ? <RequestDetails request={request} /> : placeholder}
      {request?.status === 'approved' && !canCancelRequest(request, today) && (
        <AppText variant="caption">Approved time off can only be cancelled before its start date.</AppText>
      )}
    </Dialog>
  );
}
