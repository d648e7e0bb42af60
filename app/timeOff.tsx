import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { RequestDialog } from '@/components/timeOff/RequestDialog';
import { RequestList } from '@/components/timeOff/RequestList';
import { YearBalances } from '@/components/timeOff/YearBalances';
import { YearCalendar } from '@/components/timeOff/YearCalendar';
import { WriteButton } from '@/components/WriteButton';
import { idField, yearField } from '@/domain/api/fields';
import { getYear } from '@/domain/rules/dates';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useBalances, useRequest, useRequests } from '@/hooks/timeOff/queries';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import { pushParam } from '@/lib/paramHistory';
import type { TabScreenProps } from '@/types/navigation';

export function TimeOffScreen({ navigation, route }: TabScreenProps<'TimeOff'>): ReactElement {
  const today = useToday();
  const isManager = hasRoleAtLeast(useSignedInWorker().role, 'manager');
  const isWide = useLayout() === 'tabletLandscape';
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const requestId = idField.safeParse(route.params?.requestId).data;
  const linkedRequest = useRequest(requestId);
  const year =
    yearField.safeParse(Number(route.params?.year)).data ?? getYear(linkedRequest.data?.startDate ?? today);
  const balances = useBalances(year);
  const requests = useRequests(year);

  const actions = (
    <View className="max-w-full flex-row flex-wrap items-start gap-2">
      {isManager && (
        <Button
          variant="outline"
          icon="people-outline"
          label="Team calendar"
          onPress={() => navigation.navigate('TeamCalendar')}
        />
      )}
      <WriteButton icon="add" label="Request" onPress={() => navigation.navigate('TimeOffRequest')} />
    </View>
  );

  return (
    <Screen title="Time Off" actions={actions} onRefresh={refetchVisibleQueries}>
      <Card>
        <YearBalances
          query={balances}
          year={year}
          onChangeYear={(nextYear) => navigation.setParams({ year: String(nextYear) })}
        />
      </Card>
      <View className={`gap-4 ${isWide ? 'flex-row items-start' : ''}`}>
        <SectionCard title="My requests" className={isWide ? 'flex-[2]' : ''}>
          <RequestList
            query={requests}
            year={year}
            emptyMessage="Time off that you request shows here."
            onOpenRequest={(id) => navigation.dispatch(pushParam('requestId', id))}
          />
        </SectionCard>
        {(requests.data || requests.isLoading) && (
          <YearCalendar year={year} requests={requests.data?.items} className={isWide ? 'flex-[3]' : ''} />
        )}
      </View>
      {requestId ? (
        <RequestDialog
          key={requestId}
          request={requests.data?.items.find(({ id }) => id === requestId) ?? linkedRequest.data}
          placeholder={<QueryPlaceholder query={linkedRequest} />}
          onClose={() => navigation.setParams({ year: String(year), requestId: undefined })}
        />
      ) : null}
    </Screen>
  );
}
