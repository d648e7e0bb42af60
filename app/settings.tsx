import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { AccountCard } from '@/components/settings/AccountCard';
import { BuildInfo } from '@/components/settings/BuildInfo';
import { DeviceCard } from '@/components/settings/DeviceCard';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { SecurityCard } from '@/components/settings/SecurityCard';
import { SessionsCard } from '@/components/settings/SessionsCard';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';

const CARD_COLUMN_WIDTH = 330;

export function SettingsScreen(): ReactElement {
  const refetchVisibleQueries = useRefetchVisibleQueries();
  return (
    <Screen title="Settings" onRefresh={refetchVisibleQueries}>
      <Columns minWidth={CARD_COLUMN_WIDTH}>
        <View className="gap-3">
          <AccountCard />
          <NotificationsCard />
        </View>
        <View className="gap-3">
          <DeviceCard />
          <SecurityCard />
          <SessionsCard />
        </View>
      </Columns>
      <BuildInfo />
    </Screen>
  );
}
