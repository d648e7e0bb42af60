import type { PanelFilters } from '@/domain/api/analyticsFilters';
import type { AnalyticsPanel } from '@/domain/rules/analytics';

/** The validated parameters of the Analytics address. */
export interface AnalyticsParams extends PanelFilters {
  panel: AnalyticsPanel;
  currency?: string;
}

/** The props of a tile, bar, point or cell that opens a list. */
export interface SelectableProps {
  selected: boolean;
  onPress: () => void;
}

/** A bar or a point. */
export interface ChartDatum extends SelectableProps {
  key: string;
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** The text equivalent for screen readers. */
  description: string;
}
