import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, SIZE_LIMITED_CAPTION_PROPS } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { TabDefinition } from './tabs';

interface TabButtonProps extends TabDefinition, Omit<TouchableProps, 'children'> {
  isActive: boolean;
}

export const TabButton = memo(function TabButton({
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
      ignoresSecondTap
      className={`items-center justify-center gap-0.5 rounded-control py-2 ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText {...SIZE_LIMITED_CAPTION_PROPS} variant={isActive ? 'captionStrong' : 'caption'} color={color}>
        {label}
      </AppText>
      {Badge && (
        <View className="absolute left-1/2 top-1 ml-1">
          <Badge />
        </View>
      )}
    </Touchable>
  );
});
