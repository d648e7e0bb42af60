import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Collapsible } from './Collapsible';

// A phone, or a tablet in landscape, has less room than this above the keyboard.
const MIN_VISIBLE_HEIGHT = 600;

/** Collapses `children` while the keyboard leaves less than `MIN_VISIBLE_HEIGHT` of the window visible. */
export function KeyboardCollapsible({ children }: PropsWithChildren): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isCollapsed = keyboardHeight > 0 && windowHeight - keyboardHeight < MIN_VISIBLE_HEIGHT;

  return <Collapsible collapsed={isCollapsed}>{children}</Collapsible>;
}
