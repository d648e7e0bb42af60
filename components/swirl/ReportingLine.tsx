import type { ReactElement } from 'react';
import { Breadcrumbs } from '@/components/Breadcrumbs';
import type { SwirlView } from '@/domain/api/swirl';
import { formatFullName } from '@/domain/rules/names';
import type { CenterHandler } from '@/hooks/swirl/useSwirlNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

interface ReportingLineProps {
  view: SwirlView | undefined;
  onCenter: CenterHandler;
}

export function ReportingLine({ view, onCenter }: ReportingLineProps): ReactElement {
  const { tenant } = useSignedInWorker();
  const workers = view?.center ? [...view.managers, view.center] : [];
  const path = workers.map((worker) => ({ id: worker.id, name: formatFullName(worker) }));
  return <Breadcrumbs label="Reporting line" rootName={tenant.name} path={path} onSelect={onCenter} />;
}
