import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { TalentPanel } from '@/domain/api/analytics';
import { formatCount } from '@/domain/rules/text';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/hooks/usePalette';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import type { SelectableProps } from '@/types/analytics';
import { formatNumber, formatPercent } from '@/utils/formatNumbers';
import { describeScores, getCellName, SCORE_LABELS, SCORES } from '@/utils/ratingLabels';
import type { FigureProps } from './panelProps';

const SCORE_COUNT = SCORES.length;
const GRID_HEIGHT = 372;
const MIN_WIDTH = 280;
const AXIS_THICKNESS = 42;
const CELL_INSET = 3;
const CELL_RADIUS = 14;
const FILL_OPACITIES = { min: 0.07, max: 0.6 };

type GridCell = TalentPanel['cells'][number] & SelectableProps;

/** The fill of each cell deepens with its count. */
function CellBackgrounds({ cells }: { cells: GridCell[] }): ReactElement {
  const palette = usePalette();
  const { width, height, onLayout } = useMeasuredSize();
  const [cellWidth, cellHeight] = [width / SCORE_COUNT, height / SCORE_COUNT];
  const maxCount = Math.max(...cells.map(({ count }) => count));
  return (
    <View aria-hidden onLayout={onLayout} className="absolute inset-0">
      {width > 0 && (
        <Svg width={width} height={height}>
          {cells.map(({ performance, potential, count, selected }) => (
            <Rect
              key={`${performance}:${potential}`}
              x={(performance - 1) * cellWidth + CELL_INSET}
              y={(SCORE_COUNT - potential) * cellHeight + CELL_INSET}
              width={cellWidth - 2 * CELL_INSET}
              height={cellHeight - 2 * CELL_INSET}
              rx={CELL_RADIUS}
              fill={palette.chartPrimary}
              fillOpacity={
                FILL_OPACITIES.min + (count / maxCount) * (FILL_OPACITIES.max - FILL_OPACITIES.min)
              }
              stroke={selected ? palette.primary : 'none'}
              strokeWidth={3}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

function CellButton({ cell, ratedCount }: { cell: GridCell; ratedCount: number }): ReactElement {
  const { performance, potential, count, selected, onPress } = cell;
  const name = getCellName(performance, potential);
  const percentageText = formatPercent(count / ratedCount);
  return (
    <Touchable
      aria-label={`${name}. ${describeScores(performance, potential)}: ${formatCount(count, 'worker')}, ${percentageText}`}
      selected={selected}
      onPress={onPress}
      className="flex-1 items-center rounded-control p-2"
    >
      <View className="flex-1 justify-end">
        <AppText variant="captionStrong" className="text-center">
          {name}
        </AppText>
      </View>
      <AppText variant="figure">{formatNumber(count)}</AppText>
      <AppText variant="caption" color="foreground" className="flex-1">
        {percentageText}
      </AppText>
    </Touchable>
  );
}

function Axis({ title, className = '' }: { title: string; className?: string }): ReactElement {
  return (
    <View aria-hidden className={`gap-0.5 ${className}`}>
      <View className="flex-row">
        {Object.values(SCORE_LABELS).map((label) => (
          <AppText key={label} variant="caption" className="flex-1 text-center">
            {label}
          </AppText>
        ))}
      </View>
      <AppText variant="segment" className="text-center">
        {title}
      </AppText>
    </View>
  );
}

export function TalentGrid({ data, getSelectableProps }: FigureProps<TalentPanel>): ReactElement {
  const height = useTextScaledLength(GRID_HEIGHT);
  const minWidth = useTextScaledLength(MIN_WIDTH);
  const axisThickness = useTextScaledLength(AXIS_THICKNESS);
  const cells = orderBy(data.cells, ['potential', 'performance'], ['desc', 'asc']).map(
    ({ count, ...scores }): GridCell => ({
      count,
      ...scores,
      ...getSelectableProps({
        panel: 'talent',
        label: describeScores(scores.performance, scores.potential),
        filters: scores,
      }),
    }),
  );
  return (
    // Scrolls only with large text on a narrow screen.
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow flex-row" style={{ width: minWidth }}>
        <View className="items-center justify-center" style={{ width: axisThickness, height }}>
          <View style={{ width: height, transform: [{ rotate: '-90deg' }] }}>
            <Axis title="Potential" className="flex-col-reverse" />
          </View>
        </View>
        <View className="flex-1 gap-1">
          <View role="group" aria-label="Performance and potential" style={{ height }}>
            <CellBackgrounds cells={cells} />
            {chunk(cells, SCORE_COUNT).map((row, rowIndex) => (
              <View key={rowIndex} className="flex-1 flex-row">
                {row.map((cell) => (
                  <CellButton key={cell.performance} cell={cell} ratedCount={data.ratedCount} />
                ))}
              </View>
            ))}
          </View>
          <Axis title="Performance" />
        </View>
      </View>
    </ScrollView>
  );
}
