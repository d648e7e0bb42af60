import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/QueryList';
import { SectionHeader } from '@/components/SectionHeader';
import type { Page } from '@/domain/api/pagination';
import type { AnalyticsPanel } from '@/domain/rules/analytics';
import { formatCount } from '@/domain/rules/text';
import type { AnalyticsList } from '@/hooks/useAnalyticsSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFocusReturn, useInitialFocus } from '@/hooks/useBrowserFocus';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { PagedQueryResult } from '@/hooks/useRouteQuery';
import { useShowInSwirl } from '@/hooks/useShowInSwirl';

export interface ListProps<Panel = AnalyticsList['panel']> {
  list: Extract<AnalyticsList, { panel: Panel }>;
  onClose: () => void;
}

interface ListPaneProps<Item> extends ListProps<AnalyticsPanel | 'positions'> {
  query: PagedQueryResult<Page<Item> & { total: number }>;
  /** What one row is, in the singular. */
  noun?: string;
  toolbar?: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

export function ListPane<Item extends { id: string; rowId?: number }>({
  list,
  onClose,
  query,
  noun = 'worker',
  toolbar,
  renderItem,
}: ListPaneProps<Item>): ReactElement {
  const isPhone = useLayout() === 'phone';
  const showInSwirl = useShowInSwirl();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const countText = query.data && formatCount(query.data.total, noun);
  useAnnouncement(countText && `${list.label}: ${countText} listed`);
  // Spares keyboard users the remaining bars on their way to the list and back.
  useFocusReturn();
  const paneRef = useInitialFocus();

  return (
    <View ref={paneRef} role="region" aria-label={list.label} tabIndex={-1} className="flex-1 rounded-card">
      <Card className="flex-1 gap-3">
        <SectionHeader
          title={list.label}
          subtitle={countText}
          actions={
            !isPhone && (
              <IconButton icon="close" label="Close list" color="muted" className="-mr-2" onPress={onClose} />
            )
          }
        />
        {toolbar}
        <QueryList
          query={query}
          renderItem={renderItem}
          getKey={(item) => String(item.rowId ?? item.id)}
          onRefresh={refetchVisibleQueries}
          empty={
            <AppText color="muted" className="py-8 text-center">
              No {noun}s to list
            </AppText>
          }
        />
        {list.panel !== 'positions' && (
          <Button
            variant="outlinePrimary"
            icon="planet-outline"
            label="Show in swirl"
            disabled={!query.data?.total}
            onPress={() => showInSwirl(list)}
          />
        )}
      </Card>
    </View>
  );
}
