import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import type { ChartDatum } from '@/types/analytics';
import { BarPlot } from './BarPlot';
import { estimateLabelWidth, scaleBars } from './geometry';

const LABEL_GAP = 8;
// Capitals are this much wider than the digits that `estimateLabelWidth` assumes. Wider scripts wrap.
const NAME_WIDTH_FACTOR = 1.2;

export interface BarRow extends ChartDatum {
  /** An IconButton after the row. */
  action?: ReactNode;
}

interface BarRowsProps {
  /** The accessible name of the group. */
  label: string;
  data: BarRow[];
}

/** Horizontal bars, each in a button between its name and its value. */
export function BarRows({ label, data }: BarRowsProps): ReactElement {
  const rowHeight = useTextScaledLength(MIN_TARGET_SIZE);
  const valueWidth = useTextScaledLength(estimateLabelWidth(data, 'valueLabel') + LABEL_GAP);
  const nameWidth = useTextScaledLength(
    estimateLabelWidth(data, 'axisLabel') * NAME_WIDTH_FACTOR + LABEL_GAP,
  );
  const nameStyle = { width: nameWidth, maxWidth: '42%' } as const;
  const actionWidth = data.some(({ action }) => action) ? MIN_TARGET_SIZE : 0;
  return (
    <View role="group" aria-label={label} className="-mx-2">
      {data.map(({ key, axisLabel, valueLabel, description, selected, onPress, action }) => (
        <View key={key} className="min-h-target flex-row" style={{ height: rowHeight }}>
          <Touchable
            aria-label={description}
            selected={selected}
            onPress={onPress}
            className={`flex-1 flex-row items-center justify-between rounded-chip px-2 ${selected ? 'bg-primary-tint' : ''}`}
          >
            <AppText variant="segment" numberOfLines={2} className="pr-2" style={nameStyle}>
              {axisLabel}
            </AppText>
            <AppText variant="segment">{valueLabel}</AppText>
          </Touchable>
          <View className="justify-center" style={{ width: actionWidth }}>
            {action}
          </View>
        </View>
      ))}
      <View
        className="pointer-events-none absolute inset-y-0 left-0 flex-row px-2"
        style={{ right: actionWidth }}
      >
        <View style={nameStyle} />
        <View className="flex-1">
          <BarPlot bars={scaleBars(data)} direction="right" />
        </View>
        <View style={{ width: valueWidth }} />
      </View>
    </View>
  );
}
