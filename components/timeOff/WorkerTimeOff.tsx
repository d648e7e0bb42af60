import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getYear } from '@/domain/rules/dates';
import { useBalances, useRequests } from '@/hooks/timeOff/queries';
import { useToday } from '@/hooks/useToday';
import { RequestList } from './RequestList';
import { YearBalances } from './YearBalances';

/** A worker's balances and requests, read-only and never stored on the device. The parent scrolls. */
export function WorkerTimeOff({ workerId }: { workerId: string }): ReactElement {
  const [year, setYear] = useState(getYear(useToday()));
  const balances = useBalances(year, workerId);
  const requests = useRequests(year, workerId);
  const hasRecords = Boolean(balances.data?.items.length || requests.data?.items.length);
  return (
    <View className="gap-3">
      <YearBalances query={balances} year={year} onChangeYear={setYear} />
      {hasRecords && <RequestList query={requests} year={year} />}
    </View>
  );
}
