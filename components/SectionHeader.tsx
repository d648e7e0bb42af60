import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function SectionHeader({ title, subtitle, actions }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="section">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {/* The negative margin keeps 44-point targets from making the header taller than its title. */}
      {actions ? (
        <View className="-my-2.5 max-w-[60%] flex-row flex-wrap items-center justify-end gap-x-2">
          {actions}
        </View>
      ) : null}
    </View>
  );
}
