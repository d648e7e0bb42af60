import type { ReactElement } from 'react';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SubmitButton } from '@/components/WriteButton';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { AUTHENTICATOR_CODE_PROPS, CODE_INPUT_PROPS } from './inputProps';

const FIELD_PROPS = {
  authenticator: AUTHENTICATOR_CODE_PROPS,
  recovery: { ...CODE_INPUT_PROPS, label: 'Recovery code' },
};

export type CodeKind = keyof typeof FIELD_PROPS;

interface CodeFormProps {
  kind?: CodeKind;
  submitLabel: string;
  autoFocus?: boolean;
  sendCode: (secondFactorCode: string) => Promise<unknown>;
}

export function CodeForm({
  kind = 'authenticator',
  submitLabel,
  autoFocus,
  sendCode,
}: CodeFormProps): ReactElement {
  const form = useSchemaForm(secondFactorRoutes.confirmEnrollment.body, { secondFactorCode: '' });
  const submission = useFormSubmission(form, ({ secondFactorCode }) => sendCode(secondFactorCode));
  return (
    <>
      <FormTextField
        {...FIELD_PROPS[kind]}
        control={form.control}
        name="secondFactorCode"
        autoFocus={autoFocus}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label={submitLabel} submission={submission} />
    </>
  );
}
