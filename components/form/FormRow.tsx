import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Puts fields side by side in equal columns, and stacks them where they do not fit. */
export function FormRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (child) =>
        child ? <View className="shrink grow basis-48">{child}</View> : null,
      )}
    </View>
  );
}
