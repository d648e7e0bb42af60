import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { FormTextField } from '@/components/form/FormTextField';
import type { FieldBinding } from '@/components/form/useSchemaForm';
import { Columns } from '@/components/layout/Columns';

const RANGE_COLUMN_WIDTH = 140;

export interface PayDraft {
  baseSalary: number | null;
  currency: string;
  rangeMin: number | null;
  rangeMid: number | null;
  rangeMax: number | null;
}

export const EMPTY_PAY: PayDraft = {
  baseSalary: null,
  currency: '',
  rangeMin: null,
  rangeMid: null,
  rangeMax: null,
};

interface PayFieldsProps<Input extends FieldValues, Output> extends Pick<
  FieldBinding<Input, Output>,
  'control'
> {
  getFieldPath: (name: keyof PayDraft) => FieldPath<Input>;
}

export function PayFields<Input extends FieldValues, Output>({
  control,
  getFieldPath,
}: PayFieldsProps<Input, Output>): ReactElement {
  return (
    <>
      <Columns minWidth={RANGE_COLUMN_WIDTH}>
        <FormDecimalField control={control} name={getFieldPath('baseSalary')} label="Annual salary" />
        <FormTextField
          control={control}
          name={getFieldPath('currency')}
          label="Currency"
          placeholder="Such as EUR"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <Columns minWidth={RANGE_COLUMN_WIDTH}>
        <FormDecimalField control={control} name={getFieldPath('rangeMin')} label="Range minimum" />
        <FormDecimalField control={control} name={getFieldPath('rangeMid')} label="Range midpoint" />
        <FormDecimalField control={control} name={getFieldPath('rangeMax')} label="Range maximum" />
      </Columns>
    </>
  );
}
