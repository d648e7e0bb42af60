import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { SetPasswordForm } from '@/components/signIn/SetPasswordForm';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { WorkAccountNotice } from '@/components/signIn/WorkAccountNotice';
import { formatFullName } from '@/domain/rules/names';
import { useSelectedTenant } from '@/hooks/session/useSelectedTenant';
import { useSessionStore } from '@/store/session';
import type { StackParamList, StackScreenProps } from '@/types/navigation';

export function SetPasswordScreen({ navigation, route }: StackScreenProps<'SetPassword'>): ReactElement {
  const { tenant, code } = route.params ?? {};
  const worker = useSessionStore((state) => state.worker);
  const selectedTenant = useSelectedTenant();
  const [isSaved, setIsSaved] = useState(false);
  // Tenant entry, Sign-in or the tabs, depending on the session.
  const firstRouteName = useNavigationState((state) => state.routeNames[0] as keyof StackParamList);

  // The navigator has a Sign-in route only after it has rendered with the new session state.
  useEffect(() => {
    if (isSaved && firstRouteName === 'SignIn') navigation.reset({ routes: [{ name: 'SignIn' }] });
  }, [isSaved, firstRouteName, navigation]);

  const backLink = (
    <Button
      variant="link"
      label={worker ? 'Back to Home' : 'Back to sign-in'}
      className="self-center"
      onPress={() => navigation.reset({ routes: [{ name: firstRouteName }] })}
    />
  );

  // In a directory tenant only emergency admins set a password, and they follow a link with a code.
  if (selectedTenant?.usesDirectory && !code) {
    return <WorkAccountNotice tenantName={selectedTenant.name}>{backLink}</WorkAccountNotice>;
  }

  return (
    <SignInLayout title="Set your password" description="Choose the password that you will sign in with.">
      {worker && (
        <InlineMessage tone="info" message={`Saving signs ${formatFullName(worker)} out on this device.`} />
      )}
      <SetPasswordForm key={code} linkTenantCode={tenant} linkCode={code} onSaved={() => setIsSaved(true)} />
      {backLink}
    </SignInLayout>
  );
}
