import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';

interface FieldGroupProps extends PropsWithChildren {
  title: string;
  description?: string;
}

export function FieldGroup({ title, description, children }: FieldGroupProps): ReactElement {
  return (
    <View className="mt-1 gap-3 border-t border-border pt-4">
      <View>
        <AppText variant="rowTitle" role="heading" aria-level={3}>
          {title}
        </AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {children}
    </View>
  );
}
