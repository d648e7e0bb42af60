import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { CompensationRecord } from '@/domain/api/compensation';

export type SalaryWithRange = Pick<CompensationRecord, 'baseSalary' | 'rangeMin' | 'rangeMid' | 'rangeMax'>;

const SIZE_CLASSES = {
  regular: { frame: 'mx-2 h-4', track: '-mx-2 h-2', dot: '-ml-2 w-4 border-2' },
  small: { frame: 'mx-1 h-2.5 w-11', track: '-mx-1 h-1', dot: '-ml-[5px] w-2.5 border' },
};

function getRangeOffset(amount: number, { rangeMin, rangeMax }: SalaryWithRange): DimensionValue {
  if (rangeMin === rangeMax) return '50%';
  return `${clamp((amount - rangeMin) / (rangeMax - rangeMin), 0, 1) * 100}%`;
}

interface SalaryRangeBarProps {
  pay: SalaryWithRange;
  size?: keyof typeof SIZE_CLASSES;
}

/** A track from the range's minimum to its maximum, with a tick at the midpoint and a dot at the salary. Decorative. */
export function SalaryRangeBar({ pay, size = 'regular' }: SalaryRangeBarProps): ReactElement {
  const { frame, track, dot } = SIZE_CLASSES[size];
  return (
    <View aria-hidden className={`justify-center ${frame}`}>
      <View className={`rounded-full bg-primary-tint ${track}`} />
      <View
        className="absolute -ml-px h-full w-0.5 bg-control-off"
        style={{ left: getRangeOffset(pay.rangeMid, pay) }}
      />
      <View
        className={`absolute h-full rounded-full border-card bg-primary ${dot}`}
        style={{ left: getRangeOffset(pay.baseSalary, pay) }}
      />
    </View>
  );
}
