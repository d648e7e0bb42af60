import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { formatConcurrentChanges } from '@/components/admin/fieldChanges';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { Button } from '@/components/Button';
import { FormFields } from '@/components/form/FormFields';
import { FormFooter, getFooterMessages } from '@/components/form/FormFooter';
import { IconButton } from '@/components/IconButton';
import { PaneContent } from '@/components/layout/PaneContent';
import { SubmitButton } from '@/components/WriteButton';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';
import { DeletionDialog, type Deletion } from './DeletionDialog';
import type { RecordEditor } from './useRecordEditor';

const SHORTCUT_HINT = 'Enter saves. Ctrl+Enter adds another.';

interface RecordFormProps {
  editor: RecordEditor;
  /** The name of an existing record. Without it, the form of an existing record has no header. */
  title?: string;
  subtitle?: string;
  deletion?: Deletion;
  children: ReactNode;
}

export function RecordForm({ editor, title, subtitle, deletion, children }: RecordFormProps): ReactElement {
  const { isNew, submission, saveAndAddAnother, concurrentChanges } = editor;
  const { section, selectedId, selectRecord } = useAdminLocation();
  const { noun } = ADMIN_SECTIONS[section];
  const isPhone = useLayout() === 'phone';
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);

  function closeForm(): void {
    selectRecord(undefined);
  }

  const header = isNew
    ? {
        title: `New ${noun}`,
        subtitle: Platform.OS === 'web' && !isPhone ? SHORTCUT_HINT : undefined,
        actions: (
          <IconButton icon="close" label="Cancel" color="muted" className="-mr-2" onPress={closeForm} />
        ),
      }
    : {
        title,
        subtitle,
        actions: deletion && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${noun}`}
            color="danger"
            variant="outline"
            onPress={() => setIsDeleting(true)}
          />
        ),
      };

  const footer = (
    <FormFooter
      {...getFooterMessages(submission, formatConcurrentChanges(concurrentChanges))}
      onCancel={selectedId && !isNew ? closeForm : undefined}
    >
      <View className="flex-row flex-wrap justify-end gap-3">
        {isNew && isOnline && (
          <Button
            variant="outlinePrimary"
            label="Save and add another"
            onPress={saveAndAddAnother}
            className="max-w-full grow"
          />
        )}
        <SubmitButton
          label="Save"
          submission={submission}
          className={`grow ${selectedId || isPhone ? 'max-w-full' : 'max-w-[50%]'}`}
        />
      </View>
    </FormFooter>
  );

  return (
    <>
      <PaneContent {...header} footer={footer}>
        <FormFields
          onSubmit={(hasModifierKey) => (isNew && hasModifierKey ? saveAndAddAnother() : submission.submit())}
        >
          {children}
        </FormFields>
      </PaneContent>
      {isDeleting && deletion && <DeletionDialog {...deletion} onClose={() => setIsDeleting(false)} />}
    </>
  );
}
