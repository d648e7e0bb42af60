import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Note } from '@/domain/api/notes';
import { useActiveColorScheme } from '@/hooks/usePalette';
import { pickPastel } from '@/utils/pastels';
import { describeRevision } from './describeRevision';
import { PersonHeading } from './PersonHeading';
import { RecordFooter } from './RecordFooter';
import type { RecordSelection } from './useRecordSelection';

// A large pastel area is too bright on black, so the dark scheme uses the deep shade at 40% opacity.
const DARK_SURFACE_ALPHA = '66';

interface NoteTileProps {
  note: Note;
  showWorker?: boolean;
  onSelect: (selection: RecordSelection<Note>) => void;
}

export function NoteTile({ note, showWorker = false, onSelect }: NoteTileProps): ReactElement {
  const isDark = useActiveColorScheme() === 'dark';
  const pastel = pickPastel(showWorker ? note.workerId : note.id);
  const backgroundColor = isDark ? `${pastel.text}${DARK_SURFACE_ALPHA}` : pastel.background;
  return (
    <View className="gap-2 rounded-control p-4" style={{ backgroundColor }}>
      {showWorker && (
        <View className="-my-2.5 flex-row">
          <PersonHeading person={note.worker} profileTab="notes" />
        </View>
      )}
      <AppText selectable>{note.body}</AppText>
      <RecordFooter
        recordName="note"
        caption={describeRevision(note)}
        color={isDark ? 'foreground' : 'muted'}
        onAction={(action) => onSelect({ action, record: note })}
      />
    </View>
  );
}
