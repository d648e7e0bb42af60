import { Children, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { DialogCloseContext } from '@/context/DialogCloseContext';

const COLUMN_CLASSES = 'shrink grow basis-32';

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
      <View className="flex-row flex-wrap gap-3">
        {cancelForm && (
          <View className={COLUMN_CLASSES}>
            <Button variant="outline" label={cancelLabel} onPress={cancelForm} />
          </View>
        )}
        {Children.map(children, (child) => (child ? <View className={COLUMN_CLASSES}>{child}</View> : null))}
      </View>
    </View>
  );
}
