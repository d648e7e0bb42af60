import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A secondary action, or a filter when `selected` is given. */
export function Pill({
  label,
  icon,
  trailingIcon,
  className = '',
  ...touchableProps
}: PillProps): ReactElement {
  const { selected, disabled } = touchableProps;
  const color = selected ? 'primary' : 'foreground';
  const surfaceClasses = selected ? 'border-primary bg-primary-tint' : 'border-border bg-card';
  return (
    <Touchable
      aria-label={label}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-2 ${surfaceClasses} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant={selected ? 'label' : 'body'} color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}
