import { useContext } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/tokens';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Colour values for props that take no class, as in SVG, charts and calendars. */
export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
