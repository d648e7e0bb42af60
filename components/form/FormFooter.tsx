import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { BUTTON_COLUMN_WIDTH, Columns } from '@/components/layout/Columns';
import { DialogCloseContext } from '@/context/DialogCloseContext';
import { ScrollToEndContext } from '@/context/ScrollToEndContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FormSubmission } from '@/hooks/useFormSubmission';

interface FormFooterProps {
  /** Leave it out inside a Dialog, where Cancel closes the dialog and asks about unsaved changes. */
  onCancel?: () => void;
  cancelLabel?: string;
  /** A refusal of the whole form, shown above the buttons. */
  error?: string | null;
  warning?: string | null;
  /** The submit button, after any secondary one. */
  children: ReactNode;
}

/** `conflictMessage` says what was changed elsewhere, and replaces the server's refusal of a stale version. */
export function getFooterMessages(
  submission: FormSubmission,
  conflictMessage: string | null = null,
): Pick<FormFooterProps, 'error' | 'warning'> {
  const isRefusalExplained = submission.error?.code === 'stale_version' && conflictMessage !== null;
  return { error: isRefusalExplained ? null : submission.errorMessage, warning: conflictMessage };
}

/** Pass it as the `footer` of a Screen, Dialog or DetailPane, which pins it. */
export function FormFooter({
  onCancel,
  cancelLabel = 'Cancel',
  error,
  warning,
  children,
}: FormFooterProps): ReactElement {
  const closeDialog = useContext(DialogCloseContext);
  const cancelForm = onCancel ?? closeDialog;
  useAnnouncement(warning);

  // A footer that is not pinned may be out of view when its message appears.
  const scrollToEnd = useContext(ScrollToEndContext);
  useEffect(() => {
    if (error || warning) scrollToEnd?.();
  }, [error, warning, scrollToEnd]);

  return (
    <View className="gap-3">
      <InlineMessage tone="warning" message={warning} />
      <InlineMessage message={error} />
      <Columns minWidth={BUTTON_COLUMN_WIDTH}>
        {cancelForm && <Button variant="outline" label={cancelLabel} onPress={cancelForm} />}
        {children}
      </Columns>
    </View>
  );
}
