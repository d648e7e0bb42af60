import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DrillDownList, type DrillDownItem, type DrillDownListProps } from '@/components/list/DrillDownList';
import type { AnalyticsPanel } from '@/domain/rules/analytics';
import type { AnalyticsList } from '@/hooks/analytics/useAnalyticsSelection';
import { useShowInSwirl } from '@/hooks/swirl/useShowInSwirl';
import { useLayout } from '@/hooks/useLayout';

export interface ListProps<Panel = AnalyticsList['panel']> {
  list: Extract<AnalyticsList, { panel: Panel }>;
  onClose: () => void;
}

type ListPaneProps<Item> = ListProps<AnalyticsPanel | 'positions'> &
  Pick<DrillDownListProps<Item>, 'query' | 'noun' | 'toolbar' | 'renderItem'>;

export function ListPane<Item extends DrillDownItem>({
  list,
  onClose,
  ...listProps
}: ListPaneProps<Item>): ReactElement {
  const isPhone = useLayout() === 'phone';
  const showInSwirl = useShowInSwirl();
  const swirlButton = list.panel !== 'positions' && (
    <Button
      variant="outlinePrimary"
      icon="planet-outline"
      label="Show in swirl"
      disabled={!listProps.query.data?.total}
      onPress={() => showInSwirl(list)}
    />
  );
  return (
    <Card padded={false} className="flex-1">
      {/* On a phone, SplitView's link closes the list. */}
      <DrillDownList
        {...listProps}
        title={list.label}
        footer={swirlButton}
        onClose={isPhone ? undefined : onClose}
      />
    </Card>
  );
}
