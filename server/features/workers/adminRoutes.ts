import isEqual from 'lodash/isEqual';
import type { ExitPlan } from '@/domain/api/roster';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { formatLongDate } from '@/domain/rules/dates';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { anonymizeWorker } from './anonymization';
import { createWorker } from './creation';
import { deleteWorker } from './deletion';
import { editWorker } from './edits';
import { findExitPlan, loadEligibleSuccessor } from './exitPlans';
import { beginWorkerWrite } from './exits';
import { loadWorker, type WorkerRow } from './queries';
import { moveReports, planTeamMove } from './teamMoves';

const DEFAULT_EXIT_PLAN: ExitPlan = { newManagerId: null, newManagerName: null, reopenPosition: false };

async function loadWorkerForWrite(
  context: TenantContext,
  id: string,
  version?: number | null,
): Promise<WorkerRow> {
  await beginWorkerWrite(context);
  const worker = await loadWorker(context, id);
  assertCurrentVersion(worker, version);
  return worker;
}

export const workerAdminEndpoints: Endpoint[] = [
  defineEndpoint(workerAdminRoutes.createWorker, (context, { body }) => createWorker(context, body)),

  defineEndpoint(workerAdminRoutes.updateWorker, async (context, { params, body }) => {
    const { version, correction, role, userEnabled, ...fields } = body;
    return editWorker(context, await loadWorkerForWrite(context, params.id, version), {
      action: correction ? 'corrected' : 'updated',
      changes: { ...fields, role: role ?? undefined, userEnabled: userEnabled ?? undefined },
    });
  }),

  defineEndpoint(workerAdminRoutes.deactivateWorker, async (context, { params, body }) => {
    const { exitDate, newManagerId = null, reopenPosition, version } = body;
    const worker = await loadWorkerForWrite(context, params.id, version);
    if (worker.status === 'inactive' && exitDate <= context.today) {
      // The exit has been applied, so only its date can still change.
      return editWorker(context, worker, { action: 'updated', changes: { exitDate } });
    }
    const successor = newManagerId
      ? await loadEligibleSuccessor(context, worker, newManagerId, exitDate)
      : undefined;
    const before = (await findExitPlan(context, worker.id)) ?? DEFAULT_EXIT_PLAN;
    const after = {
      newManagerId,
      newManagerName: successor?.fullName ?? null,
      reopenPosition: reopenPosition ?? false,
    };
    return editWorker(context, worker, {
      action: exitDate > context.today ? 'exitScheduled' : 'deactivated',
      changes: { exitDate },
      exitPlan: isEqual(before, after) ? undefined : { before, after },
    });
  }),

  defineEndpoint(workerAdminRoutes.withdrawDeactivation, async (context, { params }) => {
    const worker = await loadWorkerForWrite(context, params.id);
    await editWorker(context, worker, { action: 'exitWithdrawn', changes: { exitDate: null } });
  }),

  defineEndpoint(workerAdminRoutes.rehireWorker, async (context, { params, body }) => {
    const worker = await loadWorkerForWrite(context, params.id, body.version);
    if (worker.status === 'active') {
      const message = worker.exitDate
        ? `${worker.fullName} does not leave until ${formatLongDate(worker.exitDate)}. Withdraw the exit, or rehire them once they have left.`
        : `${worker.fullName} is already active. To change the hire date, edit the worker.`;
      throw new RuleError('still_active', message);
    }
    return editWorker(context, worker, {
      action: 'rehired',
      changes: {
        hireDate: body.hireDate,
        exitDate: null,
        managerId: body.managerId,
        orgUnitId: body.orgUnitId ?? undefined,
        jobTitle: body.jobTitle ?? undefined,
        jobLevel: body.jobLevel ?? undefined,
      },
    });
  }),

  defineEndpoint(workerAdminRoutes.previewTeamMove, async (context, { params, query }) => {
    const { summary } = await planTeamMove(context, await loadWorker(context, params.id), query.newManagerId);
    return summary;
  }),

  defineEndpoint(workerAdminRoutes.moveTeam, async (context, { params, body }) => {
    const manager = await loadWorkerForWrite(context, params.id);
    const { move, summary } = await planTeamMove(context, manager, body.newManagerId);
    await moveReports(context, move);
    return summary;
  }),

  defineEndpoint(workerAdminRoutes.anonymizeWorker, async (context, { params }) => {
    await anonymizeWorker(context, await loadWorkerForWrite(context, params.id));
    return loadWorker(context, params.id);
  }),

  defineEndpoint(workerAdminRoutes.deleteWorker, async (context, { params }) =>
    deleteWorker(context, await loadWorkerForWrite(context, params.id)),
  ),
];
