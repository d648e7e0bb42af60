import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonFields } from '@/components/Skeleton';

export function FormSkeleton(): ReactElement {
  return (
    <View className="shrink overflow-hidden p-5">
      <SkeletonFields count={4} />
    </View>
  );
}
