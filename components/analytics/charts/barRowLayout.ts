import { MIN_TARGET_SIZE } from '@/constants/tokens';
import type { ChartDatum } from '@/types/analytics';
import { CAPTION_CHARACTER_WIDTH, estimateLabelWidth } from './geometry';

const LABEL_GAP = 8;
// Capitals are this much wider than the digits that `estimateLabelWidth` assumes. Wider scripts wrap.
const NAME_WIDTH_FACTOR = 1.2;
const MAX_NAME_WIDTH_RATIO = 0.42;
const STACKED_BAR_LINE_HEIGHT = 16;
const STACKED_BAR_THICKNESS_RATIO = 0.15;

interface BarRowLayout {
  rowHeight: number;
  /** The height below the labels that is kept for the bar. It is 0 when the bar is between them. */
  barLineHeight: number;
  /** The widths before and after a bar that is between its labels. */
  nameWidth?: number;
  valueWidth?: number;
  thicknessRatio?: number;
}

/** Puts each bar between its name and value, or below them when that would break a word of a name. */
export function computeBarRowLayout(data: ChartDatum[], rowWidth: number, textScale: number): BarRowLayout {
  const maxNameWidth = rowWidth * MAX_NAME_WIDTH_RATIO;
  const words = data.flatMap(({ axisLabel }) => axisLabel.split(' '));
  if (words.some((word) => word.length * CAPTION_CHARACTER_WIDTH * textScale + LABEL_GAP > maxNameWidth)) {
    return {
      rowHeight: (MIN_TARGET_SIZE + STACKED_BAR_LINE_HEIGHT) * textScale,
      barLineHeight: STACKED_BAR_LINE_HEIGHT * textScale,
      thicknessRatio: STACKED_BAR_THICKNESS_RATIO,
    };
  }
  const nameWidth = (estimateLabelWidth(data, 'axisLabel') * NAME_WIDTH_FACTOR + LABEL_GAP) * textScale;
  return {
    rowHeight: MIN_TARGET_SIZE * Math.max(textScale, 1),
    barLineHeight: 0,
    nameWidth: Math.min(nameWidth, maxNameWidth),
    valueWidth: (estimateLabelWidth(data, 'valueLabel') + LABEL_GAP) * textScale,
  };
}
