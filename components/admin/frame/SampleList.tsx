import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { formatNumber } from '@/utils/formatNumbers';

/** The first rows of `totalCount`, followed by the number of the others. */
export function SampleList({
  totalCount,
  children,
}: {
  totalCount: number;
  children: ReactElement[];
}): ReactElement {
  const hiddenCount = totalCount - children.length;
  return (
    <View>
      {children}
      {hiddenCount > 0 && <AppText variant="caption">{`and ${formatNumber(hiddenCount)} more`}</AppText>}
    </View>
  );
}
