import { useState, type ReactElement } from 'react';
import { WriteConfirmation, type ConfirmedWrite } from '@/components/dialog/WriteConfirmation';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/constants/tokens';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

export interface ClosableProps {
  onClose: () => void;
}

export interface ActionRowProps {
  /** With a description the action is a list row, and without one a pill. */
  description?: string;
  tone?: Tone;
}

interface DialogActionProps extends ActionRowProps {
  label: string;
  icon: IconName;
  renderDialog: (onClose: () => void) => ReactElement;
}

/** A control that opens the dialog of a write. The dialog mounts anew each time, and never covers another screen. */
export function DialogAction({
  label,
  icon,
  description,
  tone,
  renderDialog,
}: DialogActionProps): ReactElement {
  const offlineReason = useOfflineReason();
  const isScreenVisible = useIsScreenVisible();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = offlineReason ? undefined : (): void => setIsOpen(true);
  return (
    <>
      {description ? (
        <ListRow
          title={label}
          subtitle={offlineReason ?? description}
          leading={<IconTile icon={icon} tone={tone} />}
          chevron={!offlineReason}
          onPress={openDialog}
        />
      ) : (
        <Pill className="grow" label={label} icon={icon} disabled={!openDialog} onPress={openDialog} />
      )}
      {isOpen && isScreenVisible && renderDialog(() => setIsOpen(false))}
    </>
  );
}

export function ConfirmedAction({
  write,
  ...actionProps
}: Omit<DialogActionProps, 'renderDialog'> & { write: ConfirmedWrite }): ReactElement {
  return (
    <DialogAction
      {...actionProps}
      renderDialog={(onClose) => <WriteConfirmation {...write} icon={actionProps.icon} onClose={onClose} />}
    />
  );
}
