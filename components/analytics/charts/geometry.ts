import { MIN_TARGET_SIZE } from '@/constants/tokens';
import type { ChartDatum } from '@/types/analytics';

export const CAPTION_CHARACTER_WIDTH = 8;
// Keeps a bar of 1 visible beside a bar of 10,000.
const MIN_BAR_FRACTION = 0.015;
const LINE_FRACTIONS = { min: 0.25, max: 0.9 };

/** Makes gifted-charts draw fractions from 0 to 1 in exactly its `width` and `height`, without axes. */
export const BARE_PLOT_PROPS = {
  maxValue: 1,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  disableScroll: true,
  // Without this, each chart runs invisible animations on the JavaScript thread for up to four seconds.
  animationDuration: 0,
};

/** A datum with its distance from the baseline, as a fraction of the plot. */
export interface ScaledDatum extends ChartDatum {
  fraction: number;
}

export function findMaxValue(data: ChartDatum[]): number {
  return Math.max(...data.map(({ value }) => value));
}

export function scaleBars(data: ChartDatum[]): ScaledDatum[] {
  const maxValue = findMaxValue(data);
  return data.map((datum) => ({
    ...datum,
    fraction: datum.value === 0 ? 0 : Math.max(datum.value / maxValue, MIN_BAR_FRACTION),
  }));
}

/** A line spans its own range and not the range from zero, where a change of a few percent is invisible. */
export function scalePoints(data: ChartDatum[]): ScaledDatum[] {
  const minValue = Math.min(...data.map(({ value }) => value));
  const range = findMaxValue(data) - minValue;
  return data.map((datum) => {
    const position = range === 0 ? 0.5 : (datum.value - minValue) / range;
    return { ...datum, fraction: LINE_FRACTIONS.min + position * (LINE_FRACTIONS.max - LINE_FRACTIONS.min) };
  });
}

/** The width that fits the longest `label` at the default text size, and at least a touch target. */
export function estimateLabelWidth(data: ChartDatum[], label: 'valueLabel' | 'axisLabel'): number {
  return Math.max(MIN_TARGET_SIZE, ...data.map((datum) => datum[label].length * CAPTION_CHARACTER_WIDTH));
}
