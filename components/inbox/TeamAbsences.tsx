import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { AbsenceTimeline } from '@/components/timeOff/AbsenceTimeline';
import type { ApprovalDetail } from '@/domain/api/approvals';
import { getWorkWeek } from '@/domain/rules/dates';
import type { DateRange } from '@/domain/rules/timeOff';
import { formatNumber } from '@/utils/formatNumbers';

function describePeriod({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return 'that day';
  const week = getWorkWeek(startDate);
  return startDate === week.startDate && endDate === week.endDate ? 'that week' : 'on those days';
}

/** The request beside the time off of the requester's teammates. */
export function TeamAbsences({ approval }: { approval: ApprovalDetail }): ReactElement {
  const { size, absentCount, absentWorkers } = approval.team;
  const requester = { ...approval.requester, location: approval.requesterLocation, absences: [approval] };
  return (
    <View className="gap-3 pt-1">
      <SectionHeader
        title={`The team ${describePeriod(approval)}`}
        subtitle={
          absentCount > absentWorkers.length ? `Showing the first ${absentWorkers.length}` : undefined
        }
        actions={
          absentCount > 0 ? (
            <StatusChip
              tone="info"
              label={`${formatNumber(absentCount)} of ${formatNumber(size)} also away`}
            />
          ) : (
            <StatusChip tone="success" label="Nobody else away" />
          )
        }
      />
      <AbsenceTimeline
        range={approval}
        workers={[requester, ...absentWorkers]}
        holidays={approval.holidays}
      />
    </View>
  );
}
