import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/hooks/usePalette';
import { BARE_PLOT_PROPS, type ScaledDatum } from './geometry';

const MAX_THICKNESS = 80;
const CORNER_RADIUS = 6;

// gifted-charts' `horizontal` mode offsets the plot by its label sizes, so an upright plot is transformed.
const DIRECTIONS = {
  up: { transform: [], thicknessRatio: 0.78 },
  down: { transform: [{ scaleY: -1 }], thicknessRatio: 0.78 },
  right: { transform: [{ rotate: '90deg' }], thicknessRatio: 0.5 },
};

const SERIES_COLORS = {
  primary: { bar: 'chartBar', selectedBar: 'primary' },
  secondary: { bar: 'chartSecondary', selectedBar: 'danger' },
} as const;

interface BarPlotProps {
  bars: ScaledDatum[];
  direction?: keyof typeof DIRECTIONS;
  series?: keyof typeof SERIES_COLORS;
  hasRules?: boolean;
  /** A bar's thickness, as a fraction of its slot. */
  thicknessRatio?: number;
}

/** Fills its parent with evenly spaced bars. Decorative: the buttons over it take touches and carry the labels. */
export function BarPlot({
  bars,
  direction = 'up',
  series = 'primary',
  hasRules = false,
  thicknessRatio = DIRECTIONS[direction].thicknessRatio,
}: BarPlotProps): ReactElement {
  const palette = usePalette();
  const { onLayout, ...size } = useMeasuredSize();
  const { transform } = DIRECTIONS[direction];
  const { width, height } = direction === 'right' ? { width: size.height, height: size.width } : size;
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * thicknessRatio, MAX_THICKNESS);
  const spacing = slotWidth - barWidth;
  const colors = SERIES_COLORS[series];
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden"
    >
      {width > 0 && (
        // Padding replaces `initialSpacing`, which a browser applies twice.
        <View style={{ width, height, transform, paddingLeft: spacing / 2 }}>
          <BarChart
            {...BARE_PLOT_PROPS}
            data={bars.map(({ fraction, selected }) => ({
              value: fraction,
              frontColor: palette[selected ? colors.selectedBar : colors.bar],
            }))}
            width={width - spacing}
            height={height}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            barBorderTopLeftRadius={CORNER_RADIUS}
            barBorderTopRightRadius={CORNER_RADIUS}
            noOfSections={4}
            hideRules={!hasRules}
            rulesLength={width - spacing}
            rulesType="dashed"
            dashWidth={4}
            dashGap={4}
            rulesColor={palette.border}
            disablePress
          />
        </View>
      )}
    </View>
  );
}
