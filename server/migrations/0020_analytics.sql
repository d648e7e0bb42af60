-- Covering indexes in worker order. A team's figures are index-only lookups, and a whole tenant's are
-- joins that read none of the other tenants' rows.
CREATE INDEX compensation_records_by_validity
  ON compensation_records (tenant_id, worker_id, effective_date, valid_to)
  INCLUDE (base_salary_hundredths, compa_ratio_hundredths, currency);

CREATE INDEX talent_ratings_by_validity ON talent_ratings (tenant_id, worker_id, year, valid_to_year)
  INCLUDE (performance, potential);

-- The sort orders of long lists.
CREATE INDEX compensation_records_by_ratio ON compensation_records (tenant_id, compa_ratio_hundredths, worker_id)
  INCLUDE (base_salary_hundredths, effective_date, valid_to, currency);
CREATE INDEX compensation_records_by_salary ON compensation_records (tenant_id, base_salary_hundredths, worker_id)
  INCLUDE (effective_date, valid_to, currency);

CREATE INDEX positions_open ON positions (tenant_id, title, id) INCLUDE (org_unit_id) WHERE state = 'open';
