// Props that react-native-web forwards to the DOM and that React Native's types omit.
import type { KeyboardEvent as BrowserKeyboardEvent, MouseEvent as BrowserMouseEvent } from 'react';

declare module 'react-native' {
  interface AccessibilityProps {
    'aria-activedescendant'?: string;
    'aria-autocomplete'?: 'list';
    'aria-controls'?: string;
    'aria-current'?: boolean | 'page';
    'aria-describedby'?: string;
    'aria-haspopup'?: 'dialog' | 'listbox' | 'menu';
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
  }

  interface ViewProps {
    onKeyDown?: (event: BrowserKeyboardEvent) => void;
    onKeyDownCapture?: (event: BrowserKeyboardEvent) => void;
    onKeyUp?: (event: BrowserKeyboardEvent) => void;
    onMouseDown?: (event: BrowserMouseEvent) => void;
  }
}
