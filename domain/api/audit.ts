export const AUDIT_ENTITY_TYPES = [
  'tenant',
  'account',
  'orgUnit',
  'worker',
  'position',
  'compensation',
  'rating',
  'feedback',
  'timeOffType',
  'grant',
  'timeOffRequest',
  'holiday',
] as const;
export type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

/** Field values under their API names and in their API units. */
export type AuditValues = Record<string, string | number | boolean | null | undefined>;
