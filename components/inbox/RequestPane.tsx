import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { DetailPane } from '@/components/layout/DetailPane';
import { QueryContent } from '@/components/query/QueryContent';
import { RequestStatusChip } from '@/components/timeOff/RequestStatusChip';
import { Touchable } from '@/components/Touchable';
import type { Approval } from '@/domain/api/approvals';
import { formatFullName } from '@/domain/rules/names';
import { isLiveStatus } from '@/domain/rules/timeOff';
import { useApprovalDetail } from '@/hooks/inbox/approvals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { DecisionButtons, type DecisionControls } from './DecisionButtons';
import { RequestFacts } from './RequestFacts';
import { TeamAbsences } from './TeamAbsences';

interface RequestPaneProps {
  requestId: string;
  /** The request's row in the list of pending approvals, shown while its detail is loading or offline. */
  listedApproval: Approval | undefined;
  /** Null hides the decision buttons, which could be mistaken for those of a selection. */
  controls: DecisionControls | null;
}

function describeStatus(
  { status, assigneeName, approverId, approverName }: Approval,
  viewerId: string,
): string {
  if (status === 'pending') return `This request is waiting for ${assigneeName ?? 'an administrator'}.`;
  if (status === 'cancelled') return 'This request was cancelled.';
  if (approverId === viewerId) return `You have already ${status} this request.`;
  return `This request was ${status} by ${approverName ?? 'someone else'}.`;
}

function RequesterHeader({ approval }: { approval: Approval }): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  const { requester, requesterLocation, status } = approval;
  return (
    <Touchable
      role="link"
      onPress={() => openWorkerProfile(requester.id)}
      className="flex-row items-center gap-3 rounded-control"
    >
      <Avatar person={requester} size={64} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[10rem]">
          <AppText variant="figure">{formatFullName(requester)}</AppText>
          <AppText color="muted">
            {[requester.jobTitle, requesterLocation].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <RequestStatusChip status={status} />
      </View>
    </Touchable>
  );
}

/** A time off request in any status, for its approver or its requester. */
export function RequestPane({ requestId, listedApproval, controls }: RequestPaneProps): ReactElement {
  const viewer = useSignedInWorker();
  const { openTab } = useAppNavigation();
  const query = useApprovalDetail(requestId);
  const approval = query.data ?? listedApproval;
  const canDecide = query.data?.canDecide ?? Boolean(listedApproval);
  const isOwnRequest = approval?.workerId === viewer.id;

  function renderFooter(): ReactElement | null {
    if (approval && canDecide) return controls && <DecisionButtons approval={approval} controls={controls} />;
    if (!isOwnRequest) return null;
    return (
      <Button variant="outline" label="Open in Time Off" onPress={() => openTab('TimeOff', { requestId })} />
    );
  }

  return (
    <DetailPane footer={renderFooter()}>
      {approval && (
        <>
          <RequesterHeader approval={approval} />
          {!canDecide && <InlineMessage tone="info" message={describeStatus(approval, viewer.id)} />}
          <RequestFacts approval={approval} />
        </>
      )}
      <QueryContent query={query}>
        {(detail) => !isOwnRequest && isLiveStatus(detail.status) && <TeamAbsences approval={detail} />}
      </QueryContent>
    </DetailPane>
  );
}
