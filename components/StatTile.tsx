import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';

const DEFAULT_MIN_WIDTH = 120;

interface StatTileProps {
  value: string;
  label: string;
  valueColor?: ColorName;
  minWidth?: number;
  selected?: boolean;
  onPress?: () => void;
}

/** Tiles share the width of a `flex-row flex-wrap gap-3` parent. */
export function StatTile({
  value,
  label,
  valueColor,
  minWidth = DEFAULT_MIN_WIDTH,
  selected,
  onPress,
}: StatTileProps): ReactElement {
  const flexBasis = useTextScaledLength(minWidth);
  const tileProps = {
    style: { flexBasis },
    'aria-label': `${value} ${label}`,
    className: `shrink grow items-center justify-center rounded-control px-3 py-2.5 ${selected ? 'bg-primary-tint' : 'bg-inset'}`,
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
