import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function StatusChip({ label, tone = 'neutral', icon, className = '' }: StatusChipProps): ReactElement {
  const palette = usePalette();
  return (
    <View className={`max-w-full flex-row ${className}`}>
      <View
        className="shrink flex-row items-center gap-1 rounded-chip px-2.5 py-[3px]"
        style={{ backgroundColor: palette[`${tone}Tint`] }}
      >
        {icon && <Icon name={icon} color={tone} size={14} />}
        <AppText variant="captionStrong" color={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
