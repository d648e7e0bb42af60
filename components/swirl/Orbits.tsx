import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useActiveColorScheme, usePalette } from '@/hooks/usePalette';
import { pickPastel } from '@/utils/pastels';
import type { RingEntry } from '@/utils/ringEntries';
import { DOT_SIZE, listDotPoints, type SwirlGeometry } from '@/utils/swirlGeometry';
import { getCenteredSquareStyle, MOVING_LAYER_STYLE } from './boxStyles';
import type { RingMotion } from './ReportNode';

// A row of dots tapers at its ends when the worker has more reports than it can hold.
const TAPERED_DOT_RATIO = 0.55;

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

  function getDotColor({ worker, bands, matches }: RingEntry): string {
    if (matches) return matches.count > 0 ? palette.accent : palette.border;
    if (bands) return palette.controlOff;
    return pickPastel(worker.id)[isDark ? 'background' : 'text'];
  }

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
          <G key={entry.worker.id} fill={getDotColor(entry)} fillOpacity={isDark ? 0.6 : 0.38}>
            {listDotPoints(geometry, index, entry.worker.reportCount).map(
              ({ x, y }, dotIndex, { length }) => {
                const isTapered =
                  length < entry.worker.reportCount && (dotIndex === 0 || dotIndex === length - 1);
                return (
                  <Circle
                    key={dotIndex}
                    cx={x}
                    cy={y}
                    r={(DOT_SIZE / 2) * (isTapered ? TAPERED_DOT_RATIO : 1)}
                  />
                );
              },
            )}
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
}
