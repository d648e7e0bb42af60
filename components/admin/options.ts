import type { SecondFactorRequirement } from '@/domain/rules/accounts';
import type { Role } from '@/domain/rules/permissions';
import type { PositionState } from '@/domain/rules/positions';
import type { Choice } from '@/types/choice';
import { SCORE_LABELS } from '@/utils/ratingLabels';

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

export const SCORE_OPTIONS: Choice<number>[] = Object.entries(SCORE_LABELS).map(([score, label]) => ({
  value: Number(score),
  label,
}));

export const SECOND_FACTOR_OPTIONS: Choice<SecondFactorRequirement>[] = [
  { value: 'optional', label: 'Optional' },
  { value: 'admins', label: 'Required for admins' },
  { value: 'managers', label: 'Required for admins and managers' },
  { value: 'everyone', label: 'Required for everyone' },
];
