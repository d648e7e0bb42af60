import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { RecordList } from '@/components/admin/frame/RecordList';
import { SectionScreen } from '@/components/admin/frame/SectionScreen';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Collapsible } from '@/components/layout/Collapsible';
import { SplitView } from '@/components/layout/SplitView';
import type { ListRowProps } from '@/components/list/ListRow';
import { auditRoutes, type AuditLogEntry } from '@/domain/api/audit';
import { dateField } from '@/domain/api/fields';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { formatTimestampInTimeZone } from '@/utils/formatTimes';
import { AuditEntryPane } from './AuditEntryPane';
import { AuditFilterBar, type AuditFilters } from './AuditFilterBar';
import { AUDIT_ENTITIES, formatAuditActor, formatAuditRecordName, formatAuditTitle } from './auditText';

// A row shows no values, so that no pay or rating is on screen until its entry is opened.
function describeEntry(entry: AuditLogEntry, timeZone: string): ListRowProps {
  const { icon, tone } = AUDIT_ENTITIES[entry.entityType];
  const subject = entry.workerName ?? formatAuditRecordName(entry);
  const participantLabels = compact([
    subject !== entry.actorName && subject,
    `By ${formatAuditActor(entry)}`,
  ]);
  return {
    title: formatAuditTitle(entry),
    subtitle: `${participantLabels.join(' · ')}\n${formatTimestampInTimeZone(entry.createdAt, timeZone)}`,
    leading: <IconTile icon={icon} tone={tone} />,
  };
}

export function AuditSection(): ReactElement {
  const { params, selectedId, selectRecord } = useAdminLocation();
  const { setParams } = useAdminNavigation();
  const { timeZone } = useSignedInWorker().tenant;
  const isPhone = useLayout() === 'phone';
  const [localFilters, setLocalFilters] = useState<AuditFilters>({});
  const filters = { ...localFilters, workerId: params.workerId };
  // A date that is still being typed does not filter.
  const from = dateField.safeParse(filters.from).data;
  const to = dateField.safeParse(filters.to).data;
  const isRangeReversed = from !== undefined && to !== undefined && to < from;
  const query = { ...filters, from, to: isRangeReversed ? undefined : to };
  const entries = usePagedRouteQuery(auditRoutes.listAuditEntries, { query }, { keepPrevious: true });
  const selectedEntry = entries.data?.items.find(({ id }) => id === selectedId);

  function changeFilters({ workerId, ...otherFilters }: AuditFilters): void {
    setLocalFilters(otherFilters);
    setParams({ workerId, recordId: undefined });
  }

  const list = (
    <RecordList
      query={entries}
      isFiltered={Object.values(query).some(Boolean)}
      describeRow={(entry) => describeEntry(entry, timeZone)}
      empty={
        <EmptyState
          icon="document-text-outline"
          tone="info"
          title="No changes yet"
          message="Each change shows here, with who made it and when."
        />
      }
    />
  );
  return (
    <SectionScreen hasOpenRecord={Boolean(selectedEntry)}>
      <Collapsible collapsed={isPhone && Boolean(selectedEntry)} className="z-10">
        <AuditFilterBar filters={filters} isRangeReversed={isRangeReversed} onChange={changeFilters} />
      </Collapsible>
      <SplitView
        list={list}
        detail={selectedEntry && <AuditEntryPane key={selectedEntry.id} entry={selectedEntry} />}
        placeholder={
          <EmptyState
            icon="document-text-outline"
            tone="info"
            title="No change selected"
            message="The values before and after show here when you choose one."
          />
        }
        backLabel="Audit log"
        onCloseDetail={() => selectRecord(undefined)}
      />
    </SectionScreen>
  );
}
