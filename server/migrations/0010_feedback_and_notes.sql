CREATE TABLE feedback (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  author_id uuid NOT NULL CHECK (author_id <> worker_id),
  body text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('workerAndManager', 'managerOnly')),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, author_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX feedback_by_worker ON feedback (tenant_id, worker_id, created_at, id) INCLUDE (visibility);
CREATE INDEX feedback_by_author ON feedback (tenant_id, author_id, created_at, id);
CALL isolate_by_tenant('feedback');

CREATE TABLE private_notes (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  worker_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, author_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX private_notes_by_worker ON private_notes (tenant_id, worker_id, author_id, created_at, id);
CREATE INDEX private_notes_by_author ON private_notes (tenant_id, author_id, created_at, id);
CALL isolate_by_tenant('private_notes');
