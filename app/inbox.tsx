import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ApprovalList } from '@/components/inbox/ApprovalList';
import { BulkApprovalList } from '@/components/inbox/BulkApprovalList';
import { DenyDialog } from '@/components/inbox/DenyDialog';
import { InboxItemList } from '@/components/inbox/InboxItemList';
import { RequestPane } from '@/components/inbox/RequestPane';
import { useInboxActions } from '@/components/inbox/useInboxActions';
import { InlineMessage } from '@/components/InlineMessage';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SplitView } from '@/components/SplitView';
import type { Approval } from '@/domain/api/approvals';
import { idField } from '@/domain/api/fields';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@/domain/api/inbox';
import { useDecisions, usePendingApprovals } from '@/hooks/approvals';
import { useInboxCounts } from '@/hooks/inbox';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { TabScreenProps } from '@/types/navigation';

const SEGMENT_LABELS: Record<NotificationCategory, string> = {
  notification: 'Notifications',
  alert: 'Alerts',
  approval: 'Approvals',
};

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const segment = NOTIFICATION_CATEGORIES.find((name) => name === route.params?.segment) ?? 'notification';
  const chosenRequestId = idField.safeParse(route.params?.requestId).data;
  const isPhone = useLayout() === 'phone';
  const isVisible = useIsScreenVisible();
  const offlineReason = useOfflineReason();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const counts = useInboxCounts();
  const approvalsQuery = usePendingApprovals();
  const actions = useInboxActions();
  const [isSelecting, setIsSelecting] = useState(false);
  const [denial, setDenial] = useState<{ approval: Approval; visible: boolean }>();

  const approvals = approvalsQuery.data?.items ?? [];
  const defaultRequestId = segment === 'approval' && !isPhone ? approvals[0]?.id : undefined;
  const openRequestId = chosenRequestId ?? defaultRequestId;
  const openApproval = approvals.find(({ id }) => id === openRequestId);

  function openRequest(requestId: string | undefined): void {
    navigation.setParams({ requestId });
  }

  const decisions = useDecisions((decidedIds) => {
    if (openRequestId && decidedIds.includes(openRequestId)) openRequest(undefined);
  });
  const controls = {
    ...decisions,
    startDenial: (approval: Approval) => setDenial({ approval, visible: true }),
  };

  // Once pinned, a request that is settled elsewhere says so, and is not replaced while it is being read.
  const requestIdToPin = isVisible && !chosenRequestId && !approvalsQuery.isFetching && defaultRequestId;
  useEffect(() => {
    if (requestIdToPin) navigation.setParams({ requestId: requestIdToPin });
  }, [navigation, requestIdToPin]);

  const unreadRequestId = isVisible && !offlineReason && openApproval?.read === false && chosenRequestId;
  const markRequestRead = useEffectEvent(actions.markRequestRead);
  useEffect(() => {
    if (unreadRequestId) void markRequestRead(unreadRequestId);
  }, [unreadRequestId]);

  function clearErrors(): void {
    decisions.clearError();
    actions.clearError();
  }

  function openSegment(nextSegment: NotificationCategory): void {
    clearErrors();
    setIsSelecting(false);
    navigation.setParams({ segment: nextSegment, requestId: undefined });
  }

  // Home's card must lead to the Approve buttons, not to a selection that was left open.
  useEffect(() => navigation.addListener('blur', () => setIsSelecting(false)), [navigation]);

  function renderList(): ReactElement {
    const listProps = { openRequestId, onOpenRequest: openRequest };
    if (segment !== 'approval')
      return <InboxItemList key={segment} {...listProps} category={segment} actions={actions} />;
    const approvalProps = { ...listProps, query: approvalsQuery, controls };
    if (isSelecting) return <BulkApprovalList {...approvalProps} onClose={() => setIsSelecting(false)} />;
    return <ApprovalList {...approvalProps} onMarkRead={actions.markRequestRead} />;
  }

  const listActions = (
    <>
      {segment === 'approval' && counts.approval > 1 && (
        <Pill
          icon="checkbox-outline"
          label="Select several"
          selected={isSelecting}
          disabled={Boolean(offlineReason)}
          onPress={() => setIsSelecting(!isSelecting)}
        />
      )}
      <Pill
        icon="checkmark-done-outline"
        label="Mark all read"
        disabled={Boolean(offlineReason)}
        onPress={actions.markAllRead}
      />
      {offlineReason && <AppText variant="caption">{offlineReason}</AppText>}
    </>
  );

  return (
    <Screen
      title="Inbox"
      scroll={false}
      onRefresh={refetchVisibleQueries}
      actions={isPhone && openRequestId ? null : listActions}
    >
      <InlineMessage
        message={decisions.errorMessage ?? actions.errorMessage}
        action={{ label: 'Close', onPress: clearErrors }}
      />
      <SplitView
        list={
          <>
            <SegmentedControl
              label="Inbox segments"
              options={NOTIFICATION_CATEGORIES.map((value) => ({
                value,
                label: SEGMENT_LABELS[value],
                count: counts[value],
              }))}
              value={segment}
              onChange={openSegment}
            />
            {renderList()}
          </>
        }
        detail={
          openRequestId ? (
            <RequestPane
              key={openRequestId}
              requestId={openRequestId}
              listedApproval={openApproval}
              controls={controls}
            />
          ) : null
        }
        placeholder={
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title="Nothing open"
            message="Choose an item to see what it is about."
          />
        }
        backLabel={`Back to ${SEGMENT_LABELS[segment]}`}
        onCloseDetail={() => openRequest(undefined)}
      />
      {denial && (
        <DenyDialog
          {...denial}
          sendDecision={decisions.sendDecision}
          onClose={() => setDenial({ ...denial, visible: false })}
        />
      )}
    </Screen>
  );
}
