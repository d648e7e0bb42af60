import type { GetSelectableProps } from '@/hooks/analytics/useAnalyticsSelection';
import type { AnalyticsParams } from '@/types/analytics';

export type ChangeParams = (changes: Partial<AnalyticsParams>) => void;

export interface FigureProps<Data> {
  data: Data;
  getSelectableProps: GetSelectableProps;
}

export interface PanelProps<Data> extends FigureProps<Data> {
  onChangeParams: ChangeParams;
}

export interface PickerProps {
  /** Undefined for the filter's default. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}
