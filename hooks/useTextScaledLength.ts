import { Platform, useWindowDimensions, type DimensionValue } from 'react-native';

const POINTS_PER_REM = 16;

/** A length that grows with the user's text size. Browsers report no `fontScale`, and scale the rem. */
export function useTextScaledLength(points: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web' ? (`${points / POINTS_PER_REM}rem` as DimensionValue) : points * fontScale;
}

/** The user's text size as a multiple of the default, for layouts that are computed. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  if (Platform.OS !== 'web') return fontScale;
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / POINTS_PER_REM;
}
