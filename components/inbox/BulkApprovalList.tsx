import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormFooter } from '@/components/form/FormFooter';
import { Checkbox } from '@/components/input/Checkbox';
import { QueryList } from '@/components/query/QueryList';
import { Touchable } from '@/components/Touchable';
import { WriteButton } from '@/components/WriteButton';
import type { PendingApproval } from '@/domain/api/approvals';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import { formatDateRange } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { PendingApprovalsQuery } from '@/hooks/inbox/approvals';
import { useToday } from '@/hooks/useToday';
import { NoApprovalsState } from './ApprovalList';
import { ApprovalSummary } from './ApprovalSummary';
import type { DecisionControls } from './DecisionButtons';

interface BulkApprovalListProps {
  query: PendingApprovalsQuery;
  openRequestId: string | undefined;
  controls: DecisionControls;
  onOpenRequest: (requestId: string) => void;
  onClose: () => void;
}

/** The pending requests with checkboxes, to approve several at once. */
export function BulkApprovalList({
  query,
  openRequestId,
  controls,
  onOpenRequest,
  onClose,
}: BulkApprovalListProps): ReactElement {
  const today = useToday();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { items: approvals = [], total = 0 } = query.data ?? {};
  const selection = approvals.filter(({ id }) => selectedIds.includes(id));
  const batchIds = approvals.slice(0, MAX_PAGE_SIZE).map(({ id }) => id);
  const isOverLimit = selection.length > MAX_PAGE_SIZE;

  async function approveSelection(): Promise<void> {
    if (await controls.submitApprovals(selection)) onClose();
  }

  function renderRow(approval: PendingApproval): ReactElement {
    const { id, requester, startDate, endDate } = approval;
    const isOpen = id === openRequestId;
    return (
      <View
        className={`flex-row items-center rounded-control pl-1 ${isOpen ? 'bg-primary-tint' : 'bg-inset'}`}
      >
        <Checkbox
          hideLabel
          label={`${formatFullName(requester)}, ${formatDateRange(startDate, endDate, today)}`}
          value={selectedIds.includes(id)}
          onChange={() => setSelectedIds((current) => xor(current, [id]))}
        />
        <Touchable
          selected={isOpen}
          onPress={() => onOpenRequest(id)}
          className="flex-1 rounded-control py-3.5 pl-1 pr-4"
        >
          <ApprovalSummary approval={approval} />
        </Touchable>
      </View>
    );
  }

  return (
    <>
      <View className="pl-[15px] pr-2">
        <Checkbox
          label={total > batchIds.length ? `Select the first ${batchIds.length}` : 'Select all'}
          value={batchIds.length > 0 && batchIds.every((id) => selectedIds.includes(id))}
          onChange={(isChecked) => setSelectedIds(isChecked ? batchIds : [])}
        />
      </View>
      <QueryList
        query={query}
        separator="gap"
        getKey={({ id }) => id}
        empty={<NoApprovalsState />}
        renderItem={renderRow}
      />
      <FormFooter onCancel={onClose} error={isOverLimit ? `Choose up to ${MAX_PAGE_SIZE} at a time` : null}>
        <WriteButton
          label={selection.length > 0 ? `Approve ${selection.length}` : 'Approve'}
          disabled={selection.length === 0 || isOverLimit}
          loading={controls.approvingIds.length > 0}
          onPress={approveSelection}
        />
      </FormFooter>
    </>
  );
}
