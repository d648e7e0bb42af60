import type { ReactElement } from 'react';
import { z } from 'zod';
import { AnalyticsDialogs } from '@/components/analytics/AnalyticsDialogs';
import { FigureGuideLink, FigureGuidePane } from '@/components/analytics/FigureGuide';
import { FilterBar } from '@/components/analytics/filters/FilterBar';
import { SelectedList } from '@/components/analytics/lists/SelectedList';
import { PanelContent } from '@/components/analytics/PanelContent';
import { PanelScrollView } from '@/components/analytics/PanelScrollView';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { compensationPanelFilters } from '@/domain/api/analyticsFilters';
import { ANALYTICS_PANELS, type AnalyticsPanel } from '@/domain/rules/analytics';
import { useAnalyticsSelection } from '@/hooks/analytics/useAnalyticsSelection';
import { usePanelQueries } from '@/hooks/analytics/usePanelQueries';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { Choice } from '@/types/choice';
import type { TabScreenProps } from '@/types/navigation';

const PANEL_OPTIONS: Choice<AnalyticsPanel>[] = [
  { value: 'workforce', label: 'Workforce Planning' },
  { value: 'compensation', label: 'Compensation' },
  { value: 'talent', label: 'Talent' },
];

// An invalid parameter falls back to its default, which the filter bar then shows.
const paramsSchema = z.object({
  panel: z.enum(ANALYTICS_PANELS).catch('workforce'),
  orgUnit: compensationPanelFilters.shape.orgUnit.catch(undefined),
  period: compensationPanelFilters.shape.period.catch(undefined),
  currency: compensationPanelFilters.shape.currency.catch(undefined),
});

export function AnalyticsScreen({ route, navigation }: TabScreenProps<'Analytics'>): ReactElement {
  const layout = useLayout();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const params = paramsSchema.parse(route.params ?? {});
  const queries = usePanelQueries(params);
  const { selectedList, getSelectableProps, clearSelection } = useAnalyticsSelection(params);

  const isPhone = layout === 'phone';
  const { data: figures, isLoading } = queries[params.panel];
  const hasGuidePane = layout === 'tabletLandscape' && (isLoading || Boolean(figures?.headcount));
  const filterBar = <FilterBar params={params} queries={queries} onChangeParams={navigation.setParams} />;

  return (
    <Screen
      title="Analytics"
      scroll={false}
      onRefresh={refetchVisibleQueries}
      titleAccessory={
        <SegmentedControl
          label="Panel"
          options={PANEL_OPTIONS}
          value={params.panel}
          onChange={(panel) => navigation.setParams({ panel })}
        />
      }
      actions={!isPhone && filterBar}
    >
      <SplitView
        narrowSide="detail"
        list={
          <PanelScrollView key={params.panel} onRefresh={refetchVisibleQueries}>
            {isPhone && filterBar}
            <PanelContent
              params={params}
              queries={queries}
              getSelectableProps={getSelectableProps}
              onChangeParams={navigation.setParams}
            />
            {!hasGuidePane && <FigureGuideLink />}
          </PanelScrollView>
        }
        detail={selectedList && <SelectedList list={selectedList} onClose={clearSelection} />}
        placeholder={hasGuidePane && <FigureGuidePane panel={params.panel} />}
        onCloseDetail={clearSelection}
        backLabel="Back to charts"
      />
      <AnalyticsDialogs params={params} onChangeParams={navigation.setParams} />
    </Screen>
  );
}
