import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { getFieldBoxClasses } from './FieldFrame';

interface FieldButtonProps extends Omit<TouchableProps, 'children'> {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
}

/** A field's box that opens a picker. */
export function FieldButton({
  text,
  placeholder,
  icon,
  error,
  className = '',
  ...touchableProps
}: FieldButtonProps): ReactElement {
  const boxClasses = getFieldBoxClasses(error, touchableProps['aria-expanded']);
  return (
    <Touchable
      accessibilityValue={{ text }}
      accessibilityHint={error}
      className={`${boxClasses} gap-2 px-3.5 py-[13px] ${className}`}
      {...touchableProps}
    >
      <AppText color={text ? 'foreground' : 'placeholder'} className="flex-1">
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="muted" size={18} />
    </Touchable>
  );
}
