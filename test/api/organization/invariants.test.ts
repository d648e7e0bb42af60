import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getDateInTimeZone } from '@/domain/rules/dates';
import { applyScheduledExitsJob } from '@/server/features/workers/exits';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { expectOrganizationInvariants } from '@/test/support/organizationInvariants';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

const getToday = () => getDateInTimeZone(server.clock.getTime(), 'UTC');

const REQUEST_BUILDERS = {
  hire: ({ newWorker, otherId, date }) => [
    'POST',
    '/workers',
    { ...newWorker, managerId: otherId, hireDate: date },
  ],
  enterLeaver: ({ newWorker, otherId, date }) => [
    'POST',
    '/workers',
    { ...newWorker, managerId: otherId, exitDate: date },
  ],
  move: ({ path, otherId, flag }) => ['PATCH', path, { managerId: otherId, correction: flag }],
  moveTeam: ({ path, otherId }) => ['POST', `${path}/team-move`, { newManagerId: otherId }],
  editJob: ({ path, jobLevel, flag }) => ['PATCH', path, { jobLevel, correction: flag }],
  editHireDate: ({ path, date }) => ['PATCH', path, { hireDate: date }],
  editExitAndManager: ({ path, date, otherId }) => ['PATCH', path, { exitDate: date, managerId: otherId }],
  exit: ({ path, date }) => ['POST', `${path}/deactivation`, { exitDate: date }],
  exitWithSuccessor: ({ path, date, otherId }) => [
    'POST',
    `${path}/deactivation`,
    { exitDate: date, newManagerId: otherId },
  ],
  withdrawExit: ({ path }) => ['DELETE', `${path}/deactivation`],
  rehire: ({ path, date }) => ['POST', `${path}/rehire`, { hireDate: date }],
};

const stepArbitrary = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...Object.keys(REQUEST_BUILDERS)),
    workerIndex: fc.nat(100),
    otherIndex: fc.option(fc.nat(100), { freq: 10 }),
    dayOffset: fc.integer({ min: -3, max: 3 }),
    jobLevel: fc.integer({ min: 3, max: 4 }),
    flag: fc.boolean(),
    elapsedDays: fc.constantFrom(0, 0, 0, 1, 3),
  }),
);

test('reporting lines and job history stay consistent through random changes', async () => {
  const acceptedKinds = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      server.clock.setTime(`${TODAY}T09:00:00Z`);
      const { admin, createWorker, buildEmail } = await createTestTenant(server);
      const workers = [];
      for (const managerIndex of [undefined, 0, 1, 1, 2, 4]) {
        workers.push(await createWorker(`Seed${workers.length}`, { managerId: workers[managerIndex]?.id }));
      }
      for (const step of steps) {
        const request = REQUEST_BUILDERS[step.kind]({
          ...step,
          path: `/workers/${workers[step.workerIndex % workers.length].id}`,
          otherId: step.otherIndex === null ? null : workers[step.otherIndex % workers.length].id,
          date: addDays(getToday(), step.dayOffset),
          newWorker: { ...workers[0], id: null, email: buildEmail(`Hire${workers.length}`) },
        });
        const { status, body } = await admin.send(...request);
        expect([200, 201, 204, 422]).toContain(status);
        if (status === 201) workers.push(body);
        if (status !== 422) acceptedKinds.add(step.kind);
        server.clock.advanceTime({ days: step.elapsedDays });
        await applyScheduledExitsJob.run(server.services);
        await expectOrganizationInvariants(server, workers[0].tenantId, getToday());
      }
    },
  );
  await fc.assert(property, { numRuns: 10 });
  expect(acceptedKinds).toEqual(new Set(Object.keys(REQUEST_BUILDERS)));
});
