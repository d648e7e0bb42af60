import groupBy from 'lodash/groupBy';
import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { BAND_COLORS } from '@/constants/swirl';
import { useActiveColorScheme, usePalette } from '@/hooks/usePalette';
import type { Point } from '@/utils/dial';
import { pickPastel } from '@/utils/pastels';
import { findBandAtIndex, type RingEntry } from '@/utils/ringEntries';
import { DOT_SIZE, listDotPoints, type SwirlGeometry } from '@/utils/swirlGeometry';
import { getCenteredSquareStyle, MOVING_LAYER_STYLE } from './boxStyles';
import type { RingMotion } from './ReportNode';

// A row of dots tapers at its ends when the worker has more reports than it can hold.
const TAPERED_DOT_RATIO = 0.55;

function buildCirclePath({ x, y }: Point, radius: number): string {
  const halfCircleTo = `A ${radius} ${radius} 0 0 0`;
  return `M ${x - radius} ${y} ${halfCircleTo} ${x + radius} ${y} ${halfCircleTo} ${x - radius} ${y}`;
}

interface ReportDotsProps {
  entry: RingEntry;
  index: number;
  geometry: SwirlGeometry;
}

const ReportDots = memo(function ReportDots({ entry, index, geometry }: ReportDotsProps): ReactElement[] {
  const { worker, bands, reportBands = [], matches } = entry;
  const palette = usePalette();
  const isDark = useActiveColorScheme() === 'dark';
  const points = listDotPoints(geometry, index, worker.reportCount);
  const reportsPerDot = worker.reportCount / points.length;

  function getDotColor(dotIndex: number): string {
    if (matches) return matches.count > Number(matches.isMatch) ? palette.controlOff : palette.border;
    if (!bands) return pickPastel(worker.id)[isDark ? 'background' : 'text'];
    const band = findBandAtIndex(reportBands, (dotIndex + 0.5) * reportsPerDot);
    return band ? palette[BAND_COLORS[band]] : palette.border;
  }

  const dots = points.map((point, dotIndex) => {
    const isTapered = reportsPerDot > 1 && (dotIndex === 0 || dotIndex === points.length - 1);
    const radius = (DOT_SIZE / 2) * (isTapered ? TAPERED_DOT_RATIO : 1);
    return { color: getDotColor(dotIndex), path: buildCirclePath(point, radius) };
  });
  const pastelOpacity = isDark ? 0.6 : 0.38;
  const opacity = bands || matches ? 0.9 : pastelOpacity;
  // One element for each color mounts faster than one for each dot.
  return Object.entries(groupBy(dots, 'color')).map(([color, colorDots]) => (
    <Path key={color} d={colorDots.map(({ path }) => path).join(' ')} fill={color} fillOpacity={opacity} />
  ));
});

interface OrbitsProps {
  entries: RingEntry[];
  geometry: SwirlGeometry;
  motion: RingMotion;
}

/** The ring's track and the outer dots for the next level, drawn once and turned as one layer. */
export function Orbits({
  entries,
  geometry,
  motion: { rotation, presence, relation },
}: OrbitsProps): ReactElement {
  const palette = usePalette();
  const isDark = useActiveColorScheme() === 'dark';
  const size = 2 * Math.ceil((geometry.dotRingRadius ?? geometry.ringRadius) + DOT_SIZE);
  const absentScale = { parent: 1.45, child: 0.4, unrelated: 0.4, earlierPage: 1, laterPage: 1 }[relation];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: presence.get() ** 4,
    transform: [{ rotate: `${rotation.get()}deg` }, { scale: 1 + (1 - presence.get()) * (absentScale - 1) }],
  }));

  return (
    <Animated.View aria-hidden style={[getCenteredSquareStyle(size), MOVING_LAYER_STYLE, animatedStyle]}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle
          r={geometry.ringRadius}
          fill="none"
          stroke={palette.border}
          strokeOpacity={isDark ? 0.7 : 1}
          strokeWidth={1.5}
          strokeDasharray={entries.length === 0 ? [4, 8] : undefined}
        />
        {entries.map((entry, index) => (
          <ReportDots key={entry.worker.id} entry={entry} index={index} geometry={geometry} />
        ))}
      </Svg>
    </Animated.View>
  );
}
