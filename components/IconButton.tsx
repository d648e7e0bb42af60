import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  variant?: 'plain' | 'outline';
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  loading = false,
  disabled,
  onPress,
  className = '',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const variantClasses = variant === 'outline' ? 'border border-border bg-card' : '';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      className={`h-target w-target items-center justify-center rounded-full ${variantClasses} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}
