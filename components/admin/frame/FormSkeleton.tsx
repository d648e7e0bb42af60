import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonRows } from '@/components/Skeleton';

export function FormSkeleton(): ReactElement {
  return (
    <View className="p-5">
      <SkeletonRows count={5} />
    </View>
  );
}
