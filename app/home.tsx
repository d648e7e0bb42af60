import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { BalanceCard } from '@/components/home/BalanceCard';
import { CardRow } from '@/components/home/CardRow';
import { NextTimeOffCard } from '@/components/home/NextTimeOffCard';
import { PendingApprovalsCard } from '@/components/home/PendingApprovalsCard';
import { SetupCard } from '@/components/home/SetupCard';
import { SetupOutcomes } from '@/components/home/SetupOutcomes';
import { TeamCard } from '@/components/home/TeamCard';
import { UnreadCard } from '@/components/home/UnreadCard';
import { UpcomingCard } from '@/components/home/UpcomingCard';
import { Screen } from '@/components/layout/Screen';
import { WriteButton } from '@/components/WriteButton';
import { setupRoutes } from '@/domain/api/setup';
import { parseDate } from '@/domain/rules/dates';
import { useInboxCounts } from '@/hooks/inbox/items';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useClockValue, useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/types/navigation';

// The set-up status scans every worker. The admin's own writes invalidate it sooner.
const SETUP_STALE_TIME_MS = 10 * 60_000;

function getGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { firstName, role, tenant } = useSignedInWorker();
  const today = useToday();
  const layout = useLayout();
  const greeting = useClockValue(getGreeting);
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const approvalCount = useInboxCounts().approval;
  const setupSteps = useRouteQuery(
    setupRoutes.getSetupStatus,
    {},
    { enabled: role === 'admin', staleTime: SETUP_STALE_TIME_MS },
  ).data?.steps;
  const screenProps = {
    title: `${greeting}, ${firstName}`,
    subtitle: `${parseDate(today).format('dddd D MMMM')} · ${tenant.name}`,
    onRefresh: refetchVisibleQueries,
  };

  if (setupSteps && !setupSteps.worker && !setupSteps.grant) {
    return (
      <Screen {...screenProps}>
        <CardRow>
          <SetupCard steps={setupSteps} />
          <UnreadCard />
        </CardRow>
        <SetupOutcomes />
      </Screen>
    );
  }

  function renderHighlight(): ReactElement {
    if (role === 'employee') return <NextTimeOffCard />;
    const isSetupNext = setupSteps && Object.values(setupSteps).includes(false) && approvalCount === 0;
    return isSetupNext ? <SetupCard steps={setupSteps} /> : <PendingApprovalsCard />;
  }

  function renderRequestButton(variant: ButtonProps['variant']): ReactElement {
    return (
      <WriteButton
        variant={variant}
        icon="add"
        label="Request time off"
        onPress={() => navigation.navigate('TimeOffRequest')}
      />
    );
  }

  return (
    <Screen {...screenProps} actions={layout !== 'phone' && renderRequestButton('primary')}>
      {layout === 'phone' && renderRequestButton(role === 'employee' ? 'primary' : 'outlinePrimary')}
      {layout === 'tabletLandscape' ? (
        <CardRow firstFlexGrow={6}>
          <BalanceCard />
          {renderHighlight()}
        </CardRow>
      ) : (
        <View className="gap-4">
          {role !== 'employee' && renderHighlight()}
          <BalanceCard />
          {role === 'employee' && renderHighlight()}
        </View>
      )}
      <CardRow>
        <UnreadCard />
        {role === 'employee' ? <UpcomingCard /> : <TeamCard />}
      </CardRow>
    </Screen>
  );
}
