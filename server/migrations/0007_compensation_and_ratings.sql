-- Amounts are annual, in hundredths of the currency.
CREATE TABLE compensation_records (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  effective_date date NOT NULL,
  -- The next record's effective_date. The record applies on day D when effective_date <= D < valid_to.
  valid_to date NOT NULL DEFAULT 'infinity',
  -- The effective_date of the latest record up to this one that raised the salary.
  last_raise_date date NOT NULL DEFAULT 'infinity',
  base_salary_hundredths bigint NOT NULL CHECK (base_salary_hundredths > 0),
  range_min_hundredths bigint NOT NULL CHECK (range_min_hundredths > 0),
  range_mid_hundredths bigint NOT NULL CHECK (range_mid_hundredths >= range_min_hundredths),
  range_max_hundredths bigint NOT NULL CHECK (range_max_hundredths >= range_mid_hundredths),
  -- Salary divided by midpoint, rounded half up in integer arithmetic.
  compa_ratio_hundredths bigint NOT NULL GENERATED ALWAYS AS (
    (200 * base_salary_hundredths + range_mid_hundredths) / (2 * range_mid_hundredths)
  ) STORED,
  version integer NOT NULL DEFAULT 1,
  currency text COLLATE "C" NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, worker_id, effective_date),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX compensation_records_by_date ON compensation_records (tenant_id, effective_date, worker_id);
CALL isolate_by_tenant('compensation_records');

CREATE TABLE talent_ratings (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  year smallint NOT NULL,
  -- The next rating's year. The rating is the latest in year Y when year <= Y < valid_to_year.
  valid_to_year smallint NOT NULL DEFAULT 9999,
  performance smallint NOT NULL CHECK (performance BETWEEN 1 AND 3),
  potential smallint NOT NULL CHECK (potential BETWEEN 1 AND 3),
  rated_by uuid,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, worker_id, year),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, rated_by) REFERENCES workers ON DELETE SET NULL (rated_by)
);
CREATE INDEX talent_ratings_by_year ON talent_ratings (tenant_id, year, worker_id);
CREATE INDEX talent_ratings_by_rater ON talent_ratings (tenant_id, rated_by);
CALL isolate_by_tenant('talent_ratings');
