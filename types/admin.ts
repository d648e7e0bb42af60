export type AdminSectionName =
  | 'workers'
  | 'org-units'
  | 'positions'
  | 'compensation'
  | 'ratings'
  | 'time-off-types'
  | 'grants'
  | 'holidays'
  | 'mail'
  | 'audit'
  | 'tenant';

export type AdminParams = {
  /** The open record, or `NEW_RECORD_ID`. */
  recordId?: string;
  /** Takes the place of `recordId` in the workers section, and filters the other sections. */
  workerId?: string;
  orgUnitId?: string;
  problem?: string;
  /** The open worker's tab. */
  tab?: string;
};

export type AdminSectionParams = AdminParams & { section: AdminSectionName };

export type AdminStackParamList = {
  AdminOverview: undefined;
  AdminSection: AdminParams & { section: string };
};

export interface VersionedRecord {
  id: string;
  version: number;
}
