import { useState, type ReactElement, type ReactNode } from 'react';
import type { Confirmation } from '@/components/dialog/ConfirmPanel';
import { Dialog } from '@/components/dialog/Dialog';
import { RecoveryCodes } from '@/components/signIn/RecoveryCodes';

interface SecondFactorDialogProps {
  title: string;
  subtitle: string;
  hasUnsavedChanges?: boolean;
  /** Once the server has issued them, they replace `children`. */
  recoveryCodes: string[] | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** The dialog of a flow that ends with new recovery codes. It is open while mounted. */
export function SecondFactorDialog({
  recoveryCodes,
  onClose,
  ...stepProps
}: SecondFactorDialogProps): ReactElement {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  if (!recoveryCodes) return <Dialog {...stepProps} visible size="small" onClose={onClose} />;

  const closeConfirmation: Confirmation = {
    title: 'Have you saved the codes?',
    message: 'They cannot be shown again.',
    confirmLabel: 'Yes, close',
    cancelLabel: 'Show them',
    destructive: false,
    onConfirm: onClose,
    onCancel: () => setIsConfirmingClose(false),
  };
  return (
    <Dialog
      visible
      title="Your recovery codes"
      subtitle="Two-step verification is on."
      size="small"
      confirmation={isConfirmingClose ? closeConfirmation : null}
      onClose={() => setIsConfirmingClose(true)}
    >
      <RecoveryCodes codes={recoveryCodes} onDone={onClose} />
    </Dialog>
  );
}
