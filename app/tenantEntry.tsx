import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { CODE_INPUT_PROPS } from '@/components/signIn/inputProps';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { SubmitButton } from '@/components/WriteButton';
import { tenantRoutes } from '@/domain/api/tenants';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { callRoute } from '@/lib/httpClient';
import { selectTenant } from '@/store/session';
import type { StackScreenProps } from '@/types/navigation';

export function TenantEntryScreen({ navigation }: StackScreenProps<'TenantEntry'>): ReactElement {
  const form = useSchemaForm(tenantRoutes.findTenant.params, { code: '' });
  const submission = useFormSubmission(form, async (params) =>
    selectTenant(await callRoute(tenantRoutes.findTenant, { params })),
  );

  return (
    <SignInLayout
      title="Welcome to Orrery"
      description="Enter your organization’s tenant code to get started."
    >
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label="Tenant code"
        placeholder="your-company"
        hint="Your administrator can tell you the code."
        icon="business-outline"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Continue" submission={submission} className="mt-2" />
      <Button
        variant="link"
        label="I have a setup code"
        className="self-center"
        onPress={() => navigation.navigate('SetPassword')}
      />
    </SignInLayout>
  );
}
