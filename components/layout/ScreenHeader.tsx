import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ContentSizedContext } from '@/context/ContentSizedContext';
import { useLayout } from '@/hooks/useLayout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Follows the title, for example a SegmentedControl. */
  titleAccessory?: ReactNode;
  /** At the trailing edge. They wrap below the title when the row is too narrow. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  titleAccessory,
  actions,
  onBack,
  refreshButton,
}: ScreenHeaderProps & { refreshButton?: ReactNode }): ReactElement {
  const isPhone = useLayout() === 'phone';
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      <View
        className={`min-h-12 max-w-full flex-row items-center gap-2 ${titleAccessory && !isPhone ? '' : 'grow'}`}
      >
        {onBack && (
          <IconButton icon="arrow-back" label="Back" variant="outline" className="mr-1" onPress={onBack} />
        )}
        {/* With `grow`, the title would push the actions to the next line on devices. */}
        <View className="mr-auto shrink">
          <AppText variant="title">{title}</AppText>
          {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
        </View>
        {refreshButton}
      </View>
      {titleAccessory ? (
        <View className={`max-w-full grow ${isPhone ? '' : 'items-start'}`}>
          <ContentSizedContext value={!isPhone}>{titleAccessory}</ContentSizedContext>
        </View>
      ) : null}
      {actions ? (
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          <ContentSizedContext value>{actions}</ContentSizedContext>
        </View>
      ) : null}
    </View>
  );
}
