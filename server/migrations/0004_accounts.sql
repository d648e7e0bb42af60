ALTER TABLE tenants ADD COLUMN second_factor_requirement text NOT NULL DEFAULT 'optional'
  CHECK (second_factor_requirement IN ('optional', 'admins', 'managers', 'everyone'));

-- One row per sign-in. Deleting it ends the access and refresh tokens at once.
CREATE TABLE sessions (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  device_name text NOT NULL,
  has_second_factor boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The last token refresh. Other requests do not write it, so that reads stay read-only.
  last_used_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX sessions_by_worker ON sessions (tenant_id, worker_id);
CALL isolate_by_tenant('sessions');

-- Rotated tokens stay until their session ends, so that a replay is recognized.
CREATE TABLE refresh_tokens (
  tenant_id uuid NOT NULL,
  token_hash bytea NOT NULL,
  session_id uuid NOT NULL,
  rotated_at timestamptz(3),
  PRIMARY KEY (tenant_id, token_hash),
  FOREIGN KEY (tenant_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (tenant_id, session_id, rotated_at);
CALL isolate_by_tenant('refresh_tokens');

-- A worker has a row from their first invitation, password or sign-in on.
CREATE TABLE accounts (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  password_hash text,
  invited_at timestamptz(3),
  last_sign_in_at timestamptz(3),
  -- Codes go here, so that editing workers.email gives an admin no access to the account.
  last_sign_in_email text,
  -- The entryUUID or objectGUID of the first directory sign-in, in hex.
  directory_entry_id text,
  -- Set by the operator: this admin's local password works although the tenant has a directory.
  has_emergency_access boolean NOT NULL DEFAULT false,
  PRIMARY KEY (tenant_id, worker_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE UNIQUE INDEX accounts_by_directory_entry ON accounts (tenant_id, directory_entry_id)
  WHERE directory_entry_id IS NOT NULL;
CALL isolate_by_tenant('accounts');

-- Invitation and reset codes. A worker can have several; using one deletes them all.
CREATE TABLE password_codes (
  tenant_id uuid NOT NULL,
  code_hash bytea NOT NULL,
  worker_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, code_hash),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX password_codes_by_worker ON password_codes (tenant_id, worker_id);
CALL isolate_by_tenant('password_codes');

CREATE TABLE throttles (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  action text NOT NULL,
  -- The SHA-256 of an email address, a worker id or a client address.
  subject_hash bytea NOT NULL,
  attempt_count integer NOT NULL,
  blocked_until timestamptz(3),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, action, subject_hash)
);
CALL isolate_by_tenant('throttles');

CREATE TABLE directories (
  tenant_id uuid PRIMARY KEY REFERENCES tenants ON DELETE CASCADE,
  url text NOT NULL,
  search_base text NOT NULL,
  mail_attribute text NOT NULL,
  bind_dn text NOT NULL,
  encrypted_bind_password bytea NOT NULL,
  ca_certificate text
);
CALL isolate_by_tenant('directories');

CREATE TABLE second_factors (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  encrypted_key bytea NOT NULL,
  -- False from the start of enrollment until the first valid code.
  confirmed boolean NOT NULL DEFAULT false,
  -- The TOTP counter of the last accepted code. Only later codes are valid.
  last_used_counter integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, worker_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CALL isolate_by_tenant('second_factors');

CREATE TABLE recovery_codes (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  code_hash bytea NOT NULL,
  PRIMARY KEY (tenant_id, worker_id, code_hash),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES second_factors ON DELETE CASCADE
);
CALL isolate_by_tenant('recovery_codes');
