import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { expect } from 'vitest';
import type { TestServer } from './server';

const JOB_COLUMNS = ['org_unit_id', 'manager_id', 'job_title', 'job_level'];

function expectValidReportingLine(worker, manager, today) {
  const isActive = ({ exit_date }) => exit_date === null || exit_date > today;
  // A path that extends the manager's path also rules out a cycle.
  expect(worker.path.replace(/[^.]+\.$/, '')).toBe(manager?.path ?? '');
  if (manager && isActive(worker)) {
    expect(isActive(manager)).toBe(true);
    expect(manager.role).not.toBe('employee');
  }
}

function expectValidJobPeriods(worker, periods, today) {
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
  if (latest.valid_to > today) expect(latest).toMatchObject(pick(worker, JOB_COLUMNS));
}

function expectValidTeamCounts(teamCounts, workers) {
  const countedWorkers = workers.filter((worker) => worker.exit_date === null);
  for (const { id, path } of [{ id: null, path: '' }, ...workers]) {
    const storedCounts = teamCounts.find((team) => team.path_segment === (path.split('.').at(-2) ?? ''));
    expect(storedCounts ?? { report_count: 0, team_size: 0 }).toMatchObject({
      report_count: countedWorkers.filter((worker) => worker.manager_id === id).length,
      team_size: countedWorkers.filter((worker) => worker.id !== id && worker.path.startsWith(path)).length,
    });
  }
}

export async function expectOrganizationInvariants(server: TestServer, tenantId: string, today: string) {
  const queryRows = async (text) => (await server.services.pool.query(text, [tenantId])).rows;
  const workers = await queryRows('SELECT * FROM workers WHERE tenant_id = $1 AND org_unit_id IS NOT NULL');
  const periods = await queryRows('SELECT * FROM job_periods WHERE tenant_id = $1 ORDER BY valid_from, id');
  expectValidTeamCounts(await queryRows('SELECT * FROM team_counts WHERE tenant_id = $1'), workers);
  const workersById = keyBy(workers, 'id');
  const periodsByWorkerId = groupBy(periods, 'worker_id');
  for (const worker of workers) {
    expectValidReportingLine(worker, workersById[worker.manager_id], today);
    expectValidJobPeriods(worker, periodsByWorkerId[worker.id], today);
  }
}
