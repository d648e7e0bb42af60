import type { OrgUnit } from '@/domain/api/orgUnits';
import { MAX_HIERARCHY_DEPTH } from '@/domain/rules/organization';
import { formatCount } from '@/domain/rules/text';
import { loadWorker } from '@/server/features/workers/queries';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { countOpenPositions, countSubtreeLevels, loadOrgUnit } from './queries';

/** `movedUnit` is undefined for a new unit. */
export async function assertValidParent(
  context: TenantContext,
  parentId: string,
  movedUnit?: OrgUnit,
): Promise<void> {
  const parent = await loadOrgUnit(context, parentId, 'parentId');
  const ancestors = [...parent.ancestors, parent];
  if (movedUnit && ancestors.some(({ id }) => id === movedUnit.id)) {
    throw new RuleError(
      'cycle',
      `${movedUnit.name} cannot be placed under itself or one of its own units. Choose a unit outside it.`,
      'parentId',
    );
  }
  const levelCount = movedUnit ? await countSubtreeLevels(context, movedUnit.id) : 1;
  if (ancestors.length + levelCount > MAX_HIERARCHY_DEPTH) {
    throw new RuleError(
      'too_deep',
      `Org units can go at most ${MAX_HIERARCHY_DEPTH} levels deep. Choose a unit higher up.`,
      'parentId',
    );
  }
}

export async function assertValidHead(context: TenantContext, headWorkerId: string): Promise<void> {
  const head = await loadWorker(context, headWorkerId, 'headWorkerId');
  if (head.status === 'inactive') {
    throw new RuleError(
      'inactive_head',
      `${head.fullName} has left. Choose an active worker.`,
      'headWorkerId',
    );
  }
}

export async function assertOrgUnitUnused(context: TenantContext, unit: OrgUnit): Promise<void> {
  const openPositionCount = await countOpenPositions(context, unit.id);
  const usages = [
    { count: unit.workerCount, noun: 'active worker', resolutionHint: 'Move or deactivate its workers.' },
    { count: openPositionCount, noun: 'open position', resolutionHint: 'Move or close its open positions.' },
    { count: unit.childCount, noun: 'sub-unit', resolutionHint: 'Move or delete its sub-units.' },
  ].filter(({ count }) => count > 0);
  if (usages.length === 0) return;
  const causes = new Intl.ListFormat('en-GB').format(
    usages.map(({ count, noun }) => formatCount(count, noun)),
  );
  const resolutionHints = usages.map(({ resolutionHint }) => resolutionHint).join(' ');
  throw new RuleError('in_use', `${unit.name} still has ${causes}. ${resolutionHints}`);
}
