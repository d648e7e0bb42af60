import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { SecondFactorStep, type SecondFactorChallenge } from '@/components/signIn/SecondFactorStep';
import { SignInForm } from '@/components/signIn/SignInForm';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { TenantCard } from '@/components/signIn/TenantCard';
import { WORK_ACCOUNT_MESSAGE } from '@/components/signIn/WorkAccountNotice';
import { useSelectedTenant } from '@/hooks/session/useSelectedTenant';
import { useSessionStore, type SignOutReason } from '@/store/session';
import { IDLE_TIMEOUT_MINUTES } from '@/store/sharedDevice';
import type { StackScreenProps } from '@/types/navigation';
import type { MessageTone } from '@/utils/toast';

const NOTICES: Partial<Record<SignOutReason, { tone: MessageTone; message: string }>> = {
  expired: { tone: 'info', message: 'Your session has ended. Sign in again.' },
  idle: {
    tone: 'info',
    message: `This shared device signed out after ${IDLE_TIMEOUT_MINUTES} minutes without use.`,
  },
  passwordSet: { tone: 'success', message: 'Your password is saved. Sign in with it now.' },
  secondFactorRemoved: { tone: 'info', message: 'Sign in again to set up your new authenticator.' },
};

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement | null {
  const tenant = useSelectedTenant();
  const notice = useSessionStore(({ signOutReason }) => signOutReason && NOTICES[signOutReason]);
  const [challenge, setChallenge] = useState<SecondFactorChallenge | null>(null);
  const cancelChallenge = useCallback(() => setChallenge(null), []);
  if (!tenant) return null;
  if (challenge) return <SecondFactorStep {...challenge} onCancel={cancelChallenge} />;

  return (
    <SignInLayout title="Sign in" description="Use your work account.">
      <TenantCard tenant={tenant} />
      {notice && <InlineMessage {...notice} />}
      <SignInForm tenantCode={tenant.code} onChallenge={setChallenge} />
      {tenant.usesDirectory ? (
        <AppText variant="caption" className="text-center">
          {WORK_ACCOUNT_MESSAGE}
        </AppText>
      ) : (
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
      )}
    </SignInLayout>
  );
}
