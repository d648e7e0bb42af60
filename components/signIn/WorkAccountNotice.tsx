import type { PropsWithChildren, ReactElement } from 'react';
import { InlineMessage } from '@/components/InlineMessage';
import { SignInLayout } from './SignInLayout';

export const WORK_ACCOUNT_MESSAGE =
  'Orrery uses the password of your usual work account. To change or reset it, ask your IT team.';

/** Replaces a password screen in a tenant that signs in through its company directory. */
export function WorkAccountNotice({
  tenantName,
  children,
}: PropsWithChildren<{ tenantName: string }>): ReactElement {
  return (
    <SignInLayout title="Your work account" description={`${tenantName} manages your password.`}>
      <InlineMessage tone="info" icon="key-outline" message={WORK_ACCOUNT_MESSAGE} />
      {children}
    </SignInLayout>
  );
}
