import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { AccountCard } from '@/components/settings/AccountCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <View className="max-w-xl">
        <AccountCard />
      </View>
    </Screen>
  );
}
