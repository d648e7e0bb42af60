import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryPages } from '@/components/query/QueryPages';
import { noteRoutes, type Note } from '@/domain/api/notes';
import type { Worker } from '@/domain/api/workers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { NoteActionDialog } from './NoteActionDialog';
import { NoteTile } from './NoteTile';
import { useRecordSelection } from './useRecordSelection';

const PAGE_SIZE = 10;

export function WorkerNotes({ worker }: { worker: Worker }): ReactElement {
  const { openNotes } = useAppNavigation();
  const columnCount = useLayout() === 'tabletLandscape' ? 2 : 1;
  const query = usePagedRouteQuery(noteRoutes.listWorkerNotes, {
    params: { id: worker.id },
    query: { limit: PAGE_SIZE },
  });
  const [selection, setSelection] = useRecordSelection(query.data?.items);
  const emptyMessage = `Use Add Note to keep something in mind about ${worker.firstName}.`;

  function renderColumns(notes: Note[]): ReactElement {
    return (
      <View className="flex-row gap-3">
        {times(columnCount, (columnIndex) => (
          <View key={columnIndex} className="flex-1 gap-3">
            {notes
              .filter((_note, index) => index % columnCount === columnIndex)
              .map((note) => (
                <NoteTile key={note.id} note={note} onSelect={setSelection} />
              ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <View className="-my-2 flex-row flex-wrap items-center gap-x-1.5">
        <Icon name="lock-closed-outline" color="muted" size={14} />
        <AppText variant="caption" className="shrink grow">
          Only you can read these
        </AppText>
        <Button variant="link" label="All my notes" onPress={openNotes} />
      </View>
      <QueryPages
        query={query}
        empty={<EmptyState icon="document-text-outline" title="No notes yet" message={emptyMessage} />}
      >
        {renderColumns}
      </QueryPages>
      {selection && <NoteActionDialog {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
