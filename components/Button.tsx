import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

const OUTLINE_CLASSES = 'max-w-full border border-border bg-card px-4 py-[13px]';

const VARIANTS = {
  primary: { classes: 'max-w-full overflow-hidden px-5 py-3.5', color: 'onFill' },
  danger: { classes: 'max-w-full bg-danger-fill px-5 py-3.5', color: 'onFill' },
  outline: { classes: OUTLINE_CLASSES, color: 'foreground' },
  outlinePrimary: { classes: OUTLINE_CLASSES, color: 'primary' },
  outlineDanger: { classes: OUTLINE_CLASSES, color: 'danger' },
  link: { classes: '-mx-2 px-2', color: 'link' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. The button keeps the keyboard focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  onPress,
  className = '',
  ...touchableProps
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control ${classes} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...touchableProps}
    >
      {variant === 'primary' && <GradientFill />}
      {loading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !loading && (
        // The icon's line is taller than the label's, and would make this button taller than the others.
        <View className="-my-1">
          <Icon name={icon} color={color} />
        </View>
      )}
      <AppText variant={variant === 'link' ? 'body' : 'button'} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
