import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createCalendar } from '@/dev/company/calendar';
import { COMPANY_SHAPES, planCompany } from '@/dev/company/shapes';
import { writeCompany } from '@/dev/company/writeCompany';
import { planLarkfield } from '@/dev/demo/larkfield';
import { selectAssigneeId, selectDeciderIds } from '@/server/features/approvals/conditions';
import { runInTenant } from '@/server/platform/context';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { expectOrganizationInvariants } from '@/test/support/organizationInvariants';

const server = setUpServer();

/** Each query selects the rows that break one invariant. */
const buildViolationQueries = (tenantId: string, { today, timeZone, getTimestamp }) => ({
  managerNotEmployed: sql`
    SELECT period.id FROM job_periods period JOIN workers manager ON manager.id = period.manager_id
    WHERE period.valid_from < manager.hire_date OR period.valid_to > manager.exit_date`,
  payValidTo: sql`
    SELECT id FROM (
      SELECT id, valid_to, lead(effective_date, 1, 'infinity') OVER (PARTITION BY worker_id ORDER BY effective_date)
      FROM compensation_records) record
    WHERE valid_to <> lead`,
  ratingValidTo: sql`
    SELECT id FROM (
      SELECT id, valid_to_year, lead(year, 1, 9999) OVER (PARTITION BY worker_id ORDER BY year)
      FROM talent_ratings) rating
    WHERE valid_to_year <> lead`,
  totalHours: sql`
    SELECT id FROM time_off_requests
    WHERE total_hours_hundredths <> hours_per_day_hundredths * (
      SELECT count(*) FROM generate_series(0, end_date - start_date) AS day_offset
      WHERE extract(isodow FROM start_date + day_offset) < 6)`,
  overdrawnBalance: sql`
    SELECT worker_id FROM time_off_requests LEFT JOIN time_off_grants USING (worker_id, type_id, year)
    WHERE status IN ('pending', 'approved') GROUP BY worker_id, type_id, year, hours_hundredths
    HAVING sum(total_hours_hundredths) > coalesce(hours_hundredths, 0)`,
  requestOutsideEmployment: sql`
    SELECT request.id FROM time_off_requests request JOIN workers worker ON worker.id = worker_id
    WHERE start_date < hire_date OR end_date >= exit_date`,
  misroutedApproval: sql`
    SELECT request.id FROM time_off_requests request JOIN workers worker ON worker.id = worker_id
    WHERE status = 'pending' AND (
      assignee_id IS DISTINCT FROM ${selectAssigneeId(today)}
      OR ARRAY(SELECT unnest(${selectDeciderIds(tenantId, today)}) ORDER BY 1) <> ARRAY(
        SELECT recipient_id FROM notifications
        WHERE target_id = request.id AND kind = 'approvalRequested' ORDER BY 1))`,
  futureTimestamp: sql`
    SELECT created_at FROM (
      SELECT created_at FROM notifications UNION ALL SELECT created_at FROM audit_entries
      UNION ALL SELECT created_at FROM feedback UNION ALL SELECT created_at FROM private_notes) record
    WHERE created_at > ${getTimestamp(0)}`,
  writtenOutsideOfficeHours: sql`
    SELECT local_time FROM (SELECT created_at FROM feedback UNION ALL SELECT created_at FROM private_notes) record,
      LATERAL (SELECT created_at AT TIME ZONE ${timeZone} AS local_time) converted
    WHERE extract(isodow FROM local_time) > 5 OR local_time::time NOT BETWEEN '09:00' AND '17:00'`,
});

async function expectConsistentRows(plan) {
  const { pool } = server.services;
  const tenantId = await writeCompany(pool, plan);
  await expectOrganizationInvariants(server, tenantId, plan.calendar.today);
  await runInTenant(server.services, tenantId, async ({ db }) => {
    for (const [name, query] of Object.entries(buildViolationQueries(tenantId, plan.calendar))) {
      expect(await db.queryRows(query), name).toEqual([]);
    }
  });
}

function planShape(shape, size: number) {
  const calendar = createCalendar(new Date(`${TODAY}T09:00:00Z`), 'UTC');
  return planCompany({ code: shape, name: shape, shape, size, seed: 7, calendar, weeksPerRequest: 4 });
}

test.each(COMPANY_SHAPES)("a %s company obeys the server's invariants", (shape) =>
  expectConsistentRows(planShape(shape, 100)),
);

test("the demo company obeys the server's invariants when a fixed request spans the year end", () =>
  expectConsistentRows(planLarkfield(new Date('2029-12-31T00:05:00Z'))));

test('equal seeds give equal workers', () => {
  const listEmails = () => planShape('balanced', 50).workers.map(({ email }) => email);
  expect(listEmails()).toEqual(listEmails());
});

test('the wide shape has a manager with 5,000 active reports', () => {
  const { workers } = planShape('wide', 6000);
  expect(workers.filter(({ manager, exitDay }) => manager === workers[0] && !exitDay).length).toBe(5000);
});

test('the deep shape has 60 levels', () => {
  const getDepth = (worker) => (worker ? 1 + getDepth(worker.manager) : 0);
  expect(Math.max(...planShape('deep', 6000).workers.map(getDepth))).toBe(60);
});

test('the flat shape has no reporting lines', () => {
  expect(planShape('flat', 100).workers.some(({ manager }) => manager)).toBe(false);
});
