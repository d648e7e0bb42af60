import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import type { CompensationWorker } from '@/domain/api/analytics';
import { HIGH_COMPA_RATIO, LOW_COMPA_RATIO } from '@/domain/rules/lenses';
import { formatCompactMoney, formatCompactNumber, formatMoney, formatRatio } from '@/utils/formatNumbers';
import { WorkerRow } from './WorkerRow';

type PayField = 'baseSalary' | 'rangeMin' | 'rangeMid' | 'rangeMax' | 'compaRatio';
type PaidWorker = CompensationWorker & Record<PayField, number> & { currency: string };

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

/** A track from the range's minimum to its maximum, with a tick at the midpoint and a dot at the salary. */
function RangeMarker({ worker }: { worker: PaidWorker }): ReactElement {
  const { baseSalary, rangeMin, rangeMid, rangeMax } = worker;
  const isInRange = baseSalary >= rangeMin && baseSalary <= rangeMax;
  const getOffset = (amount: number): DimensionValue =>
    rangeMin === rangeMax ? '50%' : `${clamp((amount - rangeMin) / (rangeMax - rangeMin), 0, 1) * 100}%`;
  return (
    <View aria-hidden className="h-2.5 w-11 justify-center">
      <View className="h-1 rounded-full bg-border" />
      <View className="absolute h-2.5 w-px bg-muted" style={{ left: getOffset(rangeMid) }} />
      <View
        className={`absolute -ml-1 h-2 w-2 rounded-full ${isInRange ? 'bg-primary' : 'bg-warning'}`}
        style={{ left: getOffset(baseSalary) }}
      />
    </View>
  );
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
          <RangeMarker worker={worker} />
        </View>
      }
    />
  );
}
