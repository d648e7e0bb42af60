import { useContext } from 'react';
import { AdminLocationContext, type AdminLocation } from '@/context/AdminLocationContext';

/** Stands for a record's id in the address while its form is creating it. */
export const NEW_RECORD_ID = 'new';

export function useAdminLocation(): AdminLocation {
  const location = useContext(AdminLocationContext);
  if (!location) throw new Error('useAdminLocation requires an AdminLocationProvider');
  return location;
}
