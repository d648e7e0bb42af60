import type { UseQueryResult } from '@tanstack/react-query';
import compact from 'lodash/compact';
import identity from 'lodash/identity';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import type { TypeAheadFieldProps } from '@/components/input/TypeAheadField';
import type { OptionDescription } from '@/components/input/TypeAheadList';
import { orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import type { Page } from '@/domain/api/pagination';
import { rosterRoutes } from '@/domain/api/roster';
import { workerRoutes, type Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { getErrorMessage } from '@/lib/apiError';

export const SUGGESTION_LIMIT = 20;

export interface PickerOption extends OptionDescription {
  id: string;
}

type PickerSearch = Pick<
  TypeAheadFieldProps<PickerOption>,
  'onSearch' | 'options' | 'loading' | 'searchError' | 'describeOption'
>;

export function formatOrgUnitPath({ ancestors }: OrgUnit): string {
  return ancestors.map(({ name }) => name).join(' › ') || 'Top level';
}

function buildOrgUnitOption(unit: OrgUnit): PickerOption {
  return { id: unit.id, title: unit.name, subtitle: formatOrgUnitPath(unit) };
}

function buildWorkerOption(worker: Worker): PickerOption {
  const details = compact([worker.status === 'inactive' && 'Left', worker.jobTitle, worker.email]);
  return {
    id: worker.id,
    title: formatFullName(worker),
    subtitle: details.join(' · '),
    leading: <Avatar person={worker} size={32} />,
  };
}

function usePickerSearch<Item>(
  query: UseQueryResult<Page<Item>>,
  buildOption: (item: Item) => PickerOption,
  onSearch: (text: string) => void,
): PickerSearch {
  const offlineReason = useOfflineReason();
  return {
    onSearch,
    options: query.data?.items.map(buildOption) ?? [],
    describeOption: identity,
    loading: query.isFetching || query.isPlaceholderData,
    searchError: offlineReason ?? (query.isError ? getErrorMessage(query.error) : undefined),
  };
}

export function useWorkerPickerSearch(includeLeavers: boolean): PickerSearch {
  const [q, setSearchText] = useState('');
  const query = { q, limit: SUGGESTION_LIMIT, status: includeLeavers ? undefined : ('active' as const) };
  const workers = useRouteQuery(rosterRoutes.listRosterEntries, { query }, { keepPrevious: true });
  return usePickerSearch(workers, buildWorkerOption, setSearchText);
}

export function useOrgUnitPickerSearch(): PickerSearch {
  const [q, setSearchText] = useState('');
  const units = useRouteQuery(
    orgUnitRoutes.searchOrgUnits,
    { query: { q, limit: SUGGESTION_LIMIT } },
    { keepPrevious: true },
  );
  return usePickerSearch(units, buildOrgUnitOption, setSearchText);
}

export function useWorkerOption(id: string | null | undefined): PickerOption | null {
  const { data } = useRouteQuery(
    workerRoutes.getWorker,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) },
  );
  return data ? buildWorkerOption(data) : null;
}

export function useOrgUnitOption(id: string | null | undefined): PickerOption | null {
  const { data } = useRouteQuery(
    orgUnitRoutes.getOrgUnit,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) },
  );
  return data ? buildOrgUnitOption(data) : null;
}
