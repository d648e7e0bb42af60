import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { BalanceTiles } from '@/components/timeOff/BalanceTiles';
import { getYear } from '@/domain/rules/dates';
import { formatHours } from '@/domain/rules/timeOff';
import { useBalances } from '@/hooks/timeOff/queries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';

const MAX_TILE_COUNT = 2;

/** The largest grants as tiles, and the others in one line. */
export function BalanceCard(): ReactElement {
  const year = getYear(useToday());
  const query = useBalances(year);
  const { openTab } = useAppNavigation();
  const openTimeOff = (): void => openTab('TimeOff', {});
  const otherBalances = (query.data?.items ?? [])
    .slice(MAX_TILE_COUNT)
    .filter(({ isTypeActive, available }) => isTypeActive && available > 0)
    .map(({ typeName, available }) => `${typeName} ${formatHours(available)}`);
  return (
    <SectionCard title={`Time off in ${year}`} onViewAll={openTimeOff} className="grow">
      <BalanceTiles query={query} maxCount={MAX_TILE_COUNT} onPress={openTimeOff} />
      {otherBalances.length > 0 && (
        <AppText variant="caption" className="-mb-1.5 mt-2.5">
          Also available: {otherBalances.join(' · ')}
        </AppText>
      )}
    </SectionCard>
  );
}
