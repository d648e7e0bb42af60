import { ALL_MONTHS } from '@/domain/api/analyticsFilters';
import type { ListProps } from './ListPane';

export type EventKind = 'hires' | 'exits';

export const EVENT_LISTS: Record<EventKind, ListProps<'workforce'>['list']> = {
  hires: { panel: 'workforce', label: 'Hires over 12 months', filters: { hiredIn: ALL_MONTHS } },
  exits: { panel: 'workforce', label: 'Exits over 12 months', filters: { exitedIn: ALL_MONTHS } },
};
