import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SalaryRangeBar } from '@/components/SalaryRangeBar';
import { StatusChip } from '@/components/StatusChip';
import type { CompensationRecord } from '@/domain/api/compensation';
import { formatLongDate } from '@/domain/rules/dates';
import { formatCompactMoney, formatMoney, formatRatio } from '@/utils/formatNumbers';

function PayDetails({ record }: { record: CompensationRecord }): ReactElement {
  const { baseSalary, currency, rangeMin, rangeMid, rangeMax } = record;
  return (
    <>
      <View>
        <AppText variant="figure">{formatMoney(baseSalary, currency)}</AppText>
        <AppText variant="caption">{`Per year, since ${formatLongDate(record.effectiveDate)}`}</AppText>
      </View>
      <View className="gap-1">
        <SalaryRangeBar pay={record} />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="caption">{`Min ${formatCompactMoney(rangeMin, currency)}`}</AppText>
          <AppText variant="caption">{`Max ${formatCompactMoney(rangeMax, currency)}`}</AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusChip tone="primary" label={`Compa-ratio ${formatRatio(record.compaRatio)}`} />
        {baseSalary < rangeMin && <StatusChip tone="warning" label="Below range" />}
        {baseSalary > rangeMax && <StatusChip tone="warning" label="Above range" />}
        <AppText variant="caption">{`Midpoint ${formatMoney(rangeMid, currency)}`}</AppText>
      </View>
    </>
  );
}

export function CurrentPay({ records }: { records: CompensationRecord[] }): ReactElement {
  const latestRecord = records.find(({ status }) => status !== 'scheduled');
  // Records are sorted newest first, so the last scheduled one takes effect next.
  const nextRecord = records.filter(({ status }) => status === 'scheduled').at(-1);
  return (
    <View className="gap-3">
      {latestRecord ? (
        <PayDetails record={latestRecord} />
      ) : (
        <AppText color="muted">No pay record in effect</AppText>
      )}
      {nextRecord && (
        <StatusChip
          tone="info"
          icon="time-outline"
          label={`Scheduled: ${formatMoney(nextRecord.baseSalary, nextRecord.currency)} from ${formatLongDate(nextRecord.effectiveDate)}`}
        />
      )}
    </View>
  );
}
