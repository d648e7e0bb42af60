import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import type { AdminSectionName } from '@/types/admin';

interface AdminSection {
  title: string;
  description: string;
  /** What one row of the section is called, in lower case. */
  noun: string;
  icon: IconName;
  tone: Tone;
}

export const ADMIN_SECTIONS: Record<AdminSectionName, AdminSection> = {
  workers: {
    title: 'Workers',
    description: 'Hire, edit, invite, deactivate and rehire',
    noun: 'worker',
    icon: 'people-outline',
    tone: 'primary',
  },
  'org-units': {
    title: 'Org units',
    description: 'Departments and teams',
    noun: 'org unit',
    icon: 'git-network-outline',
    tone: 'primary',
  },
  positions: {
    title: 'Positions',
    description: 'Open, filled and closed',
    noun: 'position',
    icon: 'briefcase-outline',
    tone: 'primary',
  },
  compensation: {
    title: 'Compensation',
    description: 'Salaries and pay ranges',
    noun: 'pay record',
    icon: 'cash-outline',
    tone: 'success',
  },
  ratings: {
    title: 'Talent ratings',
    description: 'Performance, potential',
    noun: 'rating',
    icon: 'star-outline',
    tone: 'success',
  },
  'time-off-types': {
    title: 'Time off types',
    description: 'Vacation, sick leave',
    noun: 'time off type',
    icon: 'pricetags-outline',
    tone: 'warning',
  },
  grants: {
    title: 'Grants',
    description: 'Hours off for each year',
    noun: 'grant',
    icon: 'hourglass-outline',
    tone: 'warning',
  },
  holidays: {
    title: 'Public holidays',
    description: 'For all, or by location',
    noun: 'holiday',
    icon: 'flag-outline',
    tone: 'warning',
  },
  audit: {
    title: 'Audit log',
    description: 'Who changed what',
    noun: 'change',
    icon: 'document-text-outline',
    tone: 'info',
  },
  mail: {
    title: 'Undelivered mail',
    description: 'What failed, and why',
    noun: 'message',
    icon: 'mail-unread-outline',
    tone: 'info',
  },
  tenant: {
    title: 'Tenant',
    description: 'Name, time zone, sign-in',
    noun: 'tenant',
    icon: 'business-outline',
    tone: 'info',
  },
};

export const ADMIN_SECTION_NAMES = Object.keys(ADMIN_SECTIONS) as AdminSectionName[];
