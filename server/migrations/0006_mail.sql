CREATE TABLE mail_messages (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  worker_id uuid NOT NULL,
  kind text NOT NULL,
  recipient text NOT NULL,
  content jsonb NOT NULL,
  -- The other worker whose name is in content, so that anonymization can find the text.
  mentioned_worker_id uuid,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'retrying', 'sent', 'failed')),
  last_error text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX mail_messages_by_worker ON mail_messages (tenant_id, worker_id, created_at);
CREATE INDEX mail_messages_undelivered ON mail_messages (tenant_id, created_at, id)
  WHERE status IN ('retrying', 'failed');
CREATE INDEX mail_messages_by_mention ON mail_messages (tenant_id, mentioned_worker_id)
  WHERE mentioned_worker_id IS NOT NULL;
CALL isolate_by_tenant('mail_messages');
