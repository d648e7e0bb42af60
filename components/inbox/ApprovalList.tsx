import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/query/QueryList';
import { Touchable } from '@/components/Touchable';
import type { PendingApproval } from '@/domain/api/approvals';
import { formatFullName } from '@/domain/rules/names';
import type { PendingApprovalsQuery } from '@/hooks/inbox/approvals';
import { useFocusAfterRemoval } from '@/hooks/useBrowserFocus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { ApprovalSummary } from './ApprovalSummary';
import { DecisionButtons, type DecisionControls } from './DecisionButtons';
import { SwipeableRow } from './SwipeableRow';

interface SharedCardProps {
  openRequestId: string | undefined;
  controls: DecisionControls;
  onOpenRequest: (requestId: string) => void;
  onMarkRead: (requestId: string) => Promise<void>;
}

function ApprovalCard({
  approval,
  openRequestId,
  controls,
  onOpenRequest,
  onMarkRead,
}: SharedCardProps & { approval: PendingApproval }): ReactElement {
  const isOnline = useIsOnline();
  const isOpen = approval.id === openRequestId;
  return (
    <SwipeableRow
      actionLabel="Mark read"
      actionIcon="mail-open-outline"
      onSwipe={() => onMarkRead(approval.id)}
    >
      {(isSwiping) => (
        <View className={`rounded-control ${isOpen ? 'bg-primary-tint' : 'bg-inset'}`}>
          <View className="flex-row items-center">
            <Touchable
              selected={isOpen}
              disabled={isSwiping}
              ignoresSecondTap
              onPress={() => onOpenRequest(approval.id)}
              className={`flex-1 rounded-control pb-2.5 pl-4 pt-3.5 web:-outline-offset-2 ${approval.read ? 'pr-4' : 'pr-0'}`}
            >
              <ApprovalSummary approval={approval} />
            </Touchable>
            {!approval.read && (
              <IconButton
                icon="mail-open-outline"
                color="muted"
                label={`Mark read: ${formatFullName(approval.requester)}`}
                disabled={!isOnline || isSwiping}
                onPress={() => onMarkRead(approval.id)}
                className="mr-1"
              />
            )}
          </View>
          <View className="px-4 pb-3.5">
            <DecisionButtons inList approval={approval} controls={controls} disabled={isSwiping} />
          </View>
        </View>
      )}
    </SwipeableRow>
  );
}

export function NoApprovalsState(): ReactElement {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="Nothing to approve"
      message="Time off requests that are yours to decide arrive here."
    />
  );
}

export function ApprovalList({
  query,
  ...cardProps
}: SharedCardProps & { query: PendingApprovalsQuery }): ReactElement {
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const listRef = useFocusAfterRemoval(query.data?.total ?? 0);
  return (
    <View ref={listRef} tabIndex={-1} className="flex-1 web:outline-none">
      <QueryList
        query={query}
        separator="gap"
        getKey={({ id }) => id}
        empty={<NoApprovalsState />}
        onRefresh={refetchVisibleQueries}
        renderItem={(approval) => <ApprovalCard key={approval.id} approval={approval} {...cardProps} />}
      />
    </View>
  );
}
