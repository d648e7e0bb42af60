import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { DateField } from '@/components/input/DateField';
import { Columns } from '@/components/layout/Columns';
import { Pill } from '@/components/Pill';
import { panelFilters } from '@/domain/api/analyticsFilters';
import { dateField } from '@/domain/api/fields';
import { getYear } from '@/domain/rules/dates';
import { getPeriodEnd } from '@/domain/rules/periods';
import { useToday } from '@/hooks/useToday';
import { formatMonth, formatPeriod } from '@/utils/analyticsLabels';
import type { PickerProps } from '../panelProps';

const MONTHS_BY_QUARTER = chunk(
  range(1, 13).map((month) => String(month).padStart(2, '0')),
  3,
);
const MIN_PILL_WIDTH = 64;

function isValidPeriod(period: string): boolean {
  return panelFilters.safeParse({ period }).success;
}

export function PeriodPicker({ value, onChange }: PickerProps): ReactElement {
  const today = useToday();
  const [year, setYear] = useState(getYear(value ?? today));
  const [day, setDay] = useState<string | null>(getPeriodEnd(value ?? today));
  const [dayError, setDayError] = useState<string>();

  function changeDay(nextDay: string | null): void {
    setDay(nextDay);
    setDayError(undefined);
  }

  function applyDay(): void {
    const result = dateField.safeParse(day);
    if (result.success) onChange(result.data);
    else setDayError(result.error.issues[0]?.message);
  }

  function renderPill(period: string | undefined, label = formatPeriod(period)): ReactElement {
    return (
      <Pill
        key={period}
        label={label}
        aria-label={formatPeriod(period)}
        selected={period === value}
        onPress={() => onChange(period)}
      />
    );
  }

  return (
    <>
      <AppText variant="caption">Figures are counted on the last day of the period.</AppText>
      {renderPill(undefined)}
      <Divider />
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <IconButton
            icon="chevron-back"
            label="Previous year"
            disabled={!isValidPeriod(String(year - 1))}
            onPress={() => setYear(year - 1)}
          />
          <View className="flex-1">{renderPill(String(year), `All of ${year}`)}</View>
          <IconButton
            icon="chevron-forward"
            label="Next year"
            disabled={!isValidPeriod(String(year + 1))}
            onPress={() => setYear(year + 1)}
          />
        </View>
        {MONTHS_BY_QUARTER.map((months, index) => (
          <Columns key={index} minWidth={MIN_PILL_WIDTH}>
            {renderPill(`${year}-Q${index + 1}`, `Q${index + 1}`)}
            {months.map((month) => renderPill(`${year}-${month}`, formatMonth(`${year}-${month}`, 'MMM')))}
          </Columns>
        ))}
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-end gap-3">
        <DateField label="A single day" value={day} onChange={changeDay} className="min-w-48 flex-1" />
        <Button variant="outlinePrimary" label="Apply" onPress={applyDay} />
      </View>
      <InlineMessage message={dayError} />
    </>
  );
}
