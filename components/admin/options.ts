import type { SecondFactorRequirement } from '@/domain/rules/accounts';
import type { Role } from '@/domain/rules/permissions';
import type { PositionState } from '@/domain/rules/positions';
import type { Choice } from '@/types/choice';

export const ROLE_OPTIONS: Choice<Role>[] = [
  { value: 'employee', label: 'Employee' },
  { value: 'manager', label: 'Manager' },
  { value: 'admin', label: 'Admin' },
];

export const POSITION_STATE_OPTIONS: Choice<PositionState>[] = [
  { value: 'open', label: 'Open' },
  { value: 'filled', label: 'Filled' },
  { value: 'closed', label: 'Closed' },
];

export const SCORE_OPTIONS: Choice<number>[] = [
  { value: 1, label: 'Low' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'High' },
];

export const SECOND_FACTOR_OPTIONS: Choice<SecondFactorRequirement>[] = [
  { value: 'optional', label: 'Optional' },
  { value: 'admins', label: 'Required for admins' },
  { value: 'managers', label: 'Required for admins and managers' },
  { value: 'everyone', label: 'Required for everyone' },
];
