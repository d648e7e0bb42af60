import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/layout/Columns';
import { formatDateRange } from '@/domain/rules/dates';
import type { RequestPreview } from '@/domain/rules/requestPreview';
import { formatHours, sumHours, type DateRange } from '@/domain/rules/timeOff';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/utils/formatNumbers';
import { BalanceBar } from '../BalanceBar';

const FIGURE_COLUMN_WIDTH = 92;
// Wraps the four figures of a request over two years in pairs on a phone.
const TWO_YEAR_COLUMN_WIDTH = 128;
const UNKNOWN_VALUE = '–';
const EMPTY_BALANCE = { granted: 0, used: 0, pending: 0, available: 0 };

interface Figure {
  label: string;
  value: string;
  isNegative?: boolean;
}

function listFigures(preview: RequestPreview | undefined): Figure[] {
  const charges = preview?.charges ?? [];
  const balanceFigures = charges.map(({ year, availableAfter }) => ({
    label: charges.length > 1 ? `Available after in ${year}` : 'Available after',
    value: formatHours(availableAfter),
    isNegative: availableAfter < 0,
  }));
  return [
    {
      label: preview?.weekdayCount === 1 ? 'Weekday' : 'Weekdays',
      value: preview ? formatNumber(preview.weekdayCount) : UNKNOWN_VALUE,
    },
    { label: 'Total', value: preview ? formatHours(preview.totalHours) : UNKNOWN_VALUE },
    ...(charges.length > 0 ? balanceFigures : [{ label: 'Available after', value: UNKNOWN_VALUE }]),
  ];
}

/** A year's balance, with the request drawn in if it fits. */
function BalanceAfterBar({ charge }: { charge: RequestPreview['charges'][number] }): ReactElement {
  const { balance = EMPTY_BALANCE, availableAfter } = charge;
  if (availableAfter < 0) return <BalanceBar balance={balance} />;
  const requestHours = sumHours([balance.available, -availableAfter]);
  return (
    <BalanceBar
      balance={{ ...balance, pending: sumHours([balance.pending, requestHours]) }}
      requestHours={requestHours}
    />
  );
}

interface RequestSummaryProps {
  typeName: string | undefined;
  range: DateRange | undefined;
  preview: RequestPreview | undefined;
}

export function RequestSummary({ typeName, range, preview }: RequestSummaryProps): ReactElement {
  const today = useToday();
  const dates =
    range && range.startDate <= range.endDate && formatDateRange(range.startDate, range.endDate, today);
  const spansYears = (preview?.charges.length ?? 0) > 1;
  return (
    <Card className="gap-3">
      <AppText variant="section">{[typeName, dates].filter(Boolean).join(' · ')}</AppText>
      <Columns minWidth={spansYears ? TWO_YEAR_COLUMN_WIDTH : FIGURE_COLUMN_WIDTH}>
        {listFigures(preview).map(({ label, value, isNegative }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText variant="figure" color={isNegative ? 'danger' : 'foreground'}>
              {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </Columns>
      {/* The minimum height keeps the calendar from moving between two taps. */}
      <View className="min-h-[38px] gap-3">
        {preview?.charges.map((charge) => (
          <View key={charge.year} className="gap-1">
            {spansYears && <AppText variant="captionStrong">{charge.year}</AppText>}
            <BalanceAfterBar charge={charge} />
          </View>
        ))}
      </View>
    </Card>
  );
}
