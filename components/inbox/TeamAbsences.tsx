import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { AbsenceTimeline } from '@/components/timeOff/AbsenceTimeline';
import type { ApprovalDetail } from '@/domain/api/approvals';
import { countWeekdays, getFirstDayOf } from '@/domain/rules/dates';
import type { DateRange } from '@/domain/rules/timeOff';
import { formatNumber } from '@/utils/formatNumbers';

const WEEKDAYS_PER_WEEK = 5;

function describePeriod({ startDate, endDate }: DateRange): string {
  const weekdayCount = countWeekdays(startDate, endDate);
  if (weekdayCount === 1) return 'that day';
  const isOneWeek = getFirstDayOf('isoWeek', startDate) === getFirstDayOf('isoWeek', endDate);
  return isOneWeek && weekdayCount === WEEKDAYS_PER_WEEK ? 'that week' : 'on those days';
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
