/** Inserts workers with a job and pay by SQL, as the owner. `client` is a pool or one of its connections. */
export async function insertWorkers(client, tenantId: string, orgUnitId: string, workerCount: number) {
  await client.query(
    `WITH worker AS (
       INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, org_unit_id,
                            path, location, hire_date, user_enabled, role)
       SELECT $1, gen_random_uuid(), 'Worker', 'Number ' || number % 7, gen_random_uuid() || '@example.com',
              'Analyst', 1 + number % 9, $2, generate_path_segment(), 'Lisbon', '2020-01-06', true, 'employee'
       FROM generate_series(1, $3) number
       RETURNING *
     ), job AS (
       INSERT INTO job_periods (tenant_id, worker_id, valid_from, starts_with_hire, job_level, org_unit_id, job_title)
       SELECT tenant_id, id, hire_date, true, job_level, org_unit_id, job_title FROM worker
     )
     INSERT INTO compensation_records (tenant_id, id, worker_id, effective_date, currency, base_salary_hundredths,
                                       range_min_hundredths, range_mid_hundredths, range_max_hundredths)
     SELECT tenant_id, gen_random_uuid(), id, hire_date, 'EUR', job_level * 2000000, 4000000, 5000000, 7000000
     FROM worker`,
    [tenantId, orgUnitId, workerCount],
  );
}
