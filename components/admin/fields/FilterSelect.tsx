import range from 'lodash/range';
import type { ReactElement } from 'react';
import { Select } from '@/components/input/Select';
import { getYear } from '@/domain/rules/dates';
import { useToday } from '@/hooks/useToday';
import type { Choice } from '@/types/choice';

const FUTURE_YEAR_COUNT = 2;
const PAST_YEAR_COUNT = 5;

interface FilterSelectProps<Value extends string | number> {
  label: string;
  /** The option that turns the filter off. */
  allLabel: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  variant?: 'pill' | 'field';
}

export function FilterSelect<Value extends string | number>({
  label,
  allLabel,
  options,
  value,
  onChange,
  variant = 'pill',
}: FilterSelectProps<Value>): ReactElement {
  return (
    <Select<Value | null>
      variant={variant}
      label={label}
      options={[{ value: null, label: allLabel }, ...options]}
      value={value ?? null}
      onChange={(choice) => onChange(choice ?? undefined)}
    />
  );
}

export function YearFilter(
  selectionProps: Pick<FilterSelectProps<number>, 'value' | 'onChange'>,
): ReactElement {
  const currentYear = getYear(useToday());
  const years = range(currentYear + FUTURE_YEAR_COUNT, currentYear - PAST_YEAR_COUNT - 1);
  const options = years.map((year) => ({ value: year, label: String(year) }));
  return <FilterSelect {...selectionProps} label="Filter by year" allLabel="All years" options={options} />;
}
