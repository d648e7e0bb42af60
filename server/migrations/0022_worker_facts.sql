-- worker_facts is complete from this date on. Figures for earlier dates join its source tables.
-- 'infinity' stops the triggers from deriving facts, as during a bulk load.
ALTER TABLE tenants ADD COLUMN facts_start_date date NOT NULL DEFAULT '-infinity';

-- Each worker's job, pay and rating, already joined: one row for each range of days on which they are
-- employed and none of the three changes. The triggers below derive it in the writing transaction.
CREATE TABLE worker_facts (
  tenant_id uuid NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  worker_id uuid NOT NULL,
  job_period_id bigint NOT NULL,
  org_unit_id uuid NOT NULL,
  hire_date date NOT NULL,
  job_level smallint NOT NULL,
  manager_id uuid,
  rating_year smallint,
  performance smallint,
  potential smallint,
  previous_performance smallint,
  previous_potential smallint,
  base_salary_hundredths bigint,
  compa_ratio_hundredths bigint,
  currency text COLLATE "C",
  path text COLLATE "C" NOT NULL,
  exit_date date,
  last_raise_date date,
  range_min_hundredths bigint,
  range_mid_hundredths bigint,
  range_max_hundredths bigint,
  full_name text COLLATE "und-x-icu" NOT NULL,
  job_title text NOT NULL,
  PRIMARY KEY (tenant_id, worker_id, valid_from),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CALL isolate_by_tenant('worker_facts');

CREATE FUNCTION insert_worker_facts(target_tenant_id uuid, target_worker_id uuid, start_date date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  WITH pay AS MATERIALIZED (
    SELECT * FROM compensation_records WHERE tenant_id = target_tenant_id AND worker_id = target_worker_id
  ), rating AS MATERIALIZED (
    SELECT year, performance, potential, make_date(year, 1, 1) AS valid_from, make_date(valid_to_year, 1, 1) AS valid_to
    FROM talent_ratings WHERE tenant_id = target_tenant_id AND worker_id = target_worker_id
  )
  INSERT INTO worker_facts
  SELECT job.tenant_id, day, lead(day, 1, job.valid_to) OVER (PARTITION BY job.id ORDER BY day), job.worker_id,
         job.id, job.org_unit_id, worker.hire_date, job.job_level, job.manager_id,
         rating.year, rating.performance, rating.potential, previous.performance, previous.potential,
         pay.base_salary_hundredths, pay.compa_ratio_hundredths, pay.currency, worker.path, worker.exit_date,
         pay.last_raise_date, pay.range_min_hundredths, pay.range_mid_hundredths, pay.range_max_hundredths,
         worker.full_name, job.job_title
  FROM workers worker
  JOIN job_periods job ON job.tenant_id = worker.tenant_id AND job.worker_id = worker.id
  JOIN LATERAL (
    SELECT greatest(job.valid_from, start_date) UNION SELECT effective_date FROM pay UNION SELECT valid_from FROM rating
  ) change (day) ON day >= greatest(job.valid_from, start_date) AND day < job.valid_to
  LEFT JOIN pay ON pay.effective_date <= day AND pay.valid_to > day
  LEFT JOIN rating ON rating.valid_from <= day AND rating.valid_to > day
  LEFT JOIN rating previous ON previous.valid_to = rating.valid_from
  WHERE worker.tenant_id = target_tenant_id AND worker.id = target_worker_id;
END $$;

CREATE FUNCTION refresh_worker_facts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  target_tenant_id CONSTANT uuid := coalesce(NEW.tenant_id, OLD.tenant_id);
  target_worker_id CONSTANT uuid := coalesce(NEW.worker_id, OLD.worker_id);
BEGIN
  -- One edit writes several rows of a worker, and at the commit one refresh covers them all.
  IF current_setting('orrery.refreshed_worker_id', true) = target_worker_id::text THEN
    RETURN NULL;
  END IF;
  PERFORM set_config('orrery.refreshed_worker_id', target_worker_id::text, true);
  DELETE FROM worker_facts WHERE tenant_id = target_tenant_id AND worker_id = target_worker_id;
  PERFORM insert_worker_facts(id, target_worker_id, facts_start_date) FROM tenants
  WHERE id = target_tenant_id AND facts_start_date < 'infinity';
  RETURN NULL;
END $$;

CREATE FUNCTION copy_worker_to_facts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE worker_facts
  SET (path, full_name, hire_date, exit_date) = (NEW.path, NEW.full_name, NEW.hire_date, NEW.exit_date)
  WHERE tenant_id = NEW.tenant_id AND worker_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_to_facts AFTER UPDATE ON workers FOR EACH ROW
  WHEN ((OLD.path, OLD.full_name, OLD.hire_date, OLD.exit_date)
    IS DISTINCT FROM (NEW.path, NEW.full_name, NEW.hire_date, NEW.exit_date))
  EXECUTE FUNCTION copy_worker_to_facts();

-- Deferred, because a worker's records overlap until the edit has set all their end dates.
CREATE CONSTRAINT TRIGGER refresh_facts AFTER INSERT OR UPDATE OR DELETE ON job_periods
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_worker_facts();
CREATE CONSTRAINT TRIGGER refresh_facts AFTER INSERT OR UPDATE OR DELETE ON compensation_records
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_worker_facts();
CREATE CONSTRAINT TRIGGER refresh_facts AFTER INSERT OR UPDATE OR DELETE ON talent_ratings
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_worker_facts();

UPDATE tenants SET facts_start_date = current_date - 1;
SELECT count(insert_worker_facts(tenant_id, workers.id, facts_start_date)) FROM workers JOIN tenants ON tenants.id = tenant_id;

-- Both predicates always hold. They keep a lookup by worker that is planned without statistics off these indexes.
CREATE INDEX worker_facts_by_path ON worker_facts (tenant_id, path) WHERE path IS NOT NULL;
CREATE INDEX worker_facts_by_org_unit ON worker_facts (tenant_id, org_unit_id) WHERE org_unit_id IS NOT NULL;
