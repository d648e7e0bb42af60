import type { ReactElement } from 'react';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { REAUTHENTICATION_PROPS, NEW_PASSWORD_PROPS, getNextKeyProps } from '@/components/signIn/inputProps';
import { accountRoutes } from '@/domain/api/accounts';
import { sessionRoutes } from '@/domain/api/sessions';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/utils/toast';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const changePassword = useRouteMutation(accountRoutes.changePassword, {
    invalidates: [sessionRoutes.listOwnSessions],
  });
  const form = useSchemaForm(accountRoutes.changePassword.body, { currentPassword: '', newPassword: '' });
  const submission = useFormSubmission(form, async (body) => {
    await changePassword.mutateAsync({ body });
    onClose();
    showToast('Password changed');
  });

  return (
    <FormDialog
      title="Change password"
      subtitle="Your other devices will be signed out."
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Save password' }}
      onClose={onClose}
    >
      <FormTextField
        {...REAUTHENTICATION_PROPS}
        control={form.control}
        {...getNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={form.control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}
