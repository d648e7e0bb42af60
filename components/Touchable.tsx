import type { KeyboardEvent, ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

const HOVER_CLASSES =
  'web:hover:after:pointer-events-none web:hover:after:absolute web:hover:after:inset-0 web:hover:after:rounded-[inherit] web:hover:after:bg-hover';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  ref?: Ref<View>;
}

/** The base of every pressable control: a 44-point target with pressed, hover and keyboard handling. */
export function Touchable({
  role = 'button',
  className = '',
  disabled,
  onPress,
  onKeyDown,
  ...pressableProps
}: TouchableProps): ReactElement {
  // react-native-web handles Space only for buttons, and Enter for every role except links.
  function handleKeyDown(event: KeyboardEvent): void {
    onKeyDown?.(event);
    const isUnhandledKey = role === 'link' ? event.key === 'Enter' : role !== 'button' && event.key === ' ';
    if (!isUnhandledKey || disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={handleKeyDown}
      className={`min-h-target min-w-target active:opacity-70 web:select-none ${disabled ? '' : HOVER_CLASSES} ${className}`}
      {...pressableProps}
    />
  );
}
