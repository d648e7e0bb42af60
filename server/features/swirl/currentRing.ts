import sql, { raw, type Sql } from 'sql-template-tag';
import type { RingPage, RingWorker } from '@/domain/api/swirl';
import { RING_PAGE_SIZE } from '@/domain/rules/swirl';
import { isActive, isBelowPath } from '@/server/features/workers/conditions';
import type { TenantContext } from '@/server/platform/context';

function isInOrgChart(alias: string, { tenantId, today }: TenantContext): Sql {
  return sql`${raw(alias)}.tenant_id = ${tenantId} AND ${raw(alias)}.org_unit_id IS NOT NULL AND ${isActive(alias, today)}`;
}

export async function loadCurrentRingPage(
  context: TenantContext,
  centerId: string,
  page: number,
): Promise<RingPage> {
  const { db, today } = context;
  const ringMembers = sql`FROM workers worker WHERE ${isInOrgChart('worker', context)} AND worker.manager_id = ${centerId}`;
  const countMembers = sql`SELECT count(*) FROM workers member WHERE ${isInOrgChart('member', context)}`;
  const [items, { total }] = await Promise.all([
    db.queryRows<RingWorker>(sql`
      SELECT worker.id, worker.first_name, worker.last_name, worker.job_title, worker.org_unit_id,
             (SELECT name FROM org_units WHERE tenant_id = worker.tenant_id AND id = worker.org_unit_id) AS org_unit_name,
             CASE WHEN worker.hire_date > ${today} THEN 'notStarted' ELSE 'employed' END AS employment,
             (${countMembers} AND member.manager_id = worker.id) AS report_count,
             (${countMembers} AND ${isBelowPath('member', sql`worker.path`)}) AS team_size
      FROM (
        SELECT * ${ringMembers} ORDER BY full_name, id
        LIMIT ${RING_PAGE_SIZE} OFFSET ${(page - 1) * RING_PAGE_SIZE}
      ) worker
      ORDER BY worker.full_name, worker.id`),
    db.queryRow<{ total: number }>(sql`SELECT count(*) AS total ${ringMembers}`),
  ]);
  return { items, total };
}
