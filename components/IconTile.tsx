import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { CORNER_RATIOS, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: keyof typeof CORNER_RATIOS;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  shape = 'square',
}: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RATIOS[shape],
        backgroundColor: palette[`${tone}Tint`],
      }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}
