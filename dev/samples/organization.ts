import { randomUUID } from 'node:crypto';
import { signInWorker, type SignedInUser } from '@/dev/signIn';
import { orgUnitRoutes } from '@/domain/api/orgUnits';
import { positionRoutes } from '@/domain/api/positions';
import { rosterRoutes } from '@/domain/api/roster';
import type { RouteInput } from '@/domain/api/route';
import { setupRoutes } from '@/domain/api/setup';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { workerRoutes } from '@/domain/api/workers';
import { addDays, getYear } from '@/domain/rules/dates';
import { SAMPLE_PAY } from './records';
import {
  callRoute,
  createSender,
  defineEmptySamples,
  defineIdSamples,
  defineSample,
  getSubject,
  type Sample,
  type SampleTenant,
} from './sample';

type NewWorker = RouteInput<typeof workerAdminRoutes.createWorker>['body'];

function buildWorker({ orgUnitId, manager, today }: SampleTenant): NewWorker {
  const id = randomUUID();
  return {
    id,
    firstName: 'Sam',
    lastName: 'Sample',
    email: `${id}@sample.example`,
    jobTitle: 'Analyst',
    jobLevel: 3,
    location: 'Lisbon',
    hireDate: addDays(today, -30),
    orgUnitId,
    managerId: manager.id,
  };
}

export async function createSubject(tenant: SampleTenant): Promise<SignedInUser> {
  const worker = await callRoute(tenant, tenant.admin, workerAdminRoutes.createWorker, {
    body: buildWorker(tenant),
  });
  return signInWorker(tenant.services, tenant.tenantId, worker);
}

const workerCreation = defineSample(workerAdminRoutes.createWorker, 'admin', (context) => ({
  body: {
    ...buildWorker(context),
    compensation: SAMPLE_PAY,
    grants: [{ typeId: context.typeId, year: getYear(context.today), hours: 160 }],
  },
}));

const deactivation = defineSample(
  workerAdminRoutes.deactivateWorker,
  'admin',
  ({ subject, manager, today }) => ({
    params: { id: subject.id },
    body: { exitDate: addDays(today, -1), newManagerId: manager.id },
  }),
);
const deactivateSubject = createSender(deactivation);

const orgUnitCreation = defineSample(orgUnitRoutes.createOrgUnit, 'admin', ({ orgUnitId, manager }) => ({
  body: { id: randomUUID(), name: 'Research', parentId: orgUnitId, headWorkerId: manager.id },
}));
const createOrgUnit = createSender(orgUnitCreation);

const positionCreation = defineSample(positionRoutes.createPosition, 'admin', async (context) => ({
  body: {
    id: randomUUID(),
    orgUnitId: context.orgUnitId,
    title: 'Analyst',
    jobLevel: 3,
    state: 'filled' as const,
    workerId: (await createSubject(context)).id,
  },
}));
const createPosition = createSender(positionCreation);

export const organizationSamples: Sample[] = [
  ...defineEmptySamples('admin', [
    rosterRoutes.listRosterEntries,
    setupRoutes.getSetupStatus,
    positionRoutes.listPositions,
  ]),
  ...defineEmptySamples('manager', [orgUnitRoutes.searchOrgUnits, orgUnitRoutes.listChildOrgUnits]),

  orgUnitCreation,
  ...defineIdSamples('manager', ({ orgUnitId }) => ({ id: orgUnitId }), [orgUnitRoutes.getOrgUnit]),
  ...defineIdSamples('admin', createOrgUnit, [orgUnitRoutes.deleteOrgUnit]),
  defineSample(orgUnitRoutes.updateOrgUnit, 'admin', async (context) => ({
    params: { id: (await createOrgUnit(context)).id },
    body: { name: 'Development', headWorkerId: context.subject.id },
  })),

  workerCreation,
  deactivation,
  defineSample(workerRoutes.searchWorkers, 'manager', () => ({ query: { q: 'sa' } })),
  ...defineIdSamples('manager', getSubject, [workerRoutes.getWorker]),
  ...defineIdSamples('admin', getSubject, [rosterRoutes.getRosterEntry, rosterRoutes.listJobHistory]),
  ...defineIdSamples('admin', createSender(workerCreation), [workerAdminRoutes.deleteWorker]),
  ...defineIdSamples('admin', deactivateSubject, [
    workerAdminRoutes.withdrawDeactivation,
    workerAdminRoutes.anonymizeWorker,
  ]),
  defineSample(workerAdminRoutes.updateWorker, 'admin', ({ subject }) => ({
    params: { id: subject.id },
    body: { jobTitle: 'Senior Analyst', jobLevel: 4 },
  })),
  defineSample(workerAdminRoutes.rehireWorker, 'admin', async (context) => ({
    params: { id: (await deactivateSubject(context)).id },
    body: { hireDate: context.today },
  })),
  defineSample(workerAdminRoutes.previewTeamMove, 'admin', ({ subject, manager }) => ({
    params: { id: subject.id },
    query: { newManagerId: manager.id },
  })),
  defineSample(workerAdminRoutes.moveTeam, 'admin', async (context) => {
    await createSubject({ ...context, manager: context.subject });
    return { params: { id: context.subject.id }, body: { newManagerId: context.manager.id } };
  }),

  positionCreation,
  ...defineIdSamples('admin', createPosition, [positionRoutes.getPosition, positionRoutes.deletePosition]),
  defineSample(positionRoutes.updatePosition, 'admin', async (context) => ({
    params: { id: (await createPosition(context)).id },
    body: { title: 'Senior Analyst', workerId: context.subject.id },
  })),
];
