import isEqual from 'lodash/isEqual';
import { ratingFields, ratingRoutes } from '@/domain/api/ratings';
import { canReadPayAndRatings } from '@/domain/rules/permissions';
import { alertOtherAdmins } from '@/server/features/inbox/adminAlerts';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { writeAuditEntry, type AuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import {
  deleteRating,
  hasRatingForPeriod,
  insertRating,
  listRatings,
  loadRating,
  recomputeRatingValidity,
  updateRating,
} from './queries';

async function assertPeriodUnused(context: ViewerContext, workerId: string, period: string): Promise<void> {
  if (await hasRatingForPeriod(context, workerId, period)) {
    const message = `This worker already has a rating for ${period}. Edit that one, or choose another year.`;
    throw new RuleError('duplicate_period', message, 'period');
  }
}

async function applySideEffects(
  context: ViewerContext,
  workerId: string,
  change: Omit<AuditEntry, 'entityType' | 'workerId'>,
): Promise<void> {
  recomputeRatingValidity(context, workerId);
  writeAuditEntry(context, { ...change, entityType: 'rating', workerId });
  await alertOtherAdmins(context, workerId, 'rating');
}

export const ratingEndpoints: Endpoint[] = [
  defineEndpoint(ratingRoutes.listRatings, async (context, { query }) => {
    if (query.workerId) await authorizeForWorker(context, query.workerId, canReadPayAndRatings, 'workerId');
    return listRatings(context, query);
  }),

  defineEndpoint(ratingRoutes.getRating, (context, { params }) => loadRating(context, params.id)),

  defineEndpoint(ratingRoutes.listWorkerRatings, async (context, { params, query }) => {
    await authorizeForWorker(context, params.id, canReadPayAndRatings);
    return listRatings(context, { ...query, workerId: params.id });
  }),

  defineEndpoint(ratingRoutes.createRating, async (context, { params: { id: workerId }, body }) => {
    lockOrganization(context);
    await authorizeForWorker(context, workerId, canReadPayAndRatings);
    const { id, isRepeat } = await reserveRecordId(context, 'rating', { ...body, workerId });
    if (!isRepeat) {
      const after = ratingFields.parse(body);
      await assertPeriodUnused(context, workerId, after.period);
      insertRating(context, id, workerId, after);
      await applySideEffects(context, workerId, { entityId: id, action: 'created', after });
    }
    return loadRating(context, id);
  }),

  defineEndpoint(ratingRoutes.updateRating, async (context, { params: { id }, body }) => {
    const { version, ...changes } = body;
    lockOrganization(context);
    const rating = await loadRating(context, id);
    assertCurrentVersion(rating, version);
    const before = ratingFields.parse(rating);
    const after = { ...before, ...changes };
    if (isEqual(before, after)) return rating;

    if (after.period !== before.period) await assertPeriodUnused(context, rating.workerId, after.period);
    updateRating(context, id, after);
    await applySideEffects(context, rating.workerId, { entityId: id, action: 'updated', before, after });
    return loadRating(context, id);
  }),

  defineEndpoint(ratingRoutes.deleteRating, async (context, { params: { id } }) => {
    lockOrganization(context);
    const rating = await loadRating(context, id);
    deleteRating(context, id);
    const before = ratingFields.parse(rating);
    await applySideEffects(context, rating.workerId, { entityId: id, action: 'deleted', before });
  }),
];
