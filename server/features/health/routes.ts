import sql from 'sql-template-tag';
import { healthRoutes } from '@/domain/api/health';
import { runInTransaction } from '@/server/platform/database';
import { definePublicEndpoint, type Endpoint } from '@/server/platform/endpoint';

export const healthEndpoints: Endpoint[] = [
  definePublicEndpoint(
    healthRoutes.checkHealth,
    async ({ services }) => {
      await runInTransaction(services.pool, { tenantId: null }, (db) => db.execute(sql`SELECT 1`));
      return { status: 'ok' as const };
    },
    // A load balancer would treat a 429 as an outage.
    { isRateLimited: false },
  ),
];
