import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getYear } from '@/domain/rules/dates';
import type { BalancesQuery } from '@/hooks/timeOff/queries';
import { useToday } from '@/hooks/useToday';
import { BalanceTiles } from './BalanceTiles';
import { PeriodStepper } from './PeriodStepper';

interface YearBalancesProps {
  query: BalancesQuery;
  year: number;
  onChangeYear: (year: number) => void;
}

/** The year switch reaches this year, the next one, and every year with a grant. */
export function YearBalances({ query, year, onChangeYear }: YearBalancesProps): ReactElement {
  const currentYear = getYear(useToday());
  const years = [currentYear, currentYear + 1, ...(query.data?.years ?? [])];
  return (
    <View className="gap-3">
      <PeriodStepper
        title={`Balances for ${year}`}
        unit="year"
        hasPrevious={year > Math.min(...years)}
        hasNext={year < Math.max(...years)}
        onStep={(step) => onChangeYear(year + step)}
      />
      <BalanceTiles query={query} />
    </View>
  );
}
