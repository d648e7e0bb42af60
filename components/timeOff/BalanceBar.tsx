import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import type { BalanceFigures } from '@/domain/api/timeOff';
import { NO_BREAK_SPACE } from '@/domain/rules/text';
import { sumHours } from '@/domain/rules/timeOff';
import { formatNumber } from '@/utils/formatNumbers';

interface BalanceBarProps {
  balance: BalanceFigures;
  /** The part of `balance.pending` to caption as "in this request". */
  requestHours?: number;
}

function formatBreakdown({ balance: { granted, used, pending }, requestHours }: BalanceBarProps): string {
  const otherPending = sumHours([pending, -(requestHours ?? 0)]);
  const parts = [`${formatNumber(granted)} granted`, `${formatNumber(used)} used`];
  if (!requestHours || otherPending > 0) parts.push(`${formatNumber(otherPending)} pending`);
  if (requestHours) parts.push(`${formatNumber(requestHours)} in this request`);
  return parts.map((part) => part.replaceAll(' ', NO_BREAK_SPACE)).join(' · ');
}

/** The used and pending shares of a grant, with the same figures as a caption. */
export function BalanceBar({ balance, requestHours }: BalanceBarProps): ReactElement {
  const getWidth = (hours: number): DimensionValue =>
    `${balance.granted && (100 * hours) / balance.granted}%`;
  return (
    <View className="gap-2">
      <View aria-hidden className="h-3 flex-row overflow-hidden rounded-full bg-border">
        <View style={{ width: getWidth(balance.used) }}>
          <GradientFill />
        </View>
        <View className="bg-pending-fill" style={{ width: getWidth(balance.pending) }} />
      </View>
      <AppText variant="caption">{formatBreakdown({ balance, requestHours })}</AppText>
    </View>
  );
}
