import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/dialog/ConfirmDialog';
import { DISCARD_CONFIRMATION } from '@/components/dialog/ConfirmPanel';
import { UnsavedChangesGuard } from '@/components/dialog/UnsavedChangesGuard';
import { AdminLocationContext, type AdminLocation } from '@/context/AdminLocationContext';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useLayout } from '@/hooks/useLayout';
import type { AdminSectionParams } from '@/types/admin';

function getSelectionParam({ section }: AdminSectionParams): 'workerId' | 'recordId' {
  return section === 'workers' ? 'workerId' : 'recordId';
}

function buildFormKey(params: AdminSectionParams): string {
  return [params.section, params[getSelectionParam(params)], params.tab].join('/');
}

/** Follows the address, except that a form with unsaved changes stays until the user discards them. */
export function AdminLocationProvider({
  requestedParams,
  children,
}: PropsWithChildren<{ requestedParams: AdminSectionParams }>): ReactElement {
  const { setParams, pushParam, replaceParams } = useAdminNavigation();
  const isPhone = useLayout() === 'phone';
  const [params, setShownParams] = useState(requestedParams);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const isBlocked = hasUnsavedChanges && buildFormKey(requestedParams) !== buildFormKey(params);
  if (params !== requestedParams && !isBlocked) setShownParams(requestedParams);

  const selectionParam = getSelectionParam(params);

  function selectRecord(id: string | undefined): void {
    // On a phone the record covers the list, so Back closes it.
    if (isPhone && id && !requestedParams[selectionParam]) pushParam(selectionParam, id);
    else setParams({ [selectionParam]: id });
  }

  function keepEditing(): void {
    // Restores the history entry that closing the record removed.
    if (requestedParams.section === params.section) selectRecord(params[selectionParam]);
    replaceParams(params);
  }

  const location: AdminLocation = {
    section: params.section,
    params,
    selectedId: params[selectionParam] || undefined,
    selectRecord,
    setHasUnsavedChanges,
  };

  return (
    <AdminLocationContext value={location}>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
      {isBlocked && (
        <ConfirmDialog
          {...DISCARD_CONFIRMATION}
          visible
          onConfirm={() => setHasUnsavedChanges(false)}
          onCancel={keepEditing}
        />
      )}
    </AdminLocationContext>
  );
}
