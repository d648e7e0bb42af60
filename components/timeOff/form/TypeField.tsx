import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { FormSelect } from '@/components/form/FormSelect';
import type { Balance } from '@/domain/api/timeOff';
import type { RequestFormState } from './useRequestForm';

interface TypeFieldProps {
  form: RequestFormState['form'];
  /** Their active types are the choices. */
  balances: Balance[];
}

export function TypeField({ form, balances }: TypeFieldProps): ReactElement {
  const options = uniqBy(balances, 'typeId')
    .filter(({ isTypeActive }) => isTypeActive)
    .map(({ typeId, typeName }) => ({ value: typeId, label: typeName }));
  return <FormSelect control={form.control} name="typeId" label="Type" options={options} />;
}
