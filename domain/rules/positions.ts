export const POSITION_STATES = ['open', 'filled', 'closed'] as const;
export type PositionState = (typeof POSITION_STATES)[number];

interface Staffing {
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

/** An open position counts as vacant, so it has no worker. Returns the message for the `workerId` field. */
export function findStaffingError({ state, workerId }: Staffing): string | undefined {
  return state === 'open' && workerId
    ? 'An open position has no worker. Mark it as filled, or remove the worker'
    : undefined;
}
