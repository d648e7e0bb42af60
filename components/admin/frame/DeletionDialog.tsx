import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { WriteConfirmation, type ConfirmedWrite } from '@/components/dialog/WriteConfirmation';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';

export interface Deletion extends Pick<ConfirmedWrite, 'message' | 'alternatives'> {
  deleteRecord: () => Promise<void>;
}

/** Asks before deleting the selected record, and closes its form afterwards. */
export function DeletionDialog({
  deleteRecord,
  ...confirmationProps
}: Deletion & { onClose: () => void }): ReactElement {
  const { section, selectRecord, setHasUnsavedChanges } = useAdminLocation();
  const { noun } = ADMIN_SECTIONS[section];

  async function deleteAndDeselect(): Promise<void> {
    await deleteRecord();
    setHasUnsavedChanges(false);
    selectRecord(undefined);
  }

  return (
    <WriteConfirmation
      {...confirmationProps}
      title={`Delete this ${noun}?`}
      confirmLabel="Delete"
      sendWrite={deleteAndDeselect}
      successMessage={`${upperFirst(noun)} deleted`}
    />
  );
}
