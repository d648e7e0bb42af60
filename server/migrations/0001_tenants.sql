CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE FUNCTION get_current_tenant_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('orrery.tenant_id', true), '')::uuid;

-- Row security is not FORCEd, since that would break the owner's pg_dump and data migrations.
CREATE PROCEDURE isolate_by_tenant(target_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target_table);
  -- The subquery runs once per statement, and hides the tenant from a plan that all tenants share.
  EXECUTE format(
    'CREATE POLICY tenant_isolation ON %s USING (tenant_id = (SELECT get_current_tenant_id()))', target_table
  );
  -- A generic plan then expects the rows of the largest tenant instead of the average.
  EXECUTE format('ALTER TABLE %s ALTER tenant_id SET (n_distinct = 1)', target_table);
END $$;

CREATE TABLE tenants (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  time_zone text NOT NULL,
  suspended boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  -- Incremented by every write that can change an analytics figure; part of each cache key.
  data_version bigint NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);
ALTER TABLE tenants ENABLE ROW LEVEL SECURITY;
CREATE POLICY tenant_isolation ON tenants USING (id = (SELECT get_current_tenant_id()));

-- One row per create that carried a client id, so that a repeat is recognized.
CREATE TABLE idempotency_keys (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
);
CALL isolate_by_tenant('idempotency_keys');

-- The request role has no access to the job queue's schema.
-- One job per payload, in one statement. Jobs with a lower priority number run first.
CREATE FUNCTION enqueue_jobs(job_name text, payloads json[], priority integer) RETURNS void
LANGUAGE plpgsql STRICT SECURITY DEFINER SET search_path = pg_catalog AS $$
DECLARE
  -- More than a mail job uses, so that the job itself records its final failure.
  max_attempts CONSTANT smallint := 50;
BEGIN
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT (job_name, payload, NULL, NULL, max_attempts, NULL, priority, NULL)::graphile_worker.job_spec
    FROM unnest(payloads) AS payload
  ));
END $$;

-- Only a table's owner may analyze it.
CREATE FUNCTION refresh_statistics(target_table regclass) RETURNS void
LANGUAGE plpgsql STRICT SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  EXECUTE format('ANALYZE (SKIP_LOCKED) %s', target_table);
END $$;

-- The live job runners. Jobs that any other runner has locked are released.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
