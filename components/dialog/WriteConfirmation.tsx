import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { ApiError, getErrorMessage } from '@/lib/apiError';
import { showToast } from '@/utils/toast';
import { ConfirmDialog } from './ConfirmDialog';
import type { Confirmation } from './ConfirmPanel';

export interface ConfirmedWrite extends Pick<
  Confirmation,
  'title' | 'message' | 'confirmLabel' | 'destructive' | 'icon'
> {
  sendWrite: () => Promise<unknown>;
  successMessage: string;
  /** By error code, the write to offer after that refusal. The refusal becomes its message. */
  alternatives?: Record<string, ConfirmedWrite | undefined>;
}

/** Asks before a write, and shows its refusal in place. It is open while mounted. */
export function WriteConfirmation({
  onClose,
  ...requestedWrite
}: ConfirmedWrite & { onClose: () => void }): ReactElement {
  const offlineReason = useOfflineReason();
  const [alternative, setAlternative] = useState<ConfirmedWrite>();
  const { sendWrite, successMessage, alternatives, ...question } = alternative ?? requestedWrite;

  const mutation = useMutation({
    mutationFn: () => sendWrite(),
    onSuccess: () => {
      onClose();
      showToast(successMessage);
    },
    onError: (error) => {
      const alternativeWrite = error instanceof ApiError && alternatives?.[error.code];
      if (alternativeWrite) setAlternative({ ...alternativeWrite, message: error.message });
    },
  });
  const errorMessage = mutation.error && getErrorMessage(mutation.error);

  return (
    <ConfirmDialog
      {...question}
      visible
      loading={mutation.isPending}
      error={errorMessage === question.message ? null : errorMessage}
      disabledReason={offlineReason}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
