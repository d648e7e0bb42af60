import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormTypeAheadField } from '@/components/form/FormTypeAheadField';
import type { FieldBinding } from '@/components/form/useSchemaForm';
import type { FieldProps } from '@/components/input/FieldFrame';
import {
  useOrgUnitOption,
  useOrgUnitPickerSearch,
  useWorkerOption,
  useWorkerPickerSearch,
} from './pickerOptions';

interface PickerProps<Input extends FieldValues, Output>
  extends FieldBinding<Input, Output>, Pick<FieldProps, 'label' | 'hint'> {
  placeholder?: string;
}

export function WorkerPicker<Input extends FieldValues, Output>({
  includeLeavers = false,
  ...pickerProps
}: PickerProps<Input, Output> & { includeLeavers?: boolean }): ReactElement {
  const search = useWorkerPickerSearch(includeLeavers);
  const chosenWorker = useWorkerOption(useWatch({ control: pickerProps.control, name: pickerProps.name }));
  return <FormTypeAheadField {...pickerProps} {...search} knownItem={chosenWorker} />;
}

export function OrgUnitPicker<Input extends FieldValues, Output>(
  pickerProps: PickerProps<Input, Output>,
): ReactElement {
  const search = useOrgUnitPickerSearch();
  const chosenUnit = useOrgUnitOption(useWatch({ control: pickerProps.control, name: pickerProps.name }));
  return <FormTypeAheadField {...pickerProps} {...search} knownItem={chosenUnit} />;
}
