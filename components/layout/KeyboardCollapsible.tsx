import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Collapsible } from './Collapsible';

// A phone, or a tablet in landscape, has less room than this above the keyboard.
const DEFAULT_MIN_VISIBLE_HEIGHT = 600;

interface KeyboardCollapsibleProps extends PropsWithChildren {
  minVisibleHeight?: number;
}

/** Collapses `children` while the keyboard leaves less than `minVisibleHeight` of the window visible. */
export function KeyboardCollapsible({
  minVisibleHeight = DEFAULT_MIN_VISIBLE_HEIGHT,
  children,
}: KeyboardCollapsibleProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isCollapsed = keyboardHeight > 0 && windowHeight - keyboardHeight < minVisibleHeight;

  return <Collapsible collapsed={isCollapsed}>{children}</Collapsible>;
}
