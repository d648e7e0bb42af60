import { hasRoleAtLeast, type Role } from './permissions';

export const MIN_PASSWORD_LENGTH = 15;
export const MAX_PASSWORD_LENGTH = 128;

export const SECOND_FACTOR_REQUIREMENTS = ['optional', 'admins', 'managers', 'everyone'] as const;
export type SecondFactorRequirement = (typeof SECOND_FACTOR_REQUIREMENTS)[number];

const LOWEST_REQUIRED_ROLES = { admins: 'admin', managers: 'manager', everyone: 'employee' } as const;

export function isSecondFactorRequired(requirement: SecondFactorRequirement, role: Role): boolean {
  return requirement !== 'optional' && hasRoleAtLeast(role, LOWEST_REQUIRED_ROLES[requirement]);
}
