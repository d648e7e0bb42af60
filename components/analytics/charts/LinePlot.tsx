import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/hooks/usePalette';
import { BARE_PLOT_PROPS, type ScaledDatum } from './geometry';

const POINT_RADIUS = 3.5;
const SELECTED_POINT_RADIUS = 6;

/** Fills its parent with a line through evenly spaced points. Decorative, like BarPlot. */
export function LinePlot({ points }: { points: ScaledDatum[] }): ReactElement {
  const palette = usePalette();
  const { width, height, onLayout } = useMeasuredSize();
  const spacing = width / points.length;
  return (
    <View aria-hidden onLayout={onLayout} className="pointer-events-none absolute inset-0 overflow-hidden">
      {width > 0 && (
        <LineChart
          {...BARE_PLOT_PROPS}
          data={points.map(({ fraction, selected }) => ({
            value: fraction,
            dataPointRadius: selected ? SELECTED_POINT_RADIUS : POINT_RADIUS,
          }))}
          width={width}
          height={height}
          spacing={spacing}
          initialSpacing={spacing / 2}
          hideRules
          color={palette.primary}
          dataPointsColor={palette.primary}
          thickness={2}
          curved
          curvature={0.12}
          areaChart
          startFillColor={palette.chartPrimary}
          endFillColor={palette.chartPrimary}
          startOpacity={0.3}
          endOpacity={0}
        />
      )}
    </View>
  );
}
