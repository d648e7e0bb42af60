import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { Credentials } from '@/domain/api/credentialFields';
import type { Enrollment } from '@/domain/api/secondFactor';
import type { Tokens } from '@/domain/api/sessions';
import { getErrorMessage } from '@/lib/apiError';
import { requestTokens, startSession } from '@/store/session';
import { showToast } from '@/utils/toast';
import { AuthenticatorKey } from './AuthenticatorKey';
import { CodeForm } from './CodeForm';
import { RecoveryCodes } from './RecoveryCodes';
import { SignInLayout } from './SignInLayout';

interface EnrollmentStepProps {
  credentials: Credentials;
  enrollment: Enrollment;
  onCancel: () => void;
}

export function EnrollmentStep({ credentials, enrollment, onCancel }: EnrollmentStepProps): ReactElement {
  const [result, setResult] = useState<{ tokens: Tokens; recoveryCodes: string[] } | null>(null);
  const sessionStart = useMutation({
    mutationFn: startSession,
    // A failed start revokes the tokens, so the user must sign in again.
    onError: (error) => {
      onCancel();
      showToast(getErrorMessage(error), { tone: 'error' });
    },
  });

  async function sendCode(secondFactorCode: string): Promise<void> {
    const { recoveryCodes, ...tokens } = await requestTokens({ ...credentials, secondFactorCode });
    // After a lost response, the enrollment is already complete and the retry is an ordinary sign-in.
    if (recoveryCodes) setResult({ tokens, recoveryCodes });
    else await startSession(tokens);
  }

  if (result) {
    return (
      <SignInLayout title="Your recovery codes" description="Two-step verification is on.">
        <RecoveryCodes
          codes={result.recoveryCodes}
          loading={sessionStart.isPending}
          onDone={() => sessionStart.mutate(result.tokens)}
        />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout
      title="Protect your account"
      description="Your organization requires two-step verification."
    >
      <AuthenticatorKey enrollment={enrollment} />
      <CodeForm submitLabel="Turn on" sendCode={sendCode} />
      <Button variant="link" label="Back to sign-in" className="self-center" onPress={onCancel} />
    </SignInLayout>
  );
}
