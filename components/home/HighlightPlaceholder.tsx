import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { Skeleton } from '@/components/Skeleton';

/** Replaces a HighlightCard while its query has no data. */
export function HighlightPlaceholder({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  return (
    <SectionCard title={title} className="grow">
      <QueryPlaceholder query={query} skeleton={<Skeleton className="h-32" />} />
    </SectionCard>
  );
}
