import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { EMAIL_INPUT_PROPS } from '@/components/signIn/inputProps';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { WorkAccountNotice } from '@/components/signIn/WorkAccountNotice';
import { SubmitButton } from '@/components/WriteButton';
import { accountRoutes } from '@/domain/api/accounts';
import { useSelectedTenant } from '@/hooks/session/useSelectedTenant';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { callRoute } from '@/lib/httpClient';
import type { StackScreenProps } from '@/types/navigation';

export function ForgotPasswordScreen({ navigation }: StackScreenProps<'ForgotPassword'>): ReactElement {
  const tenant = useSelectedTenant();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useSchemaForm(accountRoutes.requestPasswordReset.body, {
    tenantCode: tenant?.code,
    email: '',
  });
  const submission = useFormSubmission(form, async (body) => {
    await callRoute(accountRoutes.requestPasswordReset, { body });
    setSubmittedEmail(body.email);
  });
  const backLink = (
    <Button
      variant="link"
      label="Back to sign-in"
      className="self-center"
      onPress={() => navigation.popTo('SignIn')}
    />
  );

  if (tenant?.usesDirectory)
    return <WorkAccountNotice tenantName={tenant.name}>{backLink}</WorkAccountNotice>;

  if (submittedEmail) {
    return (
      <SignInLayout title="Check your email" description="The link works once, for one hour.">
        <InlineMessage
          tone="success"
          icon="mail-outline"
          message={`If ${submittedEmail} has an account, a link to choose a new password is on its way.`}
        />
        <Button
          variant="outline"
          label="Enter the code from the email"
          onPress={() => navigation.navigate('SetPassword')}
        />
        {backLink}
      </SignInLayout>
    );
  }

  return (
    <SignInLayout title="Forgot password" description="We will email you a link to choose a new one.">
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Work email"
        placeholder="name@company.com"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Send link" submission={submission} className="mt-2" />
      {backLink}
    </SignInLayout>
  );
}
