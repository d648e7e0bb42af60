import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SampleList } from '@/components/admin/frame/SampleList';
import { InlineMessage } from '@/components/InlineMessage';
import { PersonRow } from '@/components/list/PersonRow';
import { StatTile } from '@/components/StatTile';
import type { BulkGrantPreview, BulkGrantResult } from '@/domain/api/grants';
import { formatCount } from '@/domain/rules/text';
import { formatHours } from '@/domain/rules/timeOff';
import { formatNumber } from '@/utils/formatNumbers';

export function countChangedGrants(result: BulkGrantResult | undefined): number {
  return result ? result.createdCount + result.updatedCount : 0;
}

export function BulkGrantSummary({ preview }: { preview: BulkGrantPreview }): ReactElement {
  const { createdCount, updatedCount, unchangedCount, limitedCount, examples } = preview;
  return (
    <View className="gap-3">
      {examples.length === 0 && (
        <InlineMessage
          tone="info"
          message={
            unchangedCount > 0
              ? 'These grants already exist. To change their hours, use “Replace existing grants”.'
              : 'These choices match nobody. Try another year, type or unit.'
          }
        />
      )}
      {limitedCount > 0 && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(limitedCount, 'grant')} will stay higher, because more hours are already approved or pending.`}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <StatTile value={formatNumber(createdCount)} label="New" valueColor="primary" />
        <StatTile value={formatNumber(updatedCount)} label="Changed" />
        <StatTile value={formatNumber(unchangedCount)} label="Unchanged" />
      </View>
      <SampleList totalCount={countChangedGrants(preview)}>
        {examples.map(({ worker, typeName, hours, previousHours, carryOverHours }) => (
          <PersonRow
            key={`${worker.id}:${typeName}`}
            person={worker}
            subtitle={carryOverHours ? `${typeName} · ${formatHours(carryOverHours)} carried over` : typeName}
            trailing={
              previousHours === null
                ? formatHours(hours)
                : `${formatHours(hours)}, was ${formatHours(previousHours)}`
            }
          />
        ))}
      </SampleList>
    </View>
  );
}
