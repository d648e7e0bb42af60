CREATE TABLE org_units (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  name text COLLATE "und-x-icu" NOT NULL,
  parent_id uuid,
  head_worker_id uuid,
  -- A deleted unit that job history still names is kept for past figures only.
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, parent_id) REFERENCES org_units
);
CREATE INDEX org_units_by_parent ON org_units (tenant_id, parent_id, name, id);
CREATE INDEX org_units_by_name ON org_units (tenant_id, name, id);
CREATE INDEX org_units_by_head ON org_units (tenant_id, head_worker_id);
CALL isolate_by_tenant('org_units');

CREATE TABLE workers (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  full_name text COLLATE "und-x-icu" NOT NULL GENERATED ALWAYS AS (first_name || ' ' || last_name) STORED,
  email text COLLATE "C" NOT NULL CHECK (email = lower(email)),
  job_title text NOT NULL,
  job_level smallint NOT NULL CHECK (job_level BETWEEN 1 AND 10),
  -- Null only for a tenant's first admin, until they are placed in a unit.
  org_unit_id uuid,
  manager_id uuid,
  -- The manager's path plus this worker's own segment, such as '1.4f.a3.'. A scope is a range of
  -- paths, and a text range keeps its index under row security, which ltree and LIKE do not.
  path text COLLATE "C" NOT NULL,
  location text NOT NULL,
  hire_date date NOT NULL,
  exit_date date CHECK (exit_date >= hire_date),
  user_enabled boolean NOT NULL,
  role text NOT NULL CHECK (role IN ('employee', 'manager', 'admin')),
  anonymized boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, email),
  FOREIGN KEY (tenant_id, org_unit_id) REFERENCES org_units,
  FOREIGN KEY (tenant_id, manager_id) REFERENCES workers
);
CREATE UNIQUE INDEX workers_by_path ON workers (tenant_id, path) INCLUDE (id, hire_date, exit_date, org_unit_id);
CREATE INDEX workers_by_manager ON workers (tenant_id, manager_id, full_name, id) INCLUDE (hire_date, exit_date, org_unit_id);
CREATE INDEX workers_by_org_unit ON workers (tenant_id, org_unit_id) INCLUDE (exit_date);
CREATE INDEX workers_by_name ON workers (tenant_id, full_name, id);
CALL isolate_by_tenant('workers');

ALTER TABLE org_units
  ADD FOREIGN KEY (tenant_id, head_worker_id) REFERENCES workers ON DELETE SET NULL (head_worker_id);

CREATE SEQUENCE worker_path_segments;
CREATE FUNCTION generate_path_segment() RETURNS text LANGUAGE sql
RETURN to_hex(nextval('worker_path_segments')) || '.';

-- An exit whose effects on reports, sessions and positions are still to be applied, on workers.exit_date.
CREATE TABLE scheduled_exits (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  -- Null moves the reports to the leaver's own manager.
  new_manager_id uuid,
  reopen_position boolean NOT NULL DEFAULT false,
  PRIMARY KEY (tenant_id, worker_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, new_manager_id) REFERENCES workers ON DELETE SET NULL (new_manager_id)
);
CALL isolate_by_tenant('scheduled_exits');

-- Dated job history. A worker is employed on day D when one row has valid_from <= D < valid_to.
-- A worker without an org unit has no row.
CREATE TABLE job_periods (
  tenant_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  worker_id uuid NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL DEFAULT 'infinity' CHECK (valid_to >= valid_from),
  -- valid_from is a hire date, and valid_to an exit date. Otherwise the bound is a job change.
  starts_with_hire boolean NOT NULL,
  ends_with_exit boolean NOT NULL DEFAULT false,
  job_level smallint NOT NULL,
  org_unit_id uuid NOT NULL,
  manager_id uuid,
  job_title text NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, org_unit_id) REFERENCES org_units,
  FOREIGN KEY (tenant_id, manager_id) REFERENCES workers ON DELETE SET NULL (manager_id)
);
CREATE INDEX job_periods_by_worker ON job_periods (tenant_id, worker_id, valid_from, valid_to)
  INCLUDE (id, org_unit_id, manager_id, job_level, starts_with_hire, ends_with_exit);
CREATE INDEX job_periods_by_org_unit ON job_periods (tenant_id, org_unit_id);
CREATE INDEX job_periods_by_manager ON job_periods (tenant_id, manager_id) INCLUDE (worker_id, valid_from, valid_to);
CALL isolate_by_tenant('job_periods');

-- Job periods that a changed hire or exit date left outside the employment. They count nowhere, and
-- return when the date is changed back, so that a mistyped date loses no history.
CREATE TABLE excluded_job_periods (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  job_level smallint NOT NULL,
  org_unit_id uuid NOT NULL,
  manager_id uuid,
  job_title text NOT NULL,
  PRIMARY KEY (tenant_id, worker_id, valid_from),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, org_unit_id) REFERENCES org_units,
  FOREIGN KEY (tenant_id, manager_id) REFERENCES workers ON DELETE SET NULL (manager_id)
);
CALL isolate_by_tenant('excluded_job_periods');

CREATE TABLE positions (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  org_unit_id uuid NOT NULL,
  title text COLLATE "und-x-icu" NOT NULL,
  job_level smallint NOT NULL CHECK (job_level BETWEEN 1 AND 10),
  state text NOT NULL CHECK (state IN ('open', 'filled', 'closed')),
  worker_id uuid,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, org_unit_id) REFERENCES org_units,
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE SET NULL (worker_id)
);
CREATE INDEX positions_by_org_unit ON positions (tenant_id, org_unit_id, state);
CREATE INDEX positions_by_worker ON positions (tenant_id, worker_id);
CREATE INDEX positions_by_title ON positions (tenant_id, title, id);
CREATE INDEX positions_by_state ON positions (tenant_id, state, title, id) INCLUDE (org_unit_id);
CALL isolate_by_tenant('positions');
