import type { ReactElement } from 'react';
import { Dialog } from '@/components/dialog/Dialog';
import { secondFactorRoutes, type BothFactors } from '@/domain/api/secondFactor';
import { useSecondFactorMutation } from '@/hooks/settings/useSecondFactorMutation';
import { signOut } from '@/store/session';
import { showToast } from '@/utils/toast';
import { BothFactorsForm } from './BothFactorsForm';

const MOVE_TEXTS = {
  title: 'Move to a new authenticator',
  subtitle: 'You will sign in again and set up the new one.',
  submitButton: { label: 'Continue' },
};

const TURN_OFF_TEXTS = {
  title: 'Turn off two-step verification',
  subtitle: 'Your password alone will sign you in.',
  submitButton: { label: 'Turn off', variant: 'danger' },
} as const;

interface RemoveSecondFactorDialogProps {
  /** The server ends the session of a worker who lacks a required second factor. */
  isRequired: boolean;
  onClose: () => void;
}

export function RemoveSecondFactorDialog({
  isRequired,
  onClose,
}: RemoveSecondFactorDialogProps): ReactElement {
  const removal = useSecondFactorMutation(secondFactorRoutes.removeSecondFactor);
  const { title, subtitle, submitButton } = isRequired ? MOVE_TEXTS : TURN_OFF_TEXTS;

  async function removeSecondFactor(body: BothFactors): Promise<void> {
    await removal.mutateAsync({ body });
    if (isRequired) return signOut('secondFactorRemoved');
    onClose();
    showToast('Two-step verification is off');
  }

  return (
    <Dialog visible title={title} subtitle={subtitle} size="small" onClose={onClose}>
      <BothFactorsForm submitButton={submitButton} sendFactors={removeSecondFactor} />
    </Dialog>
  );
}
