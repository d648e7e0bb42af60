CREATE TABLE notifications (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL,
  kind text NOT NULL,
  category text NOT NULL CHECK (category IN ('notification', 'alert', 'approval')),
  title text NOT NULL,
  body text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- The other worker whose name is in title or body, so that anonymization can find the text.
  mentioned_worker_id uuid,
  read boolean NOT NULL DEFAULT false,
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, recipient_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX notifications_by_recipient ON notifications (tenant_id, recipient_id, category, created_at, id);
CREATE INDEX notifications_unread ON notifications (tenant_id, recipient_id, category, created_at, id)
  WHERE NOT read AND NOT dismissed;
CREATE INDEX notifications_by_target ON notifications (tenant_id, target_id);
CREATE INDEX notifications_by_mention ON notifications (tenant_id, mentioned_worker_id)
  WHERE mentioned_worker_id IS NOT NULL;
CALL isolate_by_tenant('notifications');

-- A missing row means that both channels are enabled.
CREATE TABLE notification_preferences (
  tenant_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  category text NOT NULL CHECK (category IN ('notification', 'alert', 'approval')),
  push_enabled boolean NOT NULL DEFAULT true,
  email_enabled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (tenant_id, worker_id, category),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CALL isolate_by_tenant('notification_preferences');

CREATE TABLE device_registrations (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  worker_id uuid NOT NULL,
  installation_id text NOT NULL,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, installation_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX device_registrations_by_worker ON device_registrations (tenant_id, worker_id);
CALL isolate_by_tenant('device_registrations');
