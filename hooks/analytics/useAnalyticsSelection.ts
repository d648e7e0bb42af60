import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import type { PanelFilters } from '@/domain/api/analyticsFilters';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { useSwirlHighlightStore, type SwirlHighlight } from '@/store/swirlHighlight';
import type { AnalyticsParams, SelectableProps } from '@/types/analytics';
import { isScreenActive } from '@/utils/activeScreen';

/** The list behind a figure. */
export type AnalyticsList =
  | (SwirlHighlight & { isSortedBySalary?: boolean })
  | { panel: 'positions'; label: string; filters: PanelFilters }
  | { panel: 'netChange'; label: string; filters: PanelFilters };

/** Adds the unit and period of the address to the filters of `list`. */
export type GetSelectableProps = (list: AnalyticsList) => SelectableProps;

interface AnalyticsSelection {
  selectedList: AnalyticsList | null;
  getSelectableProps: GetSelectableProps;
  clearSelection: () => void;
}

/**
 * The selection is not in the address, and is cleared when `params` change or the user leaves, so that a
 * named worker's pay or rating never shows without a tap. A profile and "Show in swirl" keep it.
 */
export function useAnalyticsSelection(params: AnalyticsParams): AnalyticsSelection {
  const [selection, setSelection] = useState<{ list: AnalyticsList; params: AnalyticsParams } | null>(null);
  if (selection && !isEqual(selection.params, params)) setSelection(null);

  function clearSelection(): void {
    setSelection(null);
  }

  const isShownInSwirl = useSwirlHighlightStore((state) => state.highlight !== null);
  useLeaveEffect((state) => isScreenActive(state, 'Analytics') || isShownInSwirl, clearSelection);

  function getSelectableProps(figureList: AnalyticsList): SelectableProps {
    const filters = { orgUnit: params.orgUnit, period: params.period, ...figureList.filters };
    const list = { ...figureList, filters };
    const selected = isEqual(selection?.list, list);
    return { selected, onPress: () => setSelection(selected ? null : { list, params }) };
  }

  return { selectedList: selection?.list ?? null, getSelectableProps, clearSelection };
}
