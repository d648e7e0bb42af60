export const POSITION_STATES = ['open', 'filled', 'closed'] as const;
export type PositionState = (typeof POSITION_STATES)[number];

export interface Staffing {
  state: PositionState;
  workerId: string | null;
}

interface StaffingChange {
  state?: PositionState | null;
  workerId?: string | null;
}

export const OPEN_STAFFING: Staffing = { state: 'open', workerId: null };

/** Applies a change of `state`, `workerId` or both. When only one is given, the other follows from it. */
export function applyStaffingChange(current: Staffing, { state, workerId }: StaffingChange): Staffing {
  if (state) {
    const impliedWorkerId = state === 'filled' ? current.workerId : null;
    return { state, workerId: workerId === undefined ? impliedWorkerId : workerId };
  }
  if (workerId) return { state: 'filled', workerId };
  if (workerId === null && current.state === 'filled') return OPEN_STAFFING;
  return { state: current.state, workerId: current.workerId };
}

/** A position has a worker exactly when it is filled. Returns the message for the `workerId` field. */
export function findStaffingError({ state, workerId }: Staffing): string | undefined {
  if (state === 'filled') return workerId ? undefined : 'Choose the worker who fills this position';
  return workerId
    ? 'Only a filled position has a worker. Mark it as filled, or remove the worker'
    : undefined;
}
