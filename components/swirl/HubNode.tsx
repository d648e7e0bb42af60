import type { ReactElement, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import type { Box } from '@/utils/swirlGeometry';
import { getBoxStyle } from './boxStyles';
import type { DiscPose } from './transitions';

interface HubNodeProps extends TouchableProps {
  disc: Box;
  presence: DerivedValue<number>;
  absentPose: DerivedValue<DiscPose>;
  children: ReactNode;
}

/** The center's or the manager's disc, which travels between `absentPose` and `disc`. */
export function HubNode({ disc, presence, absentPose, ...touchableProps }: HubNodeProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const absence = 1 - presence.get();
    const { x, y, size } = absentPose.get();
    return {
      opacity: interpolate(absence, [0.45, 0.9], [1, 0], 'clamp'),
      transform: [
        { translateX: absence * (x - disc.x) },
        { translateY: absence * (y - disc.y) },
        { scale: 1 + absence * (size / disc.width - 1) },
      ],
    };
  });
  const targetSize = Math.max(MIN_TARGET_SIZE, disc.width);
  return (
    <Animated.View style={[getBoxStyle({ ...disc, width: targetSize, height: targetSize }), animatedStyle]}>
      <Touchable {...touchableProps} className="flex-1 items-center justify-center rounded-full" />
    </Animated.View>
  );
}
