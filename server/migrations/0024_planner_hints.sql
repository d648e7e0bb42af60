-- A company with one parent of most units, or one manager of most workers, has statistics that make every
-- lookup by parent look unselective, and the plans that all tenants share would then avoid these indexes.
ALTER TABLE org_units ALTER parent_id SET (n_distinct = -0.1);
ALTER TABLE workers ALTER manager_id SET (n_distinct = -0.1);
ALTER TABLE job_periods ALTER manager_id SET (n_distinct = -0.1);
ANALYZE org_units, workers, job_periods;

-- The requests that have waited long enough for a reminder.
CREATE INDEX time_off_requests_overdue ON time_off_requests (tenant_id, worker_id) WHERE status = 'pending' AND reminded;
