import type { ReactElement } from 'react';
import { InlineMessage } from '@/components/InlineMessage';
import { compensationRoutes, type CompensationRecord } from '@/domain/api/compensation';
import { formatLongDate } from '@/domain/rules/dates';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { formatMoney } from '@/utils/formatNumbers';

interface CurrentPayHintProps {
  workerId: string;
  onCopy: (record: CompensationRecord) => void;
}

/** Offers a worker's current pay as the starting point of a raise. */
export function CurrentPayHint({ workerId, onCopy }: CurrentPayHintProps): ReactElement | null {
  const records = useRouteQuery(compensationRoutes.listCompensationRecords, {
    query: { workerId, status: 'current' },
  });
  const record = records.data?.items[0];
  if (!record) return null;
  return (
    <InlineMessage
      tone="info"
      message={`Currently ${formatMoney(record.baseSalary, record.currency)}, since ${formatLongDate(record.effectiveDate)}.`}
      action={{ label: 'Start from this', onPress: () => onCopy(record) }}
    />
  );
}
