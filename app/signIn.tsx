import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { SignInForm } from '@/components/signIn/SignInForm';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { TenantCard } from '@/components/signIn/TenantCard';
import { useSessionStore, type SignOutReason } from '@/store/session';
import type { StackScreenProps } from '@/types/navigation';
import type { MessageTone } from '@/utils/toast';

const NOTICES: Partial<Record<SignOutReason, { tone: MessageTone; message: string }>> = {
  expired: { tone: 'info', message: 'Your session has ended. Sign in again.' },
  passwordSet: { tone: 'success', message: 'Your password is saved. Sign in with it now.' },
};

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement | null {
  const tenant = useSessionStore((state) => state.tenant);
  const notice = useSessionStore(({ signOutReason }) => signOutReason && NOTICES[signOutReason]);
  if (!tenant) return null;

  return (
    <SignInLayout title="Sign in" description="Use your work account.">
      <TenantCard tenant={tenant} />
      {notice && <InlineMessage {...notice} />}
      <SignInForm tenantCode={tenant.code} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Button
          variant="link"
          label="I have a setup code"
          onPress={() => navigation.navigate('SetPassword')}
        />
      </View>
    </SignInLayout>
  );
}
