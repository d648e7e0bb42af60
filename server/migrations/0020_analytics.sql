-- Covering indexes in worker order. A team's figures are index-only lookups, and a whole tenant's are
-- joins that read none of the other tenants' rows.
DROP INDEX job_periods_by_worker;
CREATE INDEX job_periods_by_worker ON job_periods (tenant_id, worker_id, valid_from, valid_to)
  INCLUDE (id, org_unit_id, manager_id, job_level, starts_with_hire, ends_with_exit);

CREATE INDEX compensation_records_by_validity
  ON compensation_records (tenant_id, worker_id, effective_date, valid_to)
  INCLUDE (base_salary_hundredths, compa_ratio_hundredths, currency);

CREATE INDEX talent_ratings_by_validity ON talent_ratings (tenant_id, worker_id, year, valid_to_year)
  INCLUDE (performance, potential);

CREATE INDEX time_off_requests_live_by_worker ON time_off_requests (tenant_id, worker_id, end_date)
  INCLUDE (start_date, status) WHERE status IN ('pending', 'approved');

CREATE INDEX feedback_by_recency ON feedback (tenant_id, worker_id, created_at) INCLUDE (visibility);

-- The sort orders of long lists.
CREATE INDEX compensation_records_by_ratio ON compensation_records (tenant_id, compa_ratio_hundredths, worker_id)
  INCLUDE (base_salary_hundredths, effective_date, valid_to, currency);
CREATE INDEX compensation_records_by_salary ON compensation_records (tenant_id, base_salary_hundredths, worker_id)
  INCLUDE (effective_date, valid_to, currency);

CREATE INDEX positions_open ON positions (tenant_id, title, id) INCLUDE (org_unit_id) WHERE state = 'open';
