import { Platform, type ViewStyle } from 'react-native';
import type { Box } from '@/utils/swirlGeometry';

/** Gives a view its own compositor layer in browsers, so that moving it repaints nothing. */
export const MOVING_LAYER_STYLE = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

/** Positions a view relative to the middle of its parent. */
export function getBoxStyle({ x, y, width, height }: Omit<Box, 'cornerRadius'>): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: x - width / 2,
    marginTop: y - height / 2,
    width,
    height,
  };
}

export function getCenteredSquareStyle(size: number): ViewStyle {
  return getBoxStyle({ x: 0, y: 0, width: size, height: size });
}
