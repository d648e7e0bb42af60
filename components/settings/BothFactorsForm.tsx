import type { ReactElement } from 'react';
import type { ButtonProps } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { CODE_INPUT_PROPS, REAUTHENTICATION_PROPS, getNextKeyProps } from '@/components/signIn/inputProps';
import { SubmitButton } from '@/components/WriteButton';
import { secondFactorRoutes, type BothFactors } from '@/domain/api/secondFactor';
import { useFormSubmission } from '@/hooks/useFormSubmission';

interface BothFactorsFormProps {
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  sendFactors: (factors: BothFactors) => Promise<unknown>;
}

export function BothFactorsForm({ submitButton, sendFactors }: BothFactorsFormProps): ReactElement {
  const form = useSchemaForm(secondFactorRoutes.removeSecondFactor.body, {
    currentPassword: '',
    secondFactorCode: '',
  });
  const submission = useFormSubmission(form, sendFactors);
  return (
    <>
      <FormTextField
        {...REAUTHENTICATION_PROPS}
        control={form.control}
        {...getNextKeyProps(() => form.setFocus('secondFactorCode'))}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="secondFactorCode"
        label="Code"
        hint="From your authenticator app, or a recovery code."
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <FormFooter error={submission.errorMessage}>
        <SubmitButton {...submitButton} submission={submission} />
      </FormFooter>
    </>
  );
}
