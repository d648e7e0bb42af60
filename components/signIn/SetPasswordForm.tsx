import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SubmitButton } from '@/components/WriteButton';
import { accountRoutes } from '@/domain/api/accounts';
import { tenantRoutes } from '@/domain/api/tenants';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { callRoute } from '@/lib/httpClient';
import { selectTenant, signOut, useSessionStore } from '@/store/session';
import { CODE_INPUT_PROPS, NEW_PASSWORD_PROPS, getNextKeyProps } from './inputProps';

const linkSchema = accountRoutes.setPassword.body.pick({ tenantCode: true, code: true });

interface SetPasswordFormProps {
  /** The values from a mailed link. Unless both are well formed, the form asks for them. */
  linkTenantCode?: string;
  linkCode?: string;
  onSaved: () => void;
}

export function SetPasswordForm({ linkTenantCode, linkCode, onSaved }: SetPasswordFormProps): ReactElement {
  const storedTenantCode = useSessionStore((state) => state.tenant?.code);
  const isLinkComplete = linkSchema.safeParse({ tenantCode: linkTenantCode, code: linkCode }).success;
  const form = useSchemaForm(accountRoutes.setPassword.body, {
    tenantCode: linkTenantCode ?? storedTenantCode ?? '',
    code: linkCode ?? '',
    password: '',
  });
  const submission = useFormSubmission(form, async (body) => {
    const tenant = await callRoute(tenantRoutes.findTenant, { params: { code: body.tenantCode } });
    await callRoute(accountRoutes.setPassword, { body });
    await signOut('passwordSet');
    await selectTenant(tenant);
    onSaved();
  });

  return (
    <>
      {!isLinkComplete && (
        <>
          <FormTextField
            {...CODE_INPUT_PROPS}
            control={form.control}
            name="tenantCode"
            label="Tenant code"
            {...getNextKeyProps(() => form.setFocus('code'))}
          />
          <FormTextField
            {...CODE_INPUT_PROPS}
            control={form.control}
            name="code"
            label="Setup code"
            hint="From your email, or from the person who set up Orrery."
            {...getNextKeyProps(() => form.setFocus('password'))}
          />
        </>
      )}
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      {isLinkComplete && <InlineMessage message={form.formState.errors.code?.message} />}
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Save password" submission={submission} className="mt-2" />
    </>
  );
}
