import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { FormTextField } from '@/components/form/FormTextField';
import { DateField } from '@/components/input/DateField';
import { Columns } from '@/components/layout/Columns';
import { MAX_COMMENT_LENGTH } from '@/domain/api/timeOff';
import { moveStartDate } from '@/domain/rules/requestPreview';
import { DEFAULT_HOURS_PER_DAY } from '@/domain/rules/timeOff';
import type { RequestFormState } from './useRequestForm';

// Long enough that "0" or "7," on the way to a valid number shows no error.
const VALIDATION_DELAY_MS = 700;

interface RangeDateFieldProps {
  state: RequestFormState;
  name: 'startDate' | 'endDate';
  label: string;
}

function RangeDateField({ state: { form, setRange }, name, label }: RangeDateFieldProps): ReactElement {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });

  function changeDate(date: string): void {
    const range = form.getValues();
    setRange(name === 'startDate' ? moveStartDate(range, date) : { ...range, endDate: date });
  }

  return (
    <DateField
      ref={ref}
      label={label}
      value={value}
      onChange={(date) => changeDate(date ?? '')}
      error={fieldState.error?.message}
    />
  );
}

interface RequestFieldsProps {
  state: RequestFormState;
  typeField: ReactNode;
}

export function RequestFields({ state, typeField }: RequestFieldsProps): ReactElement {
  const { control, trigger, formState } = state.form;
  const hoursPerDay = useWatch({ control, name: 'hoursPerDay' });
  const needsValidation = hoursPerDay !== DEFAULT_HOURS_PER_DAY || 'hoursPerDay' in formState.errors;
  useEffect(() => {
    if (!needsValidation) return;
    const timeout = setTimeout(() => void trigger('hoursPerDay'), VALIDATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hoursPerDay, needsValidation, trigger]);

  return (
    <Card className="grow gap-4">
      <Columns>
        {typeField}
        <FormDecimalField
          control={control}
          name="hoursPerDay"
          label="Hours per day"
          placeholder={String(DEFAULT_HOURS_PER_DAY)}
          suffix="h"
        />
      </Columns>
      <Columns>
        <RangeDateField state={state} name="startDate" label="Start date" />
        <RangeDateField state={state} name="endDate" label="End date" />
      </Columns>
      <FormTextField
        control={control}
        name="comment"
        label="Comment (optional)"
        multiline
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Card>
  );
}
