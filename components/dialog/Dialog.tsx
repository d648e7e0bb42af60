import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { PaneContent, type PaneContentProps } from '@/components/layout/PaneContent';
import { DialogCloseContext } from '@/context/DialogCloseContext';
import { useUnloadPrompt } from '@/hooks/useUnloadPrompt';
import { ConfirmPanel, DISCARD_CONFIRMATION, type Confirmation } from './ConfirmPanel';
import { ModalFrame, type DialogSize } from './ModalFrame';

interface DialogProps extends Omit<PaneContentProps, 'actions'> {
  visible: boolean;
  title: string;
  size?: DialogSize;
  onClose: () => void;
  /** Makes every way of closing ask before it discards. */
  hasUnsavedChanges?: boolean;
  /** A question to show in place of the content, which stays mounted. */
  confirmation?: Confirmation | null;
}

export function Dialog({
  visible,
  size = 'medium',
  onClose,
  hasUnsavedChanges = false,
  confirmation,
  ...contentProps
}: DialogProps): ReactElement {
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  // The question resets on the next opening, so the form does not reappear during the exit animation.
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setIsAskingToDiscard(false);
  }

  // A browser's Back button removes the screen under the dialog.
  const navigation = useContext(NavigationContext);
  const isGuarded = visible && hasUnsavedChanges;
  useEffect(() => {
    if (!isGuarded) return undefined;
    return navigation?.addListener('beforeRemove', (event) => {
      event.preventDefault();
      setIsAskingToDiscard(true);
    });
  }, [navigation, isGuarded]);
  useUnloadPrompt(isGuarded);

  function requestClose(): void {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    if (hasUnsavedChanges) setIsAskingToDiscard(true);
    else onClose();
  }

  const question: Confirmation | null | undefined = isAskingToDiscard
    ? { ...DISCARD_CONFIRMATION, onConfirm: onClose, onCancel: () => setIsAskingToDiscard(false) }
    : confirmation;

  return (
    <ModalFrame
      visible={visible}
      label={question?.title ?? contentProps.title}
      size={question ? 'small' : size}
      onRequestClose={question?.onCancel ?? requestClose}
    >
      {question && <ConfirmPanel {...question} />}
      <View className="shrink" style={{ display: question ? 'none' : 'flex' }}>
        <DialogCloseContext value={requestClose}>
          <PaneContent
            {...contentProps}
            actions={
              <IconButton icon="close" label="Close" color="muted" className="-mr-2" onPress={requestClose} />
            }
          />
        </DialogCloseContext>
      </View>
    </ModalFrame>
  );
}
