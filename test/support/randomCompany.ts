import fc from 'fast-check';
import { addDays } from '@/domain/rules/dates';
import { applyScheduledExitsJob } from '@/server/features/workers/exits';
import { addPay, addRating } from './analytics';
import { TODAY } from './apiFixture';
import type { TestServer } from './server';
import { createTestTenant } from './tenant';

const UNIT_COUNT = 5;
const WORKER_COUNT = 12;

const unitIndex = fc.nat(UNIT_COUNT - 1);
const workerIndex = fc.nat(WORKER_COUNT - 1);
const score = fc.integer({ min: 1, max: 3 });
const createDateArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));

const workerArbitrary = fc.record({
  unitIndex,
  managerIndex: fc.option(workerIndex),
  jobLevel: score,
  hireDate: createDateArbitrary(-800, 30),
  payRecords: fc.uniqueArray(
    fc.record({
      effectiveDate: createDateArbitrary(-900, 60),
      baseSalary: fc.integer({ min: 3_000_000, max: 8_000_000 }).map((hundredths) => hundredths / 100),
      currency: fc.constantFrom('USD', 'USD', 'EUR'),
    }),
    { maxLength: 3, selector: (record) => record.effectiveDate },
  ),
  ratings: fc.dictionary(fc.constantFrom('2025', '2026', '2027'), fc.tuple(score, score), { maxKeys: 3 }),
});

const eventArbitrary = fc.record({
  date: createDateArbitrary(-400, 0),
  kind: fc.constantFrom('transfer', 'changeManager', 'exit'),
  workerIndex: fc.integer({ min: 1, max: WORKER_COUNT - 1 }),
  unitIndex,
  managerIndex: workerIndex,
});

export const companyArbitrary = fc.noBias(
  fc.record({
    unitParents: fc.array(fc.option(unitIndex), { minLength: UNIT_COUNT, maxLength: UNIT_COUNT }),
    workers: fc.array(workerArbitrary, { minLength: WORKER_COUNT, maxLength: WORKER_COUNT }),
    events: fc.array(eventArbitrary, { minLength: 12, maxLength: 20 }),
    period: createDateArbitrary(-300, 60),
  }),
);

/** Any event rehires a worker who has exited. */
async function applyEvent(admin, { date, kind, ...event }, unitIds: string[], workerIds: string[]) {
  const path = `/workers/${workerIds[event.workerIndex]}`;
  const worker = await admin.get(path);
  if (worker.exitDate) {
    if (worker.status === 'inactive') await admin.post(`${path}/rehire`, { hireDate: date });
  } else if (kind === 'exit') {
    await admin.post(`${path}/deactivation`, { exitDate: worker.hireDate > date ? worker.hireDate : date });
  } else if (kind === 'transfer') {
    await admin.patch(path, { orgUnitId: unitIds[event.unitIndex], jobLevel: worker.jobLevel + 1 });
  } else {
    // A manager with a lower index cannot form a cycle.
    const manager = await admin.get(`/workers/${workerIds[event.managerIndex % event.workerIndex]}`);
    if (!manager.exitDate) await admin.patch(path, { managerId: manager.id });
  }
}

/** Enters a company through the API. Each viewer comes with the workers in their scope. */
export async function createRandomCompany(server: TestServer, company) {
  const events = company.events.toSorted((first, second) => first.date.localeCompare(second.date));
  server.clock.setTime(`${events[0].date}T08:00:00Z`);
  const { admin, createWorker, signInAs } = await createTestTenant(server);
  const pickEarlier = (ids: string[], index: number | null) =>
    index === null ? undefined : ids[index % ids.length];

  const unitIds = [];
  for (const parentIndex of company.unitParents) {
    unitIds.push(
      (await admin.post('/org-units', { name: 'Unit', parentId: pickEarlier(unitIds, parentIndex) })).id,
    );
  }
  const workerIds = [];
  for (const { jobLevel, hireDate, payRecords, ratings, ...links } of company.workers) {
    const worker = await createWorker(`Worker${workerIds.length}`, {
      jobLevel,
      hireDate,
      orgUnitId: unitIds[links.unitIndex],
      managerId: pickEarlier(workerIds, links.managerIndex),
      role: 'manager',
    });
    workerIds.push(worker.id);
    for (const record of payRecords) await addPay(admin, worker, record.baseSalary, record);
    for (const [year, scores] of Object.entries(ratings)) await addRating(admin, worker, year, scores);
  }
  for (const event of events) {
    server.clock.setTime(`${event.date}T09:00:00Z`);
    await applyScheduledExitsJob.run(server.services, null, 1);
    await applyEvent(admin, event, unitIds, workerIds);
  }
  server.clock.setTime(`${TODAY}T10:00:00Z`);
  await applyScheduledExitsJob.run(server.services, null, 1);

  const workers = await Promise.all(workerIds.map((id) => admin.get(`/workers/${id}`)));
  const listTeam = (managerId: string) =>
    workers
      .filter((worker) => worker.managerId === managerId)
      .flatMap((worker) => [worker, ...listTeam(worker.id)]);
  const viewers = [
    { viewer: admin, scope: workers },
    { viewer: await signInAs(workers[0]), scope: listTeam(workers[0].id) },
  ];
  return { unitIds, viewers, listTeam };
}
