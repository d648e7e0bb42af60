import { useState } from 'react';
import type { InboxItem } from '@/domain/api/inbox';
import { useMarkInboxRead, useUpdateInboxItem } from '@/hooks/inbox/items';
import { getErrorMessage } from '@/lib/apiError';
import { showToast } from '@/utils/toast';

/** No action rejects: a failure sets `errorMessage`. */
export interface InboxActions {
  markItemRead: (item: InboxItem) => Promise<void>;
  markRequestRead: (requestId: string) => Promise<void>;
  markAllRead: () => Promise<void>;
  dismissItem: (item: InboxItem) => Promise<void>;
  errorMessage: string | null;
  clearError: () => void;
}

export function useInboxActions(): InboxActions {
  const updateItem = useUpdateInboxItem();
  const markRead = useMarkInboxRead();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function trackWrite(write: Promise<unknown>, onSuccess?: () => void): Promise<void> {
    setErrorMessage(null);
    await write.then(onSuccess, (error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  function setDismissed({ id }: InboxItem, dismissed: boolean): Promise<unknown> {
    return updateItem.mutateAsync({ params: { id }, body: { dismissed } });
  }

  function offerUndo(item: InboxItem): void {
    showToast('Dismissed', {
      detail: item.title,
      action: { label: 'Undo', onPress: () => trackWrite(setDismissed(item, false)) },
    });
  }

  return {
    markItemRead: ({ id }) => trackWrite(updateItem.mutateAsync({ params: { id }, body: { read: true } })),
    markRequestRead: (targetId) => trackWrite(markRead.mutateAsync({ body: { targetId } })),
    markAllRead: () => trackWrite(markRead.mutateAsync({ body: {} }), () => showToast('All marked read')),
    dismissItem: (item) => trackWrite(setDismissed(item, true), () => offerUndo(item)),
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
