import type { ReactElement } from 'react';
import { MAX_YEAR, MIN_YEAR } from '@/domain/api/fields';
import type { DateInputProps } from '@/types/dateInput';
import { getFieldBoxClasses } from './FieldFrame';

export function BrowserDateInput({
  label,
  error,
  disabled,
  describedBy,
  value,
  onChange,
  onBlur,
  minDate = `${MIN_YEAR}-01-01`,
  maxDate = `${MAX_YEAR}-12-31`,
  ref,
}: DateInputProps): ReactElement {
  // A partly typed date must fail validation, where null would pass as an empty optional date.
  function reportValue(input: HTMLInputElement): void {
    const nextValue = input.value || input.validity.badInput ? input.value : null;
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <input
      ref={ref}
      type="date"
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-describedby={describedBy}
      disabled={disabled}
      value={value ?? ''}
      min={minDate}
      max={maxDate}
      onChange={(event) => reportValue(event.currentTarget)}
      // A partly typed date fires no change event, and Enter submits without a blur.
      onKeyUp={(event) => reportValue(event.currentTarget)}
      onBlur={(event) => {
        reportValue(event.currentTarget);
        onBlur?.();
      }}
      className={`${getFieldBoxClasses(error)} w-full min-w-0 px-3.5 font-body text-sm ${value === null ? 'text-placeholder focus:text-foreground' : 'text-foreground'} ${error ? '' : 'web:-outline-offset-2'}`}
    />
  );
}
