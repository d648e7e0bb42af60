import type { ReactElement } from 'react';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

interface NotEnoughDataProps {
  /** What is true of nobody, such as "has a rating". */
  predicate: string;
  action?: ButtonProps;
}

export function NotEnoughData({ predicate, action }: NotEnoughDataProps): ReactElement {
  const isAdmin = useSignedInWorker().role === 'admin';
  const subject = isAdmin ? 'Nobody here' : 'Nobody below you';
  const nextStep = isAdmin ? 'add records in Admin' : 'ask an administrator to add records';
  return (
    <Card className="grow">
      <EmptyState
        icon="bar-chart-outline"
        title="Not enough data"
        message={`${subject} ${predicate}. Change the filters, or ${nextStep}.`}
        action={action && { variant: 'outlinePrimary', ...action }}
      />
    </Card>
  );
}
