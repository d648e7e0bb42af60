import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAND_COLORS } from '@/constants/swirl';
import type { LensBand } from '@/domain/rules/lenses';
import { usePalette } from '@/hooks/usePalette';

export function BandDot({ band }: { band: LensBand }): ReactElement {
  const palette = usePalette();
  return <View className="h-3 w-3 rounded-full" style={{ backgroundColor: palette[BAND_COLORS[band]] }} />;
}
