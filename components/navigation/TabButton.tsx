import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useLayout } from '@/hooks/useLayout';
import type { TabDefinition } from './tabs';

const MAX_LABEL_SCALE = 1.2;
// Browsers ignore `maxFontSizeMultiplier`. There the rail widens with the text, but the bottom bar cannot.
const BOTTOM_BAR_LABEL_CLASSES = 'web:!text-[length:min(0.75rem,14px)] web:!leading-[18px]';

interface TabButtonProps extends TabDefinition, Omit<TouchableProps, 'children'> {
  isActive: boolean;
}

export function TabButton({
  label,
  icon,
  Badge,
  isActive,
  className = '',
  ...touchableProps
}: TabButtonProps): ReactElement {
  const isPhone = useLayout() === 'phone';
  const color = isActive ? 'primary' : 'muted';
  return (
    <Touchable
      // The label cannot grow far, so iOS shows it enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className={`items-center justify-center gap-0.5 rounded-control py-2 ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant={isActive ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        numberOfLines={1}
        className={isPhone ? BOTTOM_BAR_LABEL_CLASSES : ''}
      >
        {label}
      </AppText>
      {Badge && (
        <View className="absolute left-1/2 top-1 ml-1">
          <Badge />
        </View>
      )}
    </Touchable>
  );
}
