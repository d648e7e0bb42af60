import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { BUTTON_COLUMN_WIDTH, Columns } from '@/components/layout/Columns';
import { DialogCloseContext } from '@/context/DialogCloseContext';

interface FormFooterProps {
  /** Leave it out inside a Dialog, where Cancel closes the dialog and asks about unsaved changes. */
  onCancel?: () => void;
  cancelLabel?: string;
  /** A refusal of the whole form, shown above the buttons. */
  error?: string | null;
  /** The submit button, after any secondary one. */
  children: ReactNode;
}

/** Pass it as the `footer` of a Screen, Dialog or DetailPane, which pins it. */
export function FormFooter({
  onCancel,
  cancelLabel = 'Cancel',
  error,
  children,
}: FormFooterProps): ReactElement {
  const closeDialog = useContext(DialogCloseContext);
  const cancelForm = onCancel ?? closeDialog;
  return (
    <View className="gap-3">
      <InlineMessage message={error} />
      <Columns minWidth={BUTTON_COLUMN_WIDTH}>
        {cancelForm && <Button variant="outline" label={cancelLabel} onPress={cancelForm} />}
        {children}
      </Columns>
    </View>
  );
}
