import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '@/components/dialog/ConfirmDialog';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { PersonRow } from '@/components/list/PersonRow';
import { SectionCard } from '@/components/SectionCard';
import type { Role } from '@/domain/rules/permissions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { decodeAccessToken, tokenStore } from '@/lib/tokens';
import { clearTenant, signOut } from '@/store/session';

const ROLE_PHRASES: Record<Role, string> = {
  employee: 'an employee',
  manager: 'a manager',
  admin: 'an administrator',
};

function describeAccessToken(accessToken: string): string {
  const { role, expiresAt } = decodeAccessToken(accessToken);
  return `Signed in as ${ROLE_PHRASES[role]}. Access renews at ${moment(expiresAt).format('HH:mm')}.`;
}

export function AccountCard(): ReactElement {
  const worker = useSignedInWorker();
  const accessToken = useStore(tokenStore, (state) => state.tokens?.accessToken);
  const { openWorkerProfile } = useAppNavigation();
  const [isConfirmingTenantChange, setIsConfirmingTenantChange] = useState(false);

  return (
    <SectionCard title="Account">
      <PersonRow
        person={worker}
        subtitle={worker.email}
        chevron
        onPress={() => openWorkerProfile(worker.id)}
      />
      <Divider />
      <ListRow
        title="Change tenant"
        subtitle={`${worker.tenant.name} · ${worker.tenant.code}`}
        leading={<IconTile icon="business-outline" />}
        onPress={() => setIsConfirmingTenantChange(true)}
      />
      <Divider />
      <ListRow
        title="Sign out"
        subtitle={accessToken && describeAccessToken(accessToken)}
        leading={<IconTile icon="log-out-outline" tone="error" />}
        onPress={() => signOut()}
      />
      <ConfirmDialog
        visible={isConfirmingTenantChange}
        icon="business-outline"
        destructive={false}
        title="Change tenant?"
        message={`You will be signed out of ${worker.tenant.name}. To come back, enter the tenant code ${worker.tenant.code}.`}
        confirmLabel="Continue"
        onConfirm={clearTenant}
        onCancel={() => setIsConfirmingTenantChange(false)}
      />
    </SectionCard>
  );
}
