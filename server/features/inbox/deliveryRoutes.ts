// The channels and devices on which a worker receives inbox items.
import sql from 'sql-template-tag';
import { inboxRoutes, NOTIFICATION_CATEGORIES, type NotificationPreference } from '@/domain/api/inbox';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';

export const inboxDeliveryEndpoints: Endpoint[] = [
  defineEndpoint(inboxRoutes.listPreferences, async ({ db, tenantId, viewer }) => {
    const storedPreferences = await db.queryRows<NotificationPreference>(sql`
      SELECT category, push_enabled, email_enabled FROM notification_preferences
      WHERE tenant_id = ${tenantId} AND worker_id = ${viewer.id}`);
    const items = NOTIFICATION_CATEGORIES.map((category) => ({
      category,
      pushEnabled: true,
      emailEnabled: true,
      ...storedPreferences.find((preference) => preference.category === category),
    }));
    return { items, nextCursor: null };
  }),

  defineEndpoint(inboxRoutes.updatePreference, ({ db, tenantId, viewer }, { params, body }) => {
    const { pushEnabled = null, emailEnabled = null } = body;
    return db.queryRow<NotificationPreference>(sql`
      INSERT INTO notification_preferences AS preference (tenant_id, worker_id, category, push_enabled, email_enabled)
      VALUES (${tenantId}, ${viewer.id}, ${params.category}, ${pushEnabled ?? true}, ${emailEnabled ?? true})
      ON CONFLICT (tenant_id, worker_id, category) DO UPDATE
        SET push_enabled = coalesce(${pushEnabled}, preference.push_enabled),
            email_enabled = coalesce(${emailEnabled}, preference.email_enabled)
      RETURNING category, push_enabled, email_enabled`);
  }),

  defineEndpoint(inboxRoutes.registerDevice, async ({ db, tenantId, now, viewer }, { body }) => {
    await db.execute(sql`
      INSERT INTO device_registrations (tenant_id, worker_id, installation_id, platform, updated_at)
      VALUES (${tenantId}, ${viewer.id}, ${body.installationId}, ${body.platform}, ${now})
      ON CONFLICT (tenant_id, installation_id) DO UPDATE
        SET worker_id = excluded.worker_id, platform = excluded.platform, updated_at = excluded.updated_at`);
  }),
];
