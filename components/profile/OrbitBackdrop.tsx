import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

const RING_RADII = [84, 150, 240, 360];
const EXTENT = Math.max(...RING_RADII);

/** Concentric discs around the center of the parent. An ancestor clips them. */
export function OrbitBackdrop(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute left-1/2 top-1/2" style={{ margin: -EXTENT }}>
      <Svg width={2 * EXTENT} height={2 * EXTENT}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={EXTENT} cy={EXTENT} r={radius} fill={palette.primaryTint} opacity={0.2} />
        ))}
      </Svg>
    </View>
  );
}
