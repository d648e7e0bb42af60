import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CompaRatioChip } from '@/components/CompaRatioChip';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { SalaryRangeBar, type SalaryWithRange } from '@/components/SalaryRangeBar';
import type { CompensationWorker } from '@/domain/api/analytics';
import { formatCompactMoney, formatCompactNumber, formatMoney } from '@/utils/formatNumbers';

type PaidWorker = CompensationWorker & SalaryWithRange & { currency: string; compaRatio: number };

function hasPayRecord(worker: CompensationWorker): worker is PaidWorker {
  return worker.baseSalary !== null;
}

/** For example "Within €45k–65k". */
function describeRangePosition({ baseSalary, rangeMin, rangeMax, currency }: PaidWorker): string {
  const range = `${formatCompactMoney(rangeMin, currency)}–${formatCompactNumber(rangeMax)}`;
  if (baseSalary < rangeMin) return `Below ${range}`;
  return baseSalary > rangeMax ? `Above ${range}` : `Within ${range}`;
}

export function PayRow({ worker }: { worker: CompensationWorker }): ReactElement {
  if (!hasPayRecord(worker))
    return <WorkerLinkRow worker={worker} lines={[`${worker.jobTitle} · ${worker.orgUnitName}`]} />;
  const salary = formatMoney(worker.baseSalary, worker.currency);
  return (
    <WorkerLinkRow
      worker={worker}
      lines={[`Level ${worker.jobLevel} · ${salary}`, describeRangePosition(worker)]}
      trailing={
        <View className="items-center gap-1.5">
          <CompaRatioChip compaRatio={worker.compaRatio} />
          <SalaryRangeBar pay={worker} size="small" />
        </View>
      }
    />
  );
}
