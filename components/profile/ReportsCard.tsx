import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import type { RouteOutput } from '@/domain/api/route';
import type { swirlRoutes } from '@/domain/api/swirl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/utils/formatNumbers';

const PREVIEW_COUNT = 4;

type ReportPage = RouteOutput<typeof swirlRoutes.listReports>;

interface ReportsCardProps {
  workerId: string;
  query: UseQueryResult<ReportPage>;
}

export function ReportsCard({ workerId, query }: ReportsCardProps): ReactElement {
  const { openTab } = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderReports({ items, total }: ReportPage): ReactElement {
    const visibleReports = isExpanded ? items : items.slice(0, PREVIEW_COUNT);
    const showAllAction =
      total > items.length
        ? {
            label: `Show all ${formatNumber(total)} in the swirl`,
            onPress: () => openTab('Swirl', { center: workerId }),
          }
        : { label: `Show all ${total}`, onPress: () => setIsExpanded(true) };
    return (
      <>
        {visibleReports.map((report) => (
          <WorkerLinkRow key={report.id} worker={report} lines={[report.jobTitle]} chevron />
        ))}
        {visibleReports.length < total && (
          <Button variant="link" className="self-center" {...showAllAction} />
        )}
      </>
    );
  }

  return (
    <SectionCard title="Direct reports">
      <QueryContent query={query}>{renderReports}</QueryContent>
    </SectionCard>
  );
}
