-- One value can fill most of these columns, such as a sole manager, author or org unit. Statistics would then
-- make every lookup look unselective, and the plans that all tenants share would scan instead. A negative
-- n_distinct is a fraction of the rows: -0.1 stands for 10 rows per value.
ALTER TABLE org_units ALTER parent_id SET (n_distinct = -0.1);
ALTER TABLE workers ALTER manager_id SET (n_distinct = -0.1), ALTER org_unit_id SET (n_distinct = -0.01);
ALTER TABLE job_periods ALTER manager_id SET (n_distinct = -0.1), ALTER org_unit_id SET (n_distinct = -0.01);
ALTER TABLE worker_facts ALTER org_unit_id SET (n_distinct = -0.01);
ALTER TABLE talent_ratings ALTER rated_by SET (n_distinct = -0.1);
ALTER TABLE time_off_requests ALTER approver_id SET (n_distinct = -0.1), ALTER assignee_id SET (n_distinct = -0.1);
ALTER TABLE feedback ALTER author_id SET (n_distinct = -0.1);
ALTER TABLE private_notes ALTER author_id SET (n_distinct = -0.1);
ALTER TABLE audit_entries ALTER actor_id SET (n_distinct = -0.1);

-- Statistics of empty tables would give plans that scan.
DO $$
BEGIN
  IF EXISTS (SELECT FROM workers OFFSET 100) THEN
    ANALYZE org_units, workers, job_periods, worker_facts;
  END IF;
END $$;

-- The requests that have waited long enough for a reminder.
CREATE INDEX time_off_requests_overdue ON time_off_requests (tenant_id, worker_id) WHERE status = 'pending' AND reminded;
