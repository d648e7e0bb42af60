import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';
import { detectDoubleTap } from '@/lib/doubleTap';
import { reportUserActivity } from '@/lib/userActivity';

const HOVER_CLASSES =
  'web:hover:after:pointer-events-none web:hover:after:absolute web:hover:after:inset-0 web:hover:after:rounded-[inherit] web:hover:after:bg-hover';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** The state of a toggle button, which browsers and devices expose through different props. */
  selected?: boolean;
  /** For a control that can appear under the finger between the two taps of a double tap. */
  ignoresSecondTap?: boolean;
  ref?: Ref<View>;
}

/** The base of every pressable control: a 44-point target with pressed, hover and keyboard handling. */
export function Touchable({
  role = 'button',
  className = '',
  disabled,
  selected,
  ignoresSecondTap,
  onPress,
  onKeyDown,
  tabIndex,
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

  function handlePress(event: GestureResponderEvent): void {
    // A screen reader or a hardware keyboard presses without a touch event.
    reportUserActivity();
    const isSecondTap = detectDoubleTap(event);
    if (!(isSecondTap && ignoresSecondTap)) onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={handlePress}
      onKeyDown={Platform.OS === 'web' ? handleKeyDown : undefined}
      // On Android a negative index also removes the click action that screen readers use.
      tabIndex={Platform.OS === 'web' ? tabIndex : undefined}
      className={`min-h-target min-w-target active:opacity-70 web:select-none ${disabled ? '' : HOVER_CLASSES} ${className}`}
      {...pressableProps}
    />
  );
}
