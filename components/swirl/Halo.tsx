import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BAND_COLORS } from '@/constants/swirl';
import type { BandCounts } from '@/domain/api/lenses';
import { usePalette } from '@/hooks/usePalette';

const ARC_GAP = 2;
// Keeps one worker in a branch of thousands visible.
const MIN_ARC_LENGTH = 2;

/** One arc for each band, clockwise from the top. */
export function Halo({ bands, size }: { bands: BandCounts; size: number }): ReactElement {
  const palette = usePalette();
  const strokeWidth = Math.round(size / 11);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const gap = bands.length > 1 ? ARC_GAP : 0;
  const lengthPerWorker = (circumference - bands.length * (gap + MIN_ARC_LENGTH)) / sumBy(bands, 'count');
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {bands.map(({ band, count }, index) => {
        const start =
          index * (gap + MIN_ARC_LENGTH) + sumBy(bands.slice(0, index), 'count') * lengthPerWorker;
        return (
          <Circle
            key={band}
            r={radius}
            transform={`translate(${size / 2} ${size / 2}) rotate(${((start + gap / 2) / circumference) * 360 - 90})`}
            fill="none"
            stroke={palette[BAND_COLORS[band]]}
            strokeWidth={strokeWidth}
            strokeDasharray={gap ? [MIN_ARC_LENGTH + count * lengthPerWorker, circumference] : undefined}
          />
        );
      })}
    </Svg>
  );
}
