import lowerCase from 'lodash/lowerCase';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import type { AuditEntityType, AuditLogEntry } from '@/domain/api/audit';
import { formatLongDate } from '@/domain/rules/dates';

export const AUDIT_ENTITIES: Record<AuditEntityType, { label: string; icon: IconName; tone: Tone }> = {
  worker: { label: 'Worker', icon: 'person-outline', tone: 'primary' },
  orgUnit: { label: 'Org unit', icon: 'git-network-outline', tone: 'primary' },
  position: { label: 'Position', icon: 'briefcase-outline', tone: 'primary' },
  compensation: { label: 'Pay record', icon: 'cash-outline', tone: 'success' },
  rating: { label: 'Talent rating', icon: 'star-outline', tone: 'success' },
  feedback: { label: 'Feedback', icon: 'chatbubble-outline', tone: 'success' },
  timeOffType: { label: 'Time off type', icon: 'pricetag-outline', tone: 'warning' },
  grant: { label: 'Grant', icon: 'hourglass-outline', tone: 'warning' },
  timeOffRequest: { label: 'Time off request', icon: 'calendar-outline', tone: 'warning' },
  holiday: { label: 'Public holiday', icon: 'flag-outline', tone: 'warning' },
  account: { label: 'Account', icon: 'key-outline', tone: 'info' },
  tenant: { label: 'Tenant settings', icon: 'business-outline', tone: 'info' },
};

// Any other action reads well after its entity's label, as in "Position reopened".
const ACTION_TITLES: Record<string, string> = {
  moved: 'Worker moved to a new manager',
  exitScheduled: 'Exit scheduled',
  exitWithdrawn: 'Exit withdrawn',
  bulkGranted: 'Hours granted to many',
  copied: 'Grants copied to the next year',
  recalculated: 'Carry-over recalculated',
  invited: 'Invitation sent',
  passwordSet: 'Password set',
  passwordChanged: 'Password changed',
  codeIssued: 'Setup code issued',
  sessionEnded: 'Device signed out',
  allSessionsEnded: 'All devices signed out',
  secondFactorEnabled: 'Two-step verification turned on',
  secondFactorRemoved: 'Two-step verification turned off',
  secondFactorReset: 'Two-step verification reset',
  recoveryCodeUsed: 'Recovery code used',
  recoveryCodesReplaced: 'Recovery codes replaced',
  emergencyAccessGranted: 'Emergency access granted',
  emergencyAccessRevoked: 'Emergency access revoked',
  directoryEntryUnlinked: 'Directory account unlinked',
  directoryEntriesUnlinked: 'All directory accounts unlinked',
  directoryConnected: 'Company directory connected',
  directoryDisconnected: 'Company directory disconnected',
};

export function formatAuditTitle({ entityType, action }: AuditLogEntry): string {
  return ACTION_TITLES[action] ?? `${AUDIT_ENTITIES[entityType].label} ${lowerCase(action)}`;
}

export function formatAuditActor({ actorName }: AuditLogEntry): string {
  return actorName ?? 'Orrery or its operator';
}

/** Null when the record has no name of its own besides the worker's. */
export function formatAuditRecordName({
  entityType,
  entityName,
  workerName,
  before,
  after,
}: AuditLogEntry): string | null {
  if (entityType === 'compensation') return entityName && `Pay from ${formatLongDate(entityName)}`;
  const name = entityName ?? after?.name ?? before?.name ?? before?.title;
  return typeof name === 'string' && name !== workerName ? name : null;
}
