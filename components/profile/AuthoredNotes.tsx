import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/input/SearchField';
import { QueryList } from '@/components/query/QueryList';
import { noteRoutes } from '@/domain/api/notes';
import { useLayout } from '@/hooks/useLayout';
import type { RefreshHandler } from '@/hooks/useRefresh';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { NoteActionDialog } from './NoteActionDialog';
import { NoteTile } from './NoteTile';
import { useRecordSelection } from './useRecordSelection';

const COLUMN_COUNTS = { phone: 1, tabletPortrait: 2, tabletLandscape: 3 };

export function AuthoredNotes({ onRefresh }: { onRefresh: RefreshHandler }): ReactElement {
  const columnCount = COLUMN_COUNTS[useLayout()];
  const [searchText, setSearchText] = useState('');
  const query = usePagedRouteQuery(
    noteRoutes.listNotes,
    { query: { q: searchText || undefined } },
    { keepPrevious: true },
  );
  const [selection, setSelection] = useRecordSelection(query.data?.items);
  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title="No matching notes"
      message="Try a name, or a word from the note."
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title="No notes yet"
      message="Notes that you add on a profile are collected here. Only you can read them."
    />
  );

  return (
    <>
      <SearchField label="Search by name or text" onSearch={setSearchText} />
      <QueryList
        query={query}
        renderItem={(note) => <NoteTile note={note} showWorker onSelect={setSelection} />}
        getKey={(note) => note.id}
        separator="gap"
        columnCount={columnCount}
        empty={emptyState}
        onRefresh={onRefresh}
      />
      {selection && <NoteActionDialog {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
