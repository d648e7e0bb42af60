import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChartDatum } from '@/types/analytics';
import { BarPlot } from './BarPlot';
import { BarRows } from './BarRows';
import { ColumnFrame } from './ColumnFrame';
import { ColumnSeries } from './ColumnSeries';
import { estimateLabelWidth, scaleBars } from './geometry';
import { useMeasuredSize } from './useMeasuredSize';

const PLOT_HEIGHT = 140;

/** Columns where each is as wide as a touch target, and rows otherwise. */
export function ResponsiveBars({ label, data }: { label: string; data: ChartDatum[] }): ReactElement {
  const { width, onLayout } = useMeasuredSize();
  const isTooNarrow = width > 0 && width < estimateLabelWidth(data) * data.length;
  const bars = scaleBars(data);
  return (
    <View onLayout={onLayout}>
      {isTooNarrow ? (
        <BarRows label={label} data={data} />
      ) : (
        <ColumnFrame data={data}>
          <ColumnSeries
            label={label}
            data={bars}
            plotHeight={PLOT_HEIGHT}
            plot={<BarPlot bars={bars} hasRules />}
          />
        </ColumnFrame>
      )}
    </View>
  );
}
