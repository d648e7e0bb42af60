import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

interface BrandMarkProps {
  size?: number;
  /** `onFill` for use on the primary gradient. */
  color?: 'primary' | 'onFill';
}

export function BrandMark({ size = 40, color = 'primary' }: BrandMarkProps): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label="Orrery">
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Circle
          cx={20}
          cy={20}
          r={15}
          fill="none"
          stroke={palette[color]}
          strokeOpacity={0.45}
          strokeWidth={2}
        />
        <Circle cx={20} cy={20} r={7} fill={palette[color]} />
        <Circle cx={30.9} cy={9.7} r={4.5} fill={palette.accent} />
        <Circle cx={6.8} cy={27.1} r={3} fill={palette[color]} />
      </Svg>
    </View>
  );
}
