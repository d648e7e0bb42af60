import { randomUUID } from 'node:crypto';
import type { AttentionEntry, MidpointCost } from '@/domain/api/attention';
import type { Feedback } from '@/domain/api/feedback';
import type { Holiday } from '@/domain/api/holidays';
import type { InboxItem, NotificationPreference } from '@/domain/api/inbox';
import type { Note } from '@/domain/api/notes';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import type { TimeOffType } from '@/domain/api/timeOffTypes';
import type { Worker } from '@/domain/api/workers';
import type { SecondFactorRequirement } from '@/domain/rules/accounts';

export const FAKE_PASSWORD = 'correct horse battery staple';

export function buildWorker(tenant, firstName: string, fields = {}): Worker {
  return {
    id: randomUUID(),
    tenantId: tenant.id,
    firstName,
    lastName: 'Example',
    email: `${firstName.toLowerCase()}@${tenant.code}.example`,
    jobTitle: 'Analyst',
    jobLevel: 3,
    orgUnitId: null,
    orgUnitName: null,
    managerId: null,
    managerName: null,
    location: 'Lisbon',
    hireDate: '2020-01-06',
    exitDate: null,
    status: 'active',
    userEnabled: true,
    role: 'employee',
    version: 1,
    ...fields,
  };
}

/** The records of the fake's one tenant: the same team as `createTestTeam` creates on the real server. */
export function createFakeData() {
  const tenant = {
    id: randomUUID(),
    code: 'example',
    name: 'Example Ltd',
    timeZone: 'UTC',
    usesDirectory: false,
  };
  const inCompany = { orgUnitId: randomUUID(), orgUnitName: 'Company' };
  const reportingTo = (manager: Worker) => ({
    ...inCompany,
    managerId: manager.id,
    managerName: `${manager.firstName} ${manager.lastName}`,
  });
  const admin = buildWorker(tenant, 'Ada', { lastName: 'Admin', role: 'admin' });
  const director = buildWorker(tenant, 'Dora', { ...inCompany, role: 'manager' });
  const manager = buildWorker(tenant, 'Mona', { ...reportingTo(director), role: 'manager' });
  const employee = buildWorker(tenant, 'Emil', reportingTo(manager));
  const workers = [admin, director, manager, employee];

  return {
    tenant,
    team: { admin, director, manager, employee },
    workers,
    /** Newest first, as are the notes. */
    feedback: [] as Omit<Feedback, 'canEdit'>[],
    notes: [] as Note[],
    passwordsByWorkerId: new Map(workers.map((worker) => [worker.id, FAKE_PASSWORD])),
    secondFactorRequirement: 'optional' as SecondFactorRequirement,
    /** Has an entry for each worker whose second factor is on. */
    recoveryCodesByWorkerId: new Map<string, Set<string>>(),
    workerIdsByPasswordCode: new Map<string, string>(),
    timeOffTypes: [] as TimeOffType[],
    grants: [] as { id: string; workerId: string; typeId: string; year: number; hours: number }[],
    /** Oldest first. */
    timeOffRequests: [] as TimeOffRequest[],
    requestsBySubmissionId: new Map<string, TimeOffRequest[]>(),
    holidays: [] as Holiday[],
    /** Oldest first. */
    inboxItems: [] as InboxItem[],
    preferencesByWorkerId: new Map<string, NotificationPreference[]>(),
    /** By rule. */
    attentionLists: {} as Record<string, { items: AttentionEntry[]; costsToMidpoint?: MidpointCost[] }>,
    sessions: [] as { id: string; workerId: string; accessToken: string | null; refreshToken: string }[],
  };
}

export type FakeData = ReturnType<typeof createFakeData>;
export type TeamMember = keyof FakeData['team'];
