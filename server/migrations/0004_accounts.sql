-- One row per sign-in. Deleting it ends the access and refresh tokens at once.
CREATE TABLE sessions (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX sessions_by_worker ON sessions (tenant_id, worker_id);
CALL isolate_by_tenant('sessions');

-- A worker has a row from their first invitation, code or sign-in on.
CREATE TABLE accounts (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  password_hash text,
  invited_at timestamptz(3),
  last_sign_in_at timestamptz(3),
  -- Codes go here, so that editing workers.email gives an admin no way into the account.
  last_sign_in_email text,
  PRIMARY KEY (tenant_id, worker_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CALL isolate_by_tenant('accounts');
