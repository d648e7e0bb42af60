import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { TypeAheadField } from '@/components/input/TypeAheadField';
import { workerRoutes, type Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { getErrorMessage } from '@/lib/apiError';

export function WorkerSearch({ onSelect }: { onSelect: (workerId: string) => void }): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const offlineReason = useOfflineReason();
  const search = useRouteQuery(
    workerRoutes.searchWorkers,
    { query: { q: searchText } },
    { enabled: searchText !== '', keepPrevious: true },
  );
  return (
    <TypeAheadField<Worker>
      label="Search by name"
      placeholder="Search by name"
      hideLabel
      floating
      value={null}
      onChange={(worker) => worker && onSelect(worker.id)}
      typedText={typedText}
      onChangeText={setTypedText}
      onBlur={() => setTypedText('')}
      onSearch={setSearchText}
      options={(searchText && search.data?.items) || []}
      loading={searchText !== '' && search.isFetching}
      searchError={offlineReason ?? (search.error ? getErrorMessage(search.error) : undefined)}
      describeOption={(worker) => ({
        title: formatFullName(worker),
        subtitle: `${worker.jobTitle} · ${worker.orgUnitName}`,
        leading: <Avatar person={worker} size={36} />,
      })}
      className="grow basis-64"
    />
  );
}
