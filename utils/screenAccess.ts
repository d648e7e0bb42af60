import { hasRoleAtLeast, type Role } from '@/domain/rules/permissions';
import type { ScreenName } from '@/types/navigation';

const MINIMUM_ROLES: Partial<Record<ScreenName, Role>> = {
  Swirl: 'manager',
  Analytics: 'manager',
  Admin: 'admin',
  TeamCalendar: 'manager',
  Attention: 'manager',
};

export function canOpenScreen(role: Role, screenName: ScreenName): boolean {
  return hasRoleAtLeast(role, MINIMUM_ROLES[screenName] ?? 'employee');
}
