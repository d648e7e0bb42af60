import { createContext } from 'react';
import type { AdminParams, AdminSectionName } from '@/types/admin';

export interface AdminLocation {
  section: AdminSectionName;
  params: AdminParams;
  selectedId: string | undefined;
  selectRecord: (id: string | undefined) => void;
  /** While true, a navigation that would close the open form asks first. */
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const AdminLocationContext = createContext<AdminLocation | null>(null);
