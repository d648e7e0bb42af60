import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import glyphMap from '@/assets/fonts/Ionicons.json';
import { FONT_FILES } from '@/constants/fontFiles';
import type { ColorName } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

/** To use another of the Ionicons, write its name in the source and run `npm run fonts`. */
export type IconName = keyof typeof glyphMap;

const Ionicons = createIconSet(glyphMap, 'OrreryIcons', FONT_FILES.icons);

export const ICON_FONT_SOURCE = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
