import type { ReactElement } from 'react';
import { FormFooter } from '@/components/form/FormFooter';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AuthenticatorKey } from '@/components/signIn/AuthenticatorKey';
import { CodeForm } from '@/components/signIn/CodeForm';
import { REAUTHENTICATION_PROPS } from '@/components/signIn/inputProps';
import { SubmitButton } from '@/components/WriteButton';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { useSecondFactorMutation } from '@/hooks/settings/useSecondFactorMutation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { SecondFactorDialog } from './SecondFactorDialog';

export function EnrollmentDialog({ onClose }: { onClose: () => void }): ReactElement {
  const start = useSecondFactorMutation(secondFactorRoutes.startEnrollment);
  const confirmation = useSecondFactorMutation(secondFactorRoutes.confirmEnrollment);
  const form = useSchemaForm(secondFactorRoutes.startEnrollment.body, { currentPassword: '' });
  const submission = useFormSubmission(form, (body) => start.mutateAsync({ body }));

  return (
    <SecondFactorDialog
      title="Set up two-step verification"
      subtitle="Turning it on signs out your other devices."
      // Starting again creates a new key, which invalidates one that was already scanned.
      hasUnsavedChanges={start.isSuccess}
      recoveryCodes={confirmation.data?.recoveryCodes}
      onClose={onClose}
    >
      {start.data ? (
        <>
          <AuthenticatorKey enrollment={start.data} />
          <CodeForm
            submitLabel="Turn on"
            sendCode={(secondFactorCode) => confirmation.mutateAsync({ body: { secondFactorCode } })}
          />
        </>
      ) : (
        <>
          <FormTextField
            {...REAUTHENTICATION_PROPS}
            control={form.control}
            hint="First, confirm that it is you."
            returnKeyType="go"
            onSubmitEditing={submission.submit}
          />
          <FormFooter error={submission.errorMessage}>
            <SubmitButton label="Continue" submission={submission} />
          </FormFooter>
        </>
      )}
    </SecondFactorDialog>
  );
}
