import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { NoGrantState } from '@/components/timeOff/BalanceTiles';
import { RequestForm } from '@/components/timeOff/form/RequestForm';
import { getYear } from '@/domain/rules/dates';
import { suggestDraft } from '@/domain/rules/requestPreview';
import { useRequesterRecords } from '@/hooks/timeOff/useRequesterRecords';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/types/navigation';

const TITLE = 'Request time off';

export function TimeOffRequestScreen({ navigation }: StackScreenProps<'TimeOffRequest'>): ReactElement {
  const year = getYear(useToday());
  const { records, pendingQuery } = useRequesterRecords(year, year + 1);
  const suggestion = pendingQuery ? undefined : suggestDraft(records);
  if (suggestion) {
    return (
      <RequestForm
        title={TITLE}
        suggestion={suggestion}
        currentBalances={records.balances}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      {pendingQuery ? (
        <QueryPlaceholder query={pendingQuery} skeleton={<Skeleton className="h-96" />} />
      ) : (
        <NoGrantState />
      )}
    </Screen>
  );
}
