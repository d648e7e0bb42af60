import compact from 'lodash/compact';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import { formatFieldChange, listFieldChanges } from '@/components/admin/fieldChanges';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import type { CompensationRecord } from '@/domain/api/compensation';
import type { JobPeriod } from '@/domain/api/roster';
import { formatMoney, formatPercent, formatRatio } from '@/utils/formatNumbers';

export interface TimelineEvent {
  date: string;
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
}

function buildJobEvent(period: JobPeriod, previousPeriod: JobPeriod | undefined): TimelineEvent {
  const { startDate: date, jobTitle, jobLevel, orgUnitName, managerName } = period;
  if (period.startsWithHire || !previousPeriod) {
    const details = compact([`Level ${jobLevel}`, orgUnitName, managerName && `Reporting to ${managerName}`]);
    const title = `${previousPeriod ? 'Rehired' : 'Hired'} as ${jobTitle}`;
    return {
      date,
      title: period.startsWithHire ? title : jobTitle,
      detail: details.join(' · '),
      icon: 'enter-outline',
      tone: 'primary',
    };
  }
  const changes = listFieldChanges(
    omit(previousPeriod, 'startDate', 'endDate'),
    omit(period, 'startDate', 'endDate'),
  );
  return {
    date,
    title: 'Job changed',
    detail: changes.map(formatFieldChange).join('\n'),
    icon: 'briefcase-outline',
    tone: 'info',
  };
}

function buildExitEvents({ endsWithExit, endDate }: JobPeriod): TimelineEvent[] {
  return endsWithExit && endDate
    ? [{ date: endDate, title: 'Exit', icon: 'exit-outline', tone: 'neutral' }]
    : [];
}

function buildPayEvent(
  record: CompensationRecord,
  previousRecord: CompensationRecord | undefined,
): TimelineEvent {
  const { effectiveDate, baseSalary, currency, compaRatio } = record;
  const salaryChangeRatio =
    previousRecord?.currency === currency ? baseSalary / previousRecord.baseSalary - 1 : 0;
  const details = compact([
    salaryChangeRatio !== 0 &&
      `${salaryChangeRatio > 0 ? 'Up' : 'Down'} ${formatPercent(Math.abs(salaryChangeRatio))}`,
    `Compa-ratio ${formatRatio(compaRatio)}`,
  ]);
  return {
    date: effectiveDate,
    title: `${formatMoney(baseSalary, currency)} a year`,
    detail: details.join(' · '),
    icon: 'cash-outline',
    tone: 'success',
  };
}

/** Both lists, and the result, are newest first. */
export function buildTimelineEvents(periods: JobPeriod[], payRecords: CompensationRecord[]): TimelineEvent[] {
  const payEvents = payRecords.map((record, index) => buildPayEvent(record, payRecords[index + 1]));
  const jobEvents = periods.flatMap((period, index) => [
    ...buildExitEvents(period),
    buildJobEvent(period, periods[index + 1]),
  ]);
  return orderBy([...payEvents, ...jobEvents], 'date', 'desc');
}
