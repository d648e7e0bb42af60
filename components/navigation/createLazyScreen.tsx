import { useQuery } from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { QueryPlaceholder } from '@/components/QueryContent';

/**
 * Loads a screen's code when it first opens. React.lazy caches a failed download until the page reloads,
 * whereas a query offers Retry and resumes when the connection returns.
 * A screen that shows cached data offline must be imported directly instead.
 */
export function createLazyScreen<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const queryKey = ['screen', uniqueId()];
  return function LazyScreen(props: Props): ReactElement {
    const query = useQuery({ queryKey, queryFn: loadComponent, staleTime: Infinity, gcTime: Infinity });
    const Component = query.data;
    if (Component) return <Component {...props} />;
    return (
      <View className="flex-1 px-6 py-16">
        <QueryPlaceholder query={query} />
      </View>
    );
  };
}
