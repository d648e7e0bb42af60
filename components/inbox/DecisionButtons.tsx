import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/layout/Columns';
import { OfflineCaption } from '@/components/WriteButton';
import type { Approval } from '@/domain/api/approvals';
import { formatDateRange } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { Decisions } from '@/hooks/inbox/approvals';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';

const MIN_BUTTON_WIDTH = 104;

export interface DecisionControls extends Pick<Decisions, 'submitApprovals' | 'approvingIds'> {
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
  const isDisabled = !useIsOnline() || disabled;
  const isApproving = controls.approvingIds.includes(approval.id);
  return (
    <View className="gap-1">
      <Columns minWidth={MIN_BUTTON_WIDTH}>
        <Button
          label="Deny"
          aria-label={`Deny${nameSuffix}`}
          variant={inList ? 'outline' : 'outlineDanger'}
          disabled={isDisabled || isApproving}
          ignoresSecondTap
          onPress={() => controls.startDenial(approval)}
        />
        <Button
          label="Approve"
          aria-label={`Approve${nameSuffix}`}
          variant={inList ? 'outlinePrimary' : 'primary'}
          disabled={isDisabled}
          loading={isApproving}
          ignoresSecondTap
          onPress={() => controls.submitApprovals([approval])}
        />
      </Columns>
      <OfflineCaption />
    </View>
  );
}
