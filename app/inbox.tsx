import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ApprovalList } from '@/components/inbox/ApprovalList';
import { BulkApprovalList } from '@/components/inbox/BulkApprovalList';
import { DenyDialog } from '@/components/inbox/DenyDialog';
import { InboxHeaderActions } from '@/components/inbox/InboxHeaderActions';
import { InboxItemList } from '@/components/inbox/InboxItemList';
import { RequestPane } from '@/components/inbox/RequestPane';
import { useInboxActions } from '@/components/inbox/useInboxActions';
import { useOpenRequest } from '@/components/inbox/useOpenRequest';
import { InlineMessage } from '@/components/InlineMessage';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import type { Approval } from '@/domain/api/approvals';
import { idField } from '@/domain/api/fields';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@/domain/api/inbox';
import { useDecisions, usePendingApprovals } from '@/hooks/inbox/approvals';
import { useInboxCounts } from '@/hooks/inbox/items';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { pushParam } from '@/lib/paramHistory';
import type { TabScreenProps } from '@/types/navigation';

const SEGMENT_LABELS: Record<NotificationCategory, string> = {
  notification: 'Notifications',
  alert: 'Alerts',
  approval: 'Approvals',
};
const SEGMENTS_BY_PRIORITY: NotificationCategory[] = ['approval', 'notification', 'alert'];

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const counts = useInboxCounts();
  // It is chosen once, so that the segment does not change when its last item is read.
  const [defaultSegment] = useState(SEGMENTS_BY_PRIORITY.find((name) => counts[name] > 0) ?? 'notification');
  const segment = NOTIFICATION_CATEGORIES.find((name) => name === route.params?.segment) ?? defaultSegment;
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const isListNarrow = layout === 'tabletPortrait';
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const approvalsQuery = usePendingApprovals();
  const actions = useInboxActions();
  const [isSelecting, setIsSelecting] = useState(false);
  const [approvalToDeny, setApprovalToDeny] = useState<Approval | null>(null);

  const { openRequestId, openApproval } = useOpenRequest({
    addressedRequestId: idField.safeParse(route.params?.requestId).data,
    opensFirstByDefault: segment === 'approval' && !isPhone,
    approvalsQuery,
    setAddressedRequestId: openRequest,
    markRequestRead: actions.markRequestRead,
  });

  function openRequest(requestId: string | undefined): void {
    // On a phone the request covers the list, so Back closes it.
    if (isPhone && requestId) navigation.dispatch(pushParam('requestId', requestId));
    else navigation.setParams({ requestId });
  }

  const decisions = useDecisions((decidedIds) => {
    if (openRequestId && decidedIds.includes(openRequestId)) openRequest(undefined);
  });
  const controls = { ...decisions, startDenial: setApprovalToDeny };

  function clearErrors(): void {
    decisions.clearError();
    actions.clearError();
  }

  function resetList(): void {
    clearErrors();
    setIsSelecting(false);
  }

  function openSegment(nextSegment: NotificationCategory): void {
    resetList();
    navigation.setParams({ segment: nextSegment, requestId: undefined });
  }

  // Home's card must lead to the Approve buttons, not to a selection or an error from the last visit.
  const handleBlur = useEffectEvent(() => startTransition(resetList));
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  // A list mounts and measures all its visible rows in one task, so the rest of the screen appears first.
  const isListMounted = useDeferredValue(true, false);

  function renderList(): ReactElement {
    const listProps = { openRequestId, onOpenRequest: openRequest };
    if (segment !== 'approval')
      return <InboxItemList key={segment} {...listProps} category={segment} actions={actions} />;
    const approvalProps = { ...listProps, query: approvalsQuery, controls };
    if (isSelecting) return <BulkApprovalList {...approvalProps} onClose={() => setIsSelecting(false)} />;
    return <ApprovalList {...approvalProps} onMarkRead={actions.markRequestRead} />;
  }

  const segments = (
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
  );
  const listActions = (
    <InboxHeaderActions
      canSelect={segment === 'approval' && counts.approval > 1}
      isSelecting={isSelecting}
      onToggleSelecting={() => setIsSelecting(!isSelecting)}
      onMarkAllRead={actions.markAllRead}
    />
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
      {isListNarrow && segments}
      <SplitView
        list={
          <>
            {!isListNarrow && segments}
            {isListMounted && renderList()}
          </>
        }
        detail={
          openRequestId ? (
            <RequestPane
              key={openRequestId}
              requestId={openRequestId}
              listedApproval={openApproval}
              controls={isSelecting ? null : controls}
            />
          ) : null
        }
        placeholder={
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title="Nothing open"
            message="The details of a request show here when you open it."
          />
        }
        backLabel={`Back to ${SEGMENT_LABELS[segment]}`}
        onCloseDetail={() => openRequest(undefined)}
      />
      {approvalToDeny && (
        <DenyDialog
          approval={approvalToDeny}
          sendDecision={decisions.sendDecision}
          onClose={() => setApprovalToDeny(null)}
        />
      )}
    </Screen>
  );
}
