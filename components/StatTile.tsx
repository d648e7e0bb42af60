import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';

interface StatTileProps {
  value: string;
  label: string;
  valueColor?: ColorName;
  selected?: boolean;
  onPress?: () => void;
}

/** Tiles share the width of a `flex-row flex-wrap gap-3` parent. */
export function StatTile({ value, label, valueColor, selected, onPress }: StatTileProps): ReactElement {
  const tileProps = {
    'aria-label': `${value} ${label}`,
    className: `grow basis-32 items-center justify-center rounded-control px-3 py-2.5 ${selected ? 'bg-primary-tint' : 'bg-inset'}`,
    children: (
      <>
        <AppText variant="figure" color={valueColor} className="max-w-full text-center">
          {value}
        </AppText>
        <AppText variant="caption" className="max-w-full text-center">
          {label}
        </AppText>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...tileProps} selected={selected} onPress={onPress} />
  ) : (
    <View {...tileProps} accessible role="group" />
  );
}
