import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ADMIN_SECTION_NAMES } from '@/components/admin/sections';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DISCARD_QUESTION } from '@/components/ConfirmPanel';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { AdminLocationContext, type AdminLocation } from '@/context/AdminLocationContext';
import type { AdminParams } from '@/types/admin';
import type { TabScreenProps } from '@/types/navigation';

const NO_PARAMS: AdminParams = {};

function getSelectionParam({ section }: AdminParams): 'workerId' | 'recordId' {
  return section === 'workers' ? 'workerId' : 'recordId';
}

function buildFormKey(params: AdminParams): string {
  return [params.section, params[getSelectionParam(params)], params.tab].join('/');
}

/** Follows the address, except that a form with unsaved changes stays until the user discards them. */
export function AdminLocationProvider({
  route,
  navigation,
  children,
}: PropsWithChildren<TabScreenProps<'Admin'>>): ReactElement {
  const requestedParams = route.params ?? NO_PARAMS;
  const [params, setShownParams] = useState(requestedParams);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const isBlocked = hasUnsavedChanges && buildFormKey(requestedParams) !== buildFormKey(params);
  if (params !== requestedParams && !isBlocked) setShownParams(requestedParams);

  const selectionParam = getSelectionParam(params);
  const location: AdminLocation = {
    section: ADMIN_SECTION_NAMES.find((name) => name === params.section) ?? 'overview',
    params,
    selectedId: params[selectionParam] || undefined,
    selectRecord: (id) => navigation.setParams({ [selectionParam]: id }),
    setParams: navigation.setParams,
    openSection: (section, sectionParams) => navigation.navigate('Admin', { section, ...sectionParams }),
    setHasUnsavedChanges,
  };

  return (
    <AdminLocationContext value={location}>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
      {isBlocked && (
        <ConfirmDialog
          {...DISCARD_QUESTION}
          visible
          onConfirm={() => setHasUnsavedChanges(false)}
          onCancel={() => navigation.navigate('Admin', params)}
        />
      )}
    </AdminLocationContext>
  );
}
