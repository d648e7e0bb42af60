-- actor_id and worker_id have no foreign key, because entries outlive a deleted worker.
CREATE TABLE audit_entries (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- The API shows only this id, because a gap in the sequence would reveal an entry that is hidden.
  public_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Null for the operator and for scheduled jobs.
  actor_id uuid,
  -- The worker whom the changed record is about, if any.
  worker_id uuid,
  entity_type text NOT NULL,
  entity_id uuid,
  action text NOT NULL,
  before jsonb,
  after jsonb,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
);
CREATE INDEX audit_entries_by_time ON audit_entries (tenant_id, created_at, id);
CREATE INDEX audit_entries_by_type ON audit_entries (tenant_id, entity_type, created_at, id);
CREATE INDEX audit_entries_by_worker ON audit_entries (tenant_id, worker_id, created_at, id);
CREATE INDEX audit_entries_by_actor ON audit_entries (tenant_id, actor_id, created_at, id);
CALL isolate_by_tenant('audit_entries');
