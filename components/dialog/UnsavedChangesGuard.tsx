import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useUnloadPrompt } from '@/hooks/useUnloadPrompt';
import { ConfirmDialog } from './ConfirmDialog';
import { DISCARD_CONFIRMATION } from './ConfirmPanel';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the surrounding screen closes, and in a browser before the page unloads. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadPrompt(hasUnsavedChanges);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      {...DISCARD_CONFIRMATION}
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
