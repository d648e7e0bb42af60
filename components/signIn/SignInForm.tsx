import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SubmitButton } from '@/components/WriteButton';
import { sessionRoutes } from '@/domain/api/sessions';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { signIn } from '@/store/session';
import { EMAIL_INPUT_PROPS } from './inputProps';

const credentialsSchema = sessionRoutes.signIn.body.pick({ email: true, password: true });

export function SignInForm({ tenantCode }: { tenantCode: string }): ReactElement {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const submission = useFormSubmission(form, (credentials) => signIn({ ...credentials, tenantCode }));

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Work email"
        placeholder="name@company.com"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Sign in" submission={submission} className="mt-2" />
    </>
  );
}
