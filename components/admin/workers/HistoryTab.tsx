import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { PaneContent } from '@/components/layout/PaneContent';
import { Pill } from '@/components/Pill';
import { QueryContent } from '@/components/query/QueryContent';
import { StatusChip } from '@/components/StatusChip';
import { compensationRoutes } from '@/domain/api/compensation';
import { rosterRoutes, type RosterDetail } from '@/domain/api/roster';
import { formatLongDate } from '@/domain/rules/dates';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import { buildTimelineEvents, type TimelineEvent } from './timelineEvents';

const RECORD_LINKS = [
  { section: 'compensation', label: 'Pay' },
  { section: 'ratings', label: 'Ratings' },
  { section: 'grants', label: 'Grants' },
  { section: 'audit', label: 'Audit log' },
] as const;

function Timeline({ events }: { events: TimelineEvent[] }): ReactElement {
  const today = useToday();
  if (events.length === 0)
    return <AppText color="muted">The history starts once this worker has an org unit.</AppText>;
  return (
    <View role="list" aria-label="Job and pay history">
      {events.map(({ date, title, detail, icon, tone }, index) => (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center">
            <IconTile icon={icon} tone={tone} size={36} shape="circle" />
            {index < events.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-5">
            <AppText variant="caption">{formatLongDate(date)}</AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="rowTitle" className="shrink">
                {title}
              </AppText>
              {date > today && <StatusChip label="Scheduled" tone="info" />}
            </View>
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </View>
        </View>
      ))}
    </View>
  );
}

export function HistoryTab({ worker }: { worker: RosterDetail }): ReactElement {
  const { openSection } = useAdminNavigation();
  const input = { params: { id: worker.id }, query: {} };
  const periods = usePagedRouteQuery(rosterRoutes.listJobHistory, input);
  const payRecords = usePagedRouteQuery(compensationRoutes.listWorkerCompensation, input);

  function loadEarlierEvents(): void {
    periods.loadNextPage();
    payRecords.loadNextPage();
  }

  return (
    <PaneContent>
      <View className="flex-row flex-wrap gap-2">
        {RECORD_LINKS.map(({ section, label }) => (
          <Pill
            key={section}
            label={label}
            icon={ADMIN_SECTIONS[section].icon}
            onPress={() => openSection(section, { workerId: worker.id })}
          />
        ))}
      </View>
      <QueryContent query={periods}>
        {(periodPage) => (
          <QueryContent query={payRecords}>
            {(payPage) => <Timeline events={buildTimelineEvents(periodPage.items, payPage.items)} />}
          </QueryContent>
        )}
      </QueryContent>
      {(periods.hasNextPage || payRecords.hasNextPage) && (
        <Button variant="outline" label="Show earlier history" onPress={loadEarlierEvents} />
      )}
    </PaneContent>
  );
}
