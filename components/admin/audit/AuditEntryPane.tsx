import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFieldChange, listFieldChanges, type FieldChange } from '@/components/admin/fieldChanges';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { RecordPane } from '@/components/admin/frame/RecordPane';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Columns } from '@/components/layout/Columns';
import { PaneContent } from '@/components/layout/PaneContent';
import type { AuditLogEntry } from '@/domain/api/audit';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { formatTimestampInTimeZone, formatTimeZone } from '@/utils/formatTimes';
import { formatAuditActor, formatAuditRecordName, formatAuditTitle } from './auditText';

const FACT_COLUMN_WIDTH = 140;

function ChangeRow({ label, before, after }: FieldChange): ReactElement {
  const hasBothValues = before !== undefined && after !== undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={formatFieldChange({ label, before, after })}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <AppText color="muted" className="w-40">
        {label}
      </AppText>
      <View className="shrink grow basis-32 flex-row flex-wrap items-center gap-x-2">
        {hasBothValues && (
          <>
            <AppText color="muted" className="shrink line-through">
              {before}
            </AppText>
            <Icon name="arrow-forward" color="muted" size={16} />
          </>
        )}
        <AppText variant="label" className="shrink">
          {after ?? before}
        </AppText>
      </View>
    </View>
  );
}

export function AuditEntryPane({ entry }: { entry: AuditLogEntry }): ReactElement {
  const { openSection } = useAdminNavigation();
  const { timeZone } = useSignedInWorker().tenant;
  const { workerId, workerName, before, after } = entry;
  const recordName = formatAuditRecordName(entry);
  const changes = listFieldChanges(before, after);
  return (
    <RecordPane label="Change">
      <PaneContent
        title={formatAuditTitle(entry)}
        subtitle={`${formatTimestampInTimeZone(entry.createdAt, timeZone)} (${formatTimeZone(timeZone)})`}
      >
        <Card variant="inset">
          <Columns minWidth={FACT_COLUMN_WIDTH}>
            <Fact label="By" value={formatAuditActor(entry)} />
            {workerId && workerName ? (
              <Fact label="About" value={workerName} onPress={() => openSection('workers', { workerId })} />
            ) : null}
            {recordName ? <Fact label="Record" value={recordName} /> : null}
          </Columns>
        </Card>
        {changes.length > 0 && (
          <FieldGroup title={after ? 'What changed' : 'What was deleted'}>
            {changes.map((change) => (
              <ChangeRow key={change.label} {...change} />
            ))}
          </FieldGroup>
        )}
      </PaneContent>
    </RecordPane>
  );
}
