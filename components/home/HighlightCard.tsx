import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/utils/formatNumbers';

interface HighlightCardProps {
  title: string;
  /** A number is set larger than a phrase. */
  figure: number | string;
  caption: string;
  actionLabel: string;
  onPress: () => void;
  /** Shown beside the action. */
  children?: ReactNode;
}

/** Home's one gradient card, for what matters most to the viewer's role. */
export function HighlightCard({
  title,
  figure,
  caption,
  actionLabel,
  onPress,
  children,
}: HighlightCardProps): ReactElement {
  const isCount = typeof figure === 'number';
  return (
    <Touchable onPress={onPress} className="grow justify-between gap-3 overflow-hidden rounded-card p-5">
      <GradientFill />
      <AppText variant="section" color="onFill">
        {title}
      </AppText>
      <View>
        <AppText variant={isCount ? 'hero' : 'display'} color="onFill">
          {isCount ? formatNumber(figure) : figure}
        </AppText>
        <AppText color="onFill">{caption}</AppText>
      </View>
      <View className="min-h-9 flex-row flex-wrap items-center gap-1.5">
        {children}
        <View className="ml-auto max-w-full flex-row items-center gap-1.5">
          <AppText color="onFill" className="shrink">
            {actionLabel}
          </AppText>
          <Icon name="arrow-forward" color="onFill" />
        </View>
      </View>
    </Touchable>
  );
}
