/** The deepest level of a reporting line or of the org unit tree. The top is level 1. */
export const MAX_HIERARCHY_DEPTH = 100;

/** The fields whose changes are dated in a worker's job history. */
export const JOB_FIELDS = ['orgUnitId', 'managerId', 'jobTitle', 'jobLevel'] as const;
export type JobField = (typeof JOB_FIELDS)[number];

/** A worker is inactive from the exit date on. A future hire is active. */
export function isActiveOn({ exitDate }: { exitDate: string | null }, date: string): boolean {
  return exitDate === null || exitDate > date;
}
