import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_LANDSCAPE_WIDTH = 1000;

export type Layout = 'phone' | 'tabletPortrait' | 'tabletLandscape';

/** Follows the window's width, so a tablet in a narrow split screen gets the phone layout. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width < MIN_TABLET_WIDTH) return 'phone';
  return width < MIN_TABLET_LANDSCAPE_WIDTH ? 'tabletPortrait' : 'tabletLandscape';
}
