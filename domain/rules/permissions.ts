// The server enforces these predicates, and the app uses them to decide which controls to show.

export const ROLES = ['employee', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The viewer's relation to the worker whom a record is about. */
export interface Relation {
  role: Role;
  isSelf: boolean;
  /** The worker reports to the viewer, directly or transitively. */
  isInScope: boolean;
}

export function hasRoleAtLeast(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

export function overseesWorker({ role, isInScope }: Relation): boolean {
  return role === 'admin' || (role === 'manager' && isInScope);
}

export function canReadProfile(relation: Relation): boolean {
  return relation.isSelf || hasRoleAtLeast(relation.role, 'manager');
}

export function canReadPayAndRatings(relation: Relation): boolean {
  return overseesWorker(relation);
}

export function canReadTimeOff(relation: Relation): boolean {
  return relation.isSelf || overseesWorker(relation);
}

export function canReadScheduledExit(relation: Relation): boolean {
  return overseesWorker(relation);
}
