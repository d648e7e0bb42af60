import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import type { PublicTenant } from '@/domain/api/tenants';
import { clearTenant } from '@/store/session';

export function TenantCard({ tenant }: { tenant: PublicTenant }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-control border border-border bg-card py-3 pl-3 pr-4">
      <IconTile icon="business-outline" />
      <View className="shrink grow basis-28">
        <AppText variant="rowTitle">{tenant.name}</AppText>
        <AppText variant="caption">{tenant.code}</AppText>
      </View>
      <Button variant="link" label="Change tenant" onPress={clearTenant} />
    </View>
  );
}
