import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import type { SwirlView } from '@/domain/api/swirl';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface SwirlPlaceholderProps {
  query: UseQueryResult<SwirlView>;
  isTenantEmpty: boolean;
}

export function SwirlPlaceholder({ query, isTenantEmpty }: SwirlPlaceholderProps): ReactElement {
  const { openTab } = useAppNavigation();
  if (isTenantEmpty) {
    return (
      <EmptyState
        icon="planet-outline"
        title="No workers yet"
        message="Add workers and say who manages whom. They appear here as rings that you can spin."
        action={{ label: 'Open Admin', onPress: () => openTab('Admin') }}
      />
    );
  }
  return (
    <QueryPlaceholder
      query={query}
      skeleton={
        <View className="flex-1 items-center justify-center">
          <View className="h-72 w-72 items-center justify-center rounded-full border border-border">
            <Skeleton className="h-24 w-24 overflow-hidden rounded-full" />
          </View>
        </View>
      }
    />
  );
}
