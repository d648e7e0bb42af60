import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { Credentials } from '@/domain/api/credentialFields';
import { signIn } from '@/store/session';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { CodeForm, type CodeKind } from './CodeForm';
import { SignInLayout } from './SignInLayout';

const PROMPTS = {
  authenticator: {
    description: 'Your authenticator app shows it under Orrery.',
    linkLabel: 'Use my authenticator',
  },
  recovery: {
    description: 'Use one of the recovery codes that you saved. Each works once.',
    linkLabel: 'Use a recovery code',
  },
};

interface CodeStepProps {
  credentials: Credentials;
  onCancel: () => void;
}

export function CodeStep({ credentials, onCancel }: CodeStepProps): ReactElement {
  const [kind, setKind] = useState<CodeKind>('authenticator');
  const otherKind = kind === 'authenticator' ? 'recovery' : 'authenticator';
  useAndroidBack(true, onCancel);
  return (
    <SignInLayout title="Enter your code" description={PROMPTS[kind].description}>
      <CodeForm
        key={kind}
        kind={kind}
        submitLabel="Verify"
        autoFocus
        sendCode={(secondFactorCode) => signIn({ ...credentials, secondFactorCode })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button variant="link" label="Back to sign-in" onPress={onCancel} />
        <Button variant="link" label={PROMPTS[otherKind].linkLabel} onPress={() => setKind(otherKind)} />
      </View>
    </SignInLayout>
  );
}
