import type {
  CompensationListFilters,
  TalentListFilters,
  WorkforceListFilters,
} from '@/domain/api/analyticsFilters';
import { createSessionScopedStore } from './sessionScopedStore';

/** An analytics list whose workers' branches the swirl highlights. `label` names the list on screen. */
export type SwirlHighlight = { label: string } & (
  | { panel: 'workforce'; filters: WorkforceListFilters }
  | { panel: 'compensation'; filters: CompensationListFilters }
  | { panel: 'talent'; filters: TalentListFilters }
);

// Not in the address, where a pay or rating filter would stay in the browser's history.
export const useSwirlHighlightStore = createSessionScopedStore<{ highlight: SwirlHighlight | null }>(() => ({
  highlight: null,
}));

export function setSwirlHighlight(highlight: SwirlHighlight | null): void {
  useSwirlHighlightStore.setState({ highlight });
}
