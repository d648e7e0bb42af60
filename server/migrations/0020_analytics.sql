-- Covering indexes in worker order. A team's figures are index-only lookups, and a whole tenant's are
-- joins that read none of the other tenants' rows.
CREATE INDEX compensation_records_by_validity
  ON compensation_records (tenant_id, worker_id, effective_date, valid_to)
  INCLUDE (base_salary_hundredths, compa_ratio_hundredths, currency);

CREATE INDEX talent_ratings_by_validity ON talent_ratings (tenant_id, worker_id, year, valid_to_year)
  INCLUDE (performance, potential);

-- The records in force on a recent date, without the years of history before them.
CREATE INDEX compensation_records_by_end ON compensation_records (tenant_id, valid_to)
  INCLUDE (worker_id, effective_date, last_raise_date, base_salary_hundredths, compa_ratio_hundredths,
           range_min_hundredths, range_mid_hundredths, range_max_hundredths, currency);
CREATE INDEX talent_ratings_by_end ON talent_ratings (tenant_id, valid_to_year, worker_id)
  INCLUDE (year, performance, potential);

-- The sort orders of long lists.
CREATE INDEX compensation_records_by_ratio ON compensation_records (tenant_id, compa_ratio_hundredths, worker_id)
  INCLUDE (base_salary_hundredths, effective_date, valid_to, currency);
CREATE INDEX compensation_records_by_salary ON compensation_records (tenant_id, base_salary_hundredths, worker_id)
  INCLUDE (effective_date, valid_to, currency);

-- Changes with every write to time off requests or feedback; part of the cache key of what depends on them.
CREATE TABLE activity_versions (
  tenant_id uuid PRIMARY KEY REFERENCES tenants ON DELETE CASCADE,
  transaction_id xid8 NOT NULL
);
CALL isolate_by_tenant('activity_versions');

CREATE FUNCTION update_activity_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO activity_versions AS activity VALUES (get_current_tenant_id(), pg_current_xact_id())
  ON CONFLICT (tenant_id) DO UPDATE SET transaction_id = excluded.transaction_id
  WHERE activity.transaction_id <> excluded.transaction_id;
  RETURN NULL;
END $$;

-- Deferred, so that the tenant's row is locked last and only during the commit.
CREATE CONSTRAINT TRIGGER update_activity_version AFTER INSERT OR UPDATE OR DELETE ON time_off_requests
  INITIALLY DEFERRED FOR EACH ROW WHEN (get_current_tenant_id() IS NOT NULL) EXECUTE FUNCTION update_activity_version();
CREATE CONSTRAINT TRIGGER update_activity_version AFTER INSERT OR UPDATE OR DELETE ON feedback
  INITIALLY DEFERRED FOR EACH ROW WHEN (get_current_tenant_id() IS NOT NULL) EXECUTE FUNCTION update_activity_version();
