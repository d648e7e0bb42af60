import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WorkerFilter } from '@/components/admin/fields/AddressFilters';
import { FilterSelect } from '@/components/admin/fields/FilterSelect';
import { useWorkerOption, useWorkerPickerSearch } from '@/components/admin/fields/pickerOptions';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialog/Dialog';
import { DateField } from '@/components/input/DateField';
import { TypeAheadField } from '@/components/input/TypeAheadField';
import { Collapsible } from '@/components/layout/Collapsible';
import { Columns } from '@/components/layout/Columns';
import { Pill } from '@/components/Pill';
import type { AuditEntityType, AuditLogQuery } from '@/domain/api/audit';
import { formatCount } from '@/domain/rules/text';
import { useLayout } from '@/hooks/useLayout';
import { AUDIT_ENTITIES } from './auditText';

const FILTER_COLUMN_WIDTH = 180;

const ENTITY_OPTIONS = Object.entries(AUDIT_ENTITIES).map(([type, { label }]) => ({
  value: type as AuditEntityType,
  label,
}));

export type AuditFilters = Omit<AuditLogQuery, 'limit' | 'cursor'>;

interface PersonFilterProps {
  label: string;
  workerId: string | undefined;
  floating: boolean;
  onChange: (workerId: string | undefined) => void;
}

function PersonFilter({ workerId, onChange, ...fieldProps }: PersonFilterProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const search = useWorkerPickerSearch(true);
  const worker = useWorkerOption(workerId);
  return (
    <TypeAheadField
      {...fieldProps}
      {...search}
      placeholder="Anyone"
      typedText={typedText}
      onChangeText={setTypedText}
      value={workerId ? (worker ?? { id: workerId, title: 'One worker' }) : null}
      onChange={(option) => onChange(option?.id)}
    />
  );
}

interface AuditFilterBarProps {
  filters: AuditFilters;
  isRangeReversed: boolean;
  onChange: (filters: AuditFilters) => void;
}

function FilterFields({
  filters,
  isRangeReversed,
  onChange,
  floating = false,
}: AuditFilterBarProps & { floating?: boolean }): ReactElement {
  return (
    <Columns minWidth={FILTER_COLUMN_WIDTH}>
      <PersonFilter
        label="About"
        floating={floating}
        workerId={filters.workerId}
        onChange={(workerId) => onChange({ ...filters, workerId })}
      />
      <PersonFilter
        label="Changed by"
        floating={floating}
        workerId={filters.actorId}
        onChange={(actorId) => onChange({ ...filters, actorId })}
      />
      <DateField
        clearable
        label="From"
        value={filters.from ?? null}
        onChange={(from) => onChange({ ...filters, from: from ?? undefined })}
      />
      <DateField
        clearable
        label="To"
        error={isRangeReversed ? 'This is before the From date' : undefined}
        value={filters.to ?? null}
        onChange={(to) => onChange({ ...filters, to: to ?? undefined })}
      />
      <FilterSelect
        variant="field"
        label="Kind"
        allLabel="Everything"
        options={ENTITY_OPTIONS}
        value={filters.entityType}
        onChange={(entityType) => onChange({ ...filters, entityType })}
      />
    </Columns>
  );
}

export function AuditFilterBar(filterProps: AuditFilterBarProps): ReactElement {
  const isInline = useLayout() === 'tabletLandscape';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const activeCount = compact(Object.values(filterProps.filters)).length;
  return (
    <>
      <Collapsible collapsed={!isInline}>
        <FilterFields {...filterProps} floating />
      </Collapsible>
      {!isInline && (
        <View className="flex-row flex-wrap gap-2">
          <Pill
            icon="options-outline"
            label={activeCount > 0 ? formatCount(activeCount, 'filter') : 'Filter'}
            selected={activeCount > 0}
            onPress={() => setIsDialogOpen(true)}
          />
          <WorkerFilter />
        </View>
      )}
      <Dialog
        visible={isDialogOpen}
        title="Filter the audit log"
        onClose={() => setIsDialogOpen(false)}
        footer={<Button label="Done" onPress={() => setIsDialogOpen(false)} />}
      >
        <FilterFields {...filterProps} />
      </Dialog>
    </>
  );
}
