import type { UseQueryResult } from '@tanstack/react-query';
import upperFirst from 'lodash/upperFirst';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/input/SearchField';
import { SplitView } from '@/components/layout/SplitView';
import { QueryContent } from '@/components/query/QueryContent';
import { WriteButton } from '@/components/WriteButton';
import { NEW_RECORD_ID, useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { FormSkeleton } from './FormSkeleton';
import { RecordPane } from './RecordPane';
import { SectionScreen } from './SectionScreen';

export interface EditorProps<Item> {
  /** Undefined while the form creates a record. */
  record?: Item;
}

export interface RecordBrowserProps<Item> {
  searchLabel: string;
  onSearch: (query: string) => void;
  filters?: ReactNode;
  /** Precede the Add button. */
  actions?: ReactNode;
  /** From `useSelectedRecord`. */
  selection: UseQueryResult<Item>;
  Editor: ComponentType<EditorProps<Item>>;
  /** The list, usually a RecordList. */
  children: ReactNode;
}

/** The frame of a section: a searchable list beside the form of the selected record. */
export function RecordBrowser<Item>({
  searchLabel,
  onSearch,
  filters,
  actions,
  selection,
  Editor,
  children,
}: RecordBrowserProps<Item>): ReactElement {
  const { section, selectedId, selectRecord } = useAdminLocation();
  const { title, noun, icon, tone } = ADMIN_SECTIONS[section];

  const list = (
    <>
      <SearchField label={searchLabel} onSearch={onSearch} />
      {filters ? <View className="flex-row flex-wrap gap-2">{filters}</View> : null}
      {children}
    </>
  );
  const detail = selectedId && (
    <RecordPane key={selectedId} label={`${upperFirst(noun)} form`}>
      {selectedId === NEW_RECORD_ID ? (
        <Editor />
      ) : (
        <QueryContent query={selection} skeleton={<FormSkeleton />}>
          {(record) => <Editor record={record} />}
        </QueryContent>
      )}
    </RecordPane>
  );
  const headerActions = (
    <>
      {actions}
      <WriteButton
        icon="add"
        className="max-w-full grow"
        label={`Add ${noun}`}
        onPress={() => selectRecord(NEW_RECORD_ID)}
      />
    </>
  );

  return (
    <SectionScreen actions={headerActions} hasOpenRecord={Boolean(selectedId)}>
      <SplitView
        list={list}
        detail={detail}
        placeholder={
          <EmptyState
            icon={icon}
            tone={tone}
            title={`No ${noun} selected`}
            message="The form shows here when you choose or add one."
          />
        }
        backLabel={title}
        onCloseDetail={() => selectRecord(undefined)}
      />
    </SectionScreen>
  );
}
