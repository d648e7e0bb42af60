import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import type { BalancesQuery } from '@/hooks/timeOff/queries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { BalanceTile } from './BalanceTile';

interface BalanceTilesProps {
  query: BalancesQuery;
  maxCount?: number;
  onPress?: () => void;
}

export function NoGrantState(): ReactElement {
  const isAdmin = useSignedInWorker().role === 'admin';
  const { openAdminSection } = useAppNavigation();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="No time off granted"
      message="An administrator grants hours for each type and year."
    >
      {isAdmin && <Button variant="outline" label="Open grants" onPress={() => openAdminSection('grants')} />}
    </EmptyState>
  );
}

/** A tile for each balance of `query`, or its loading, error or empty state. */
export function BalanceTiles({ query, maxCount, onPress }: BalanceTilesProps): ReactElement {
  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-[140px]" />}>
      {({ items }) =>
        items.length === 0 ? (
          <NoGrantState />
        ) : (
          <View className="flex-row flex-wrap gap-3">
            {items.slice(0, maxCount).map((balance) => (
              <BalanceTile key={balance.typeId} balance={balance} onPress={onPress} />
            ))}
          </View>
        )
      }
    </QueryContent>
  );
}
