import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Balance } from '@/domain/api/timeOff';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { formatNumber } from '@/utils/formatNumbers';
import { BalanceBar } from './BalanceBar';

const MIN_WIDTH = 190;

interface BalanceTileProps {
  balance: Balance;
  onPress?: () => void;
}

/** Tiles share the width of a `flex-row flex-wrap gap-3` parent. */
export function BalanceTile({ balance, onPress }: BalanceTileProps): ReactElement {
  const flexBasis = useTextScaledLength(MIN_WIDTH);
  const tileProps = {
    style: { flexBasis },
    className: 'shrink grow gap-1 rounded-control bg-inset px-4 py-3.5',
    children: (
      <>
        <AppText color="muted">
          {balance.isTypeActive ? balance.typeName : `${balance.typeName} (closed to new requests)`}
        </AppText>
        <View className="flex-row flex-wrap items-baseline">
          <AppText variant="display">{formatNumber(balance.available)}</AppText>
          <AppText color="muted"> h available</AppText>
        </View>
        <BalanceBar balance={balance} />
      </>
    ),
  };
  return onPress ? <Touchable {...tileProps} onPress={onPress} /> : <View {...tileProps} accessible />;
}
