// Owners and superusers skip row security, so requests run as a plain role. A role belongs to the cluster
// and is missing from a dump, so every `migrate` sets it up again instead of a one-time migration.

/** Another database in the cluster may create the role or the membership at the same moment. */
export const CREATE_REQUEST_ROLE = `
  DO $$
  BEGIN
    IF to_regrole('orrery_request') IS NULL THEN
      CREATE ROLE orrery_request NOLOGIN;
    END IF;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
  END $$;

  DO $$
  BEGIN
    IF NOT pg_has_role('orrery_request', 'USAGE') THEN
      GRANT orrery_request TO CURRENT_USER;
    END IF;
  EXCEPTION WHEN unique_violation THEN NULL;
  END $$`;

/** A table without the tenant policy gets no grant, so that a forgotten policy fails closed. */
export const GRANT_REQUEST_PRIVILEGES = `
  GRANT USAGE ON SCHEMA public TO orrery_request;
  GRANT USAGE ON SEQUENCE worker_path_segments TO orrery_request;
  GRANT SELECT, UPDATE (name, time_zone, second_factor_requirement, version, data_version, facts_start_date)
    ON tenants TO orrery_request;
  REVOKE ALL ON FUNCTION enqueue_jobs, refresh_statistics, find_audit_entries_mentioning FROM PUBLIC;
  GRANT EXECUTE ON FUNCTION enqueue_jobs, refresh_statistics, find_audit_entries_mentioning TO orrery_request;

  DO $$
  DECLARE
    tenant_table regclass;
  BEGIN
    FOR tenant_table IN
      SELECT polrelid FROM pg_policy WHERE polname = 'tenant_isolation' AND polrelid <> 'tenants'::regclass
    LOOP
      EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO orrery_request', tenant_table);
    END LOOP;
  END $$`;
