-- Folds a typed name for comparison, ignoring case, accents, and the spaces and punctuation between words.
CREATE FUNCTION fold_label(label text) RETURNS text LANGUAGE sql STABLE
RETURN btrim(regexp_replace(fold_text(label), '[\s,.-]+', ' ', 'g'));

CREATE TABLE time_off_types (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  name text COLLATE "und-x-icu" NOT NULL,
  active boolean NOT NULL,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id)
);
CALL isolate_by_tenant('time_off_types');

CREATE TABLE time_off_grants (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  type_id uuid NOT NULL,
  year smallint NOT NULL,
  hours_hundredths integer NOT NULL CHECK (hours_hundredths >= 0),
  -- The part of the hours that came from the previous year. Copying to the next year leaves it out.
  carry_over_hundredths integer NOT NULL DEFAULT 0 CHECK (carry_over_hundredths BETWEEN 0 AND hours_hundredths),
  -- Up to this cap, the carry-over follows later requests of the previous year.
  carry_over_cap_hundredths integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, worker_id, year, type_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, type_id) REFERENCES time_off_types
);
CREATE INDEX time_off_grants_by_type ON time_off_grants (tenant_id, type_id, year, worker_id);
CALL isolate_by_tenant('time_off_grants');

-- The reply to each bulk action, which a repeat with the same client id gets again.
CREATE TABLE bulk_grant_results (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  result jsonb NOT NULL,
  PRIMARY KEY (tenant_id, id)
);
CALL isolate_by_tenant('bulk_grant_results');

-- Balances are derived from grants and requests, and never stored.
CREATE TABLE time_off_requests (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  type_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  year smallint NOT NULL GENERATED ALWAYS AS (extract(year FROM start_date)) STORED,
  hours_per_day_hundredths integer NOT NULL CHECK (hours_per_day_hundredths > 0),
  total_hours_hundredths integer NOT NULL CHECK (total_hours_hundredths > 0),
  comment text,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'denied', 'cancelled')),
  -- The manager whose approvals list holds a pending request, or null for the admins' list. It is
  -- derived from the reporting lines, so that a list and its count read one index range.
  assignee_id uuid,
  -- Who decided.
  approver_id uuid,
  decision_reason text,
  created_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3),
  reminded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (tenant_id, id),
  CHECK (extract(year FROM end_date) = extract(year FROM start_date)),
  EXCLUDE USING gist (worker_id WITH =, tenant_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status IN ('pending', 'approved')),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, type_id) REFERENCES time_off_types,
  FOREIGN KEY (tenant_id, approver_id) REFERENCES workers ON DELETE SET NULL (approver_id)
);
CREATE INDEX time_off_requests_by_worker ON time_off_requests (tenant_id, worker_id, year, start_date)
  INCLUDE (end_date, total_hours_hundredths, type_id, status);
CREATE INDEX time_off_requests_by_type ON time_off_requests (tenant_id, type_id, worker_id, year)
  INCLUDE (total_hours_hundredths, status);
CREATE INDEX time_off_requests_by_approver ON time_off_requests (tenant_id, approver_id);
CREATE INDEX time_off_requests_by_date ON time_off_requests (tenant_id, end_date, start_date)
  INCLUDE (worker_id, status) WHERE status IN ('pending', 'approved');
CREATE INDEX time_off_requests_pending ON time_off_requests (tenant_id, assignee_id, created_at, start_date, id)
  INCLUDE (worker_id) WHERE status = 'pending';
CALL isolate_by_tenant('time_off_requests');

-- Finds the admins, who decide the requests that no manager holds.
CREATE INDEX workers_admins ON workers (tenant_id, full_name, id) WHERE role = 'admin';

CREATE TABLE public_holidays (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  name text NOT NULL,
  -- Null when the holiday applies to the whole tenant.
  location text,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id)
);
CREATE INDEX public_holidays_by_date ON public_holidays (tenant_id, date, id);
CALL isolate_by_tenant('public_holidays');
