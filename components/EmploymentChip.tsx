import type { ReactElement } from 'react';
import { StatusChip } from '@/components/StatusChip';
import type { Worker } from '@/domain/api/workers';

/** Shows an exceptional employment status, and renders nothing for an ordinary active worker. */
export function EmploymentChip({ worker, today }: { worker: Worker; today: string }): ReactElement | null {
  if (worker.status === 'inactive') return <StatusChip label="Left" />;
  if (worker.exitDate) return <StatusChip label="Leaving" tone="warning" />;
  if (worker.hireDate > today) return <StatusChip label="Not started" tone="info" />;
  return worker.role === 'admin' ? <StatusChip label="Admin" tone="info" /> : null;
}
