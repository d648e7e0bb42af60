import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CollapsibleProps extends PropsWithChildren {
  collapsed: boolean;
  className?: string;
}

/** Hides `children` and keeps them mounted, so that their typed text and open dialogs survive. */
export function Collapsible({ collapsed, className = '', children }: CollapsibleProps): ReactElement {
  return (
    // `display: none`, or flattening this view, would remount the native modal of a dialog among `children`.
    <View
      collapsable={false}
      aria-hidden={collapsed}
      className={collapsed ? 'absolute inset-x-0 h-0 overflow-hidden web:invisible' : className}
    >
      {children}
    </View>
  );
}
