import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { SPRING } from '@/constants/tokens';

const THUMB_TRAVEL = 20;

export interface ToggleRowProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'ref'> {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. A nested native Switch would be a second control for screen readers. */
export function ToggleRow({
  label,
  description,
  icon,
  value,
  onChange,
  ...touchableProps
}: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className={`-mx-2 flex-row items-center gap-3 rounded-chip p-2 ${touchableProps.disabled ? 'opacity-50' : ''}`}
      {...touchableProps}
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      <View
        className={`w-[48px] items-start rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-control-off'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
