import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';

interface InboxHeaderActionsProps {
  canSelect: boolean;
  isSelecting: boolean;
  onToggleSelecting: () => void;
  onMarkAllRead: () => void;
}

export function InboxHeaderActions({
  canSelect,
  isSelecting,
  onToggleSelecting,
  onMarkAllRead,
}: InboxHeaderActionsProps): ReactElement {
  const offlineReason = useOfflineReason();
  // On a phone two pills would wrap, and move the segments whenever Approvals opens.
  const ActionButton = useLayout() === 'phone' ? IconButton : Pill;
  return (
    <>
      {canSelect && (
        <ActionButton
          icon="checkbox-outline"
          label="Select several"
          selected={isSelecting}
          disabled={offlineReason !== null}
          onPress={onToggleSelecting}
        />
      )}
      <ActionButton
        icon="checkmark-done-outline"
        label="Mark all read"
        disabled={offlineReason !== null}
        onPress={onMarkAllRead}
      />
      {offlineReason && <AppText variant="caption">{offlineReason}</AppText>}
    </>
  );
}
