import type { ReactElement } from 'react';
import { Columns } from '@/components/Columns';
import { WriteButton } from '@/components/WriteButton';
import type { Approval } from '@/domain/api/approvals';
import { formatDateRange } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { Decisions } from '@/hooks/approvals';
import { useToday } from '@/hooks/useToday';

const MIN_BUTTON_WIDTH = 104;

export interface DecisionControls extends Pick<Decisions, 'approve' | 'approvingIds'> {
  startDenial: (approval: Approval) => void;
}

interface DecisionButtonsProps {
  approval: Approval;
  controls: DecisionControls;
  /** In a list the buttons are outlined, and their accessible names identify the request. */
  inList?: boolean;
  disabled?: boolean;
}

export function DecisionButtons({
  approval,
  controls,
  inList,
  disabled,
}: DecisionButtonsProps): ReactElement {
  const dates = formatDateRange(approval.startDate, approval.endDate, useToday());
  const nameSuffix = inList ? `: ${formatFullName(approval.requester)}, ${dates}` : '';
  const isApproving = controls.approvingIds.includes(approval.id);
  return (
    <Columns minWidth={MIN_BUTTON_WIDTH}>
      <WriteButton
        label="Deny"
        aria-label={`Deny${nameSuffix}`}
        variant={inList ? 'outline' : 'outlineDanger'}
        disabled={disabled || isApproving}
        ignoresSecondTap
        onPress={() => controls.startDenial(approval)}
      />
      <WriteButton
        label="Approve"
        aria-label={`Approve${nameSuffix}`}
        variant={inList ? 'outlinePrimary' : 'primary'}
        disabled={disabled}
        loading={isApproving}
        ignoresSecondTap
        onPress={() => controls.approve([approval])}
      />
    </Columns>
  );
}
