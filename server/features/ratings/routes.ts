import isEqual from 'lodash/isEqual';
import { ratingFields, ratingRoutes } from '@/domain/api/ratings';
import { canReadPayAndRatings } from '@/domain/rules/permissions';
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
  listWorkerRatings,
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
  await Promise.all([
    recomputeRatingValidity(context, workerId),
    writeAuditEntry(context, { ...change, entityType: 'rating', workerId }),
  ]);
}

export const ratingEndpoints: Endpoint[] = [
  defineEndpoint(ratingRoutes.listWorkerRatings, async (context, { params, query }) => {
    await authorizeForWorker(context, params.id, canReadPayAndRatings);
    return listWorkerRatings(context, params.id, query);
  }),

  defineEndpoint(ratingRoutes.createRating, async (context, { params: { id: workerId }, body }) => {
    await lockOrganization(context);
    await authorizeForWorker(context, workerId, canReadPayAndRatings);
    const { id, isRepeat } = await reserveRecordId(context, 'rating', { ...body, workerId });
    if (isRepeat) return loadRating(context, id);

    await assertPeriodUnused(context, workerId, body.period);
    const rating = await insertRating(context, id, workerId, body);
    await applySideEffects(context, workerId, {
      entityId: id,
      action: 'created',
      after: ratingFields.parse(rating),
    });
    return rating;
  }),

  defineEndpoint(ratingRoutes.updateRating, async (context, { params: { id }, body }) => {
    const { version, ...changes } = body;
    await lockOrganization(context);
    const rating = await loadRating(context, id);
    assertCurrentVersion(rating, version);
    const before = ratingFields.parse(rating);
    const after = { ...before, ...changes };
    if (isEqual(before, after)) return rating;

    if (after.period !== before.period) await assertPeriodUnused(context, rating.workerId, after.period);
    const updatedRating = await updateRating(context, id, after);
    await applySideEffects(context, rating.workerId, { entityId: id, action: 'updated', before, after });
    return updatedRating;
  }),

  defineEndpoint(ratingRoutes.deleteRating, async (context, { params: { id } }) => {
    await lockOrganization(context);
    const rating = await loadRating(context, id);
    await deleteRating(context, id);
    const before = ratingFields.parse(rating);
    await applySideEffects(context, rating.workerId, { entityId: id, action: 'deleted', before });
  }),
];
