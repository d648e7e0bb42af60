import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SubmitButton } from '@/components/WriteButton';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import {
  SECOND_FACTOR_ENROLLMENT_REQUIRED,
  SECOND_FACTOR_REQUIRED,
  sessionRoutes,
} from '@/domain/api/sessions';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { ApiError } from '@/lib/apiError';
import { callRoute } from '@/lib/httpClient';
import { signIn } from '@/store/session';
import { CURRENT_PASSWORD_PROPS, EMAIL_INPUT_PROPS, getNextKeyProps } from './inputProps';
import type { SecondFactorChallenge } from './SecondFactorStep';

const credentialsSchema = sessionRoutes.signIn.body.pick({ email: true, password: true });

interface SignInFormProps {
  tenantCode: string;
  /** Called when the password is correct and a second factor must follow. */
  onChallenge: (challenge: SecondFactorChallenge) => void;
}

export function SignInForm({ tenantCode, onChallenge }: SignInFormProps): ReactElement {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const submission = useFormSubmission(form, async (values) => {
    const credentials = { ...values, tenantCode };
    try {
      await signIn(credentials);
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : null;
      if (errorCode === SECOND_FACTOR_REQUIRED) return onChallenge({ credentials });
      if (errorCode !== SECOND_FACTOR_ENROLLMENT_REQUIRED) throw error;
      const enrollment = await callRoute(secondFactorRoutes.startRequiredEnrollment, { body: credentials });
      onChallenge({ credentials, enrollment });
    }
  });

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Work email"
        placeholder="name@company.com"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormTextField
        {...CURRENT_PASSWORD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Sign in" submission={submission} className="mt-2" />
    </>
  );
}
