import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import { InboxBadge } from '@/components/inbox/InboxBadge';
import type { Role } from '@/domain/rules/permissions';
import type { TabName } from '@/types/navigation';
import { canOpenScreen } from '@/utils/screenAccess';

export interface TabDefinition {
  label: string;
  icon: IconName;
  /** Drawn at the icon's top right corner. It reads its own count. */
  Badge?: ComponentType;
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { label: 'Home', icon: 'home-outline' },
  Swirl: { label: 'Org Swirl', icon: 'planet-outline' },
  TimeOff: { label: 'Time Off', icon: 'calendar-outline' },
  Inbox: { label: 'Inbox', icon: 'file-tray-outline', Badge: InboxBadge },
  Analytics: { label: 'Analytics', icon: 'bar-chart-outline' },
  Admin: { label: 'Admin', icon: 'shield-checkmark-outline' },
  Settings: { label: 'Settings', icon: 'settings-outline' },
};

export function listTabsForRole(role: Role): TabName[] {
  return (Object.keys(TABS) as TabName[]).filter((name) => canOpenScreen(role, name));
}
