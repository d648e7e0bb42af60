import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout, type Layout } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { ChartDatum } from '@/types/analytics';
import { BarPlot } from './BarPlot';
import { BarRows } from './BarRows';
import { ColumnFrame } from './ColumnFrame';
import { ColumnSeries } from './ColumnSeries';
import { estimateLabelWidth, scaleBars } from './geometry';

const PLOT_HEIGHTS: Record<Layout, number> = { phone: 140, tabletPortrait: 188, tabletLandscape: 140 };

/** Breaks every range such as "50–60k" at its dash when one does not fit, so that the axis stays even. */
function wrapRangeLabels(data: ChartDatum[], width: number): ChartDatum[] {
  if (estimateLabelWidth(data, 'axisLabel') * data.length <= width) return data;
  return data.map((datum) => ({ ...datum, axisLabel: datum.axisLabel.replace('–', '–\n') }));
}

/** Columns where each is as wide as a touch target, and rows otherwise. */
export function ResponsiveBars({ label, data }: { label: string; data: ChartDatum[] }): ReactElement {
  const plotHeight = PLOT_HEIGHTS[useLayout()];
  const { width, onLayout } = useMeasuredSize();
  const isTooNarrow = width > 0 && width < estimateLabelWidth(data, 'valueLabel') * data.length;
  const bars = scaleBars(data);
  return (
    <View onLayout={onLayout}>
      {isTooNarrow ? (
        <BarRows label={label} data={data} />
      ) : (
        <ColumnFrame data={wrapRangeLabels(data, width)}>
          <ColumnSeries
            label={label}
            data={bars}
            plotHeight={plotHeight}
            plot={<BarPlot bars={bars} hasRules />}
          />
        </ColumnFrame>
      )}
    </View>
  );
}
