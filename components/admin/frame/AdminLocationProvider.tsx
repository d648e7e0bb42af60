import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/dialog/ConfirmDialog';
import { DISCARD_CONFIRMATION } from '@/components/dialog/ConfirmPanel';
import { UnsavedChangesGuard } from '@/components/dialog/UnsavedChangesGuard';
import { AdminLocationContext, type AdminLocation } from '@/context/AdminLocationContext';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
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
  const { setParams, replaceParams } = useAdminNavigation();
  const [params, setShownParams] = useState(requestedParams);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const isBlocked = hasUnsavedChanges && buildFormKey(requestedParams) !== buildFormKey(params);
  if (params !== requestedParams && !isBlocked) setShownParams(requestedParams);

  const selectionParam = getSelectionParam(params);
  const location: AdminLocation = {
    section: params.section,
    params,
    selectedId: params[selectionParam] || undefined,
    selectRecord: (id) => setParams({ [selectionParam]: id }),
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
          onCancel={() => replaceParams(params)}
        />
      )}
    </AdminLocationContext>
  );
}
