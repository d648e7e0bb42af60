import type { UseQueryResult } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Page } from '@/domain/api/pagination';
import { timeOffTypeRoutes, type TimeOffType } from '@/domain/api/timeOffTypes';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { Choice } from '@/types/choice';

export function useTimeOffTypes(): UseQueryResult<Page<TimeOffType>> {
  return useRouteQuery(timeOffTypeRoutes.listTimeOffTypes, { query: { limit: MAX_PAGE_SIZE } });
}

export function useTimeOffTypeOptions(): Choice<string>[] {
  const types = useTimeOffTypes().data?.items ?? [];
  return types.map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (inactive)` }));
}
