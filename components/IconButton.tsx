import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  variant?: 'plain' | 'outline';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  disabled,
  className = '',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const variantClasses = variant === 'outline' ? 'border border-border bg-card' : '';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={`h-target w-target items-center justify-center rounded-full ${variantClasses} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
