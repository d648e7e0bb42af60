import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';

export const BUTTON_COLUMN_WIDTH = 128;
const FIELD_COLUMN_WIDTH = 192;

interface ColumnsProps {
  /** The narrowest column at the default text size. The default suits form fields. */
  minWidth?: number;
  children: ReactNode;
}

/** Puts `children` side by side in equal columns, and wraps those that do not fit. */
export function Columns({ minWidth = FIELD_COLUMN_WIDTH, children }: ColumnsProps): ReactElement {
  const flexBasis = useTextScaledLength(minWidth);
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) =>
        child ? (
          <View className="shrink grow" style={{ flexBasis }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
