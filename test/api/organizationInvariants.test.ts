import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { expect, test } from 'vitest';
import { addDays, getDateInTimeZone } from '@/domain/rules/dates';
import { applyScheduledExitsJob } from '@/server/features/workers/exits';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

const JOB_COLUMNS = ['org_unit_id', 'manager_id', 'job_title', 'job_level'];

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

function expectValidReportingLine(worker, manager) {
  const isActive = ({ exit_date }) => exit_date === null || exit_date > getToday();
  // A path that extends the manager's path also rules out a cycle.
  expect(worker.path.replace(/[^.]+\.$/, '')).toBe(manager?.path ?? '');
  if (manager && isActive(worker)) {
    expect(isActive(manager)).toBe(true);
    expect(manager.role).not.toBe('employee');
  }
}

function expectValidJobPeriods(worker, periods) {
  expect(periods[0].starts_with_hire).toBe(true);
  periods.slice(1).forEach((period, index) => {
    const previous = periods[index];
    expect(period.starts_with_hire).toBe(previous.ends_with_exit);
    if (period.starts_with_hire) expect(period.valid_from >= previous.valid_to).toBe(true);
    else expect(period.valid_from).toBe(previous.valid_to);
  });
  expect(periods.findLast((period) => period.starts_with_hire).valid_from).toBe(worker.hire_date);
  const latest = periods.at(-1);
  expect(latest).toMatchObject({
    valid_to: worker.exit_date ?? 'infinity',
    ends_with_exit: worker.exit_date !== null,
  });
  if (latest.valid_to > getToday()) expect(latest).toMatchObject(pick(worker, JOB_COLUMNS));
}

async function expectInvariants(tenantId: string) {
  const queryRows = async (text) => (await server.services.pool.query(text, [tenantId])).rows;
  const workers = await queryRows('SELECT * FROM workers WHERE tenant_id = $1 AND org_unit_id IS NOT NULL');
  const periods = await queryRows('SELECT * FROM job_periods WHERE tenant_id = $1 ORDER BY valid_from, id');
  const workersById = keyBy(workers, 'id');
  const periodsByWorkerId = groupBy(periods, 'worker_id');
  for (const worker of workers) {
    expectValidReportingLine(worker, workersById[worker.manager_id]);
    expectValidJobPeriods(worker, periodsByWorkerId[worker.id]);
  }
}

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
        await expectInvariants(workers[0].tenantId);
      }
    },
  );
  await fc.assert(property, { numRuns: 10 });
  expect(acceptedKinds).toEqual(new Set(Object.keys(REQUEST_BUILDERS)));
});
