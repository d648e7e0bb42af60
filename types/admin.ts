export type AdminSectionName =
  | 'overview'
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
  section?: string;
  /** The open record, or `NEW_RECORD_ID`. */
  recordId?: string;
  /** Takes the place of `recordId` in the workers section, and filters the other sections. */
  workerId?: string;
  orgUnitId?: string;
  problem?: string;
  /** The open worker's tab. */
  tab?: string;
};

export interface VersionedRecord {
  id: string;
  version: number;
}
