import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SalaryRangeBar, type SalaryWithRange } from '@/components/SalaryRangeBar';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import type { CompensationWorker } from '@/domain/api/analytics';
import { HIGH_COMPA_RATIO, LOW_COMPA_RATIO } from '@/domain/rules/lenses';
import { formatCompactMoney, formatCompactNumber, formatMoney, formatRatio } from '@/utils/formatNumbers';
import { WorkerRow } from './WorkerRow';

type PaidWorker = CompensationWorker & SalaryWithRange & { currency: string; compaRatio: number };

function hasPayRecord(worker: CompensationWorker): worker is PaidWorker {
  return worker.baseSalary !== null;
}

function getRatioTone(compaRatio: number): Tone {
  if (compaRatio < LOW_COMPA_RATIO) return 'warning';
  return compaRatio > HIGH_COMPA_RATIO ? 'info' : 'neutral';
}

/** For example "Within €45k–65k". */
function describeRangePosition({ baseSalary, rangeMin, rangeMax, currency }: PaidWorker): string {
  const range = `${formatCompactMoney(rangeMin, currency)}–${formatCompactNumber(rangeMax)}`;
  if (baseSalary < rangeMin) return `Below ${range}`;
  return baseSalary > rangeMax ? `Above ${range}` : `Within ${range}`;
}

export function PayRow({ worker }: { worker: CompensationWorker }): ReactElement {
  if (!hasPayRecord(worker)) return <WorkerRow worker={worker} />;
  return (
    <WorkerRow
      worker={worker}
      summary={`Level ${worker.jobLevel} · ${formatMoney(worker.baseSalary, worker.currency)}`}
      detail={describeRangePosition(worker)}
      trailing={
        <View className="items-center gap-1.5">
          <StatusChip label={formatRatio(worker.compaRatio)} tone={getRatioTone(worker.compaRatio)} />
          <SalaryRangeBar pay={worker} size="small" />
        </View>
      }
    />
  );
}
