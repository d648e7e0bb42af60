import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { MidpointCost } from '@/domain/api/attention';
import { formatCount } from '@/domain/rules/text';
import { formatMoney } from '@/utils/formatNumbers';

export function MidpointCosts({ costs }: { costs: MidpointCost[] }): ReactElement | null {
  if (costs.length === 0) return null;
  return (
    <Card variant="inset" className="gap-2">
      <AppText color="muted">Annual cost to reach the midpoint</AppText>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        {costs.map(({ currency, amount, workerCount }) => (
          <View key={currency} accessible className="max-w-full">
            <AppText variant="figure">{formatMoney(amount, currency)}</AppText>
            <AppText variant="caption">
              {formatCount(workerCount, 'worker')} below it, paid in {currency}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
