import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { TabDefinition } from './tabs';

const MAX_LABEL_SCALE = 1.2;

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
