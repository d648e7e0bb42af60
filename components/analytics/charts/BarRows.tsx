import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTextScale } from '@/hooks/useTextScaledLength';
import type { ChartDatum } from '@/types/analytics';
import { BarPlot } from './BarPlot';
import { computeBarRowLayout } from './barRowLayout';
import { scaleBars } from './geometry';

// Of both sides together.
const ROW_PADDING = 16;

export interface BarRow extends ChartDatum {
  /** An IconButton after the row. */
  action?: ReactNode;
}

interface BarRowsProps {
  /** The accessible name of the group. */
  label: string;
  data: BarRow[];
}

/** Horizontal bars, each in a button with its name and its value. */
export function BarRows({ label, data }: BarRowsProps): ReactElement {
  const { width, onLayout } = useMeasuredSize();
  const actionWidth = data.some(({ action }) => action) ? MIN_TARGET_SIZE : 0;
  const rowWidth = width > 0 ? width - actionWidth - ROW_PADDING : Infinity;
  const { rowHeight, barLineHeight, nameWidth, valueWidth, thicknessRatio } = computeBarRowLayout(
    data,
    rowWidth,
    useTextScale(),
  );
  // The plot centers each bar in its row.
  const plotOffset = barLineHeight > 0 ? (rowHeight - barLineHeight) / 2 : 0;
  return (
    <View role="group" aria-label={label} className="-mx-2" onLayout={onLayout}>
      {data.map(({ key, axisLabel, valueLabel, description, selected, onPress, action }) => (
        <View key={key} className="flex-row" style={{ height: rowHeight }}>
          <Touchable
            aria-label={description}
            selected={selected}
            onPress={onPress}
            className={`flex-1 flex-row justify-between rounded-chip px-2 ${barLineHeight > 0 ? 'items-end' : 'items-center'} ${selected ? 'bg-primary-tint' : ''}`}
            style={{ paddingBottom: barLineHeight }}
          >
            <AppText variant="segment" numberOfLines={2} className="shrink pr-2" style={{ width: nameWidth }}>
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
        className="pointer-events-none absolute left-0 flex-row px-2"
        style={{ right: actionWidth, top: plotOffset, bottom: -plotOffset }}
      >
        <View style={{ width: nameWidth }} />
        <View className="flex-1">
          <BarPlot bars={scaleBars(data)} direction="right" thicknessRatio={thicknessRatio} />
        </View>
        <View style={{ width: valueWidth }} />
      </View>
    </View>
  );
}
