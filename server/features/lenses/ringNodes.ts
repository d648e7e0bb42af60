// Assigns workers to the nodes of a ring page in one pass, by a binary search of their paths.
import sql, { type Sql } from 'sql-template-tag';
import type { RingNode } from '@/server/features/swirl/currentRing';
import { loadWorker } from '@/server/features/workers/queries';
import type { TenantContext } from '@/server/platform/context';

export interface PathGroup {
  /** The value of `selectPathBucket`. */
  pathBucket: number;
  count: number;
}

interface NodeGroups<Group> {
  workerId: string;
  /** The group of the node's own worker, if they are counted. */
  ownGroup: Group | undefined;
  /** The groups of that worker and of everyone below them. */
  branchGroups: Group[];
}

/** Three per node: its own path, and the lower and upper bounds of the paths below it. */
function listPathBounds(nodes: RingNode[]): string[] {
  return nodes.flatMap(({ path }) => [path, `${path} `, `${path}~`]).sort();
}

/** The position, from 1, of the last bound that is not above `worker.path`. */
export function selectPathBucket(nodes: RingNode[]): Sql {
  return sql`width_bucket(worker.path, ${listPathBounds(nodes)}::text[])`;
}

export function assignGroupsToNodes<Group extends PathGroup>(
  nodes: RingNode[],
  groups: Group[],
): NodeGroups<Group>[] {
  const bounds = listPathBounds(nodes);
  return nodes.map(({ id, path }) => {
    const ownBucket = bounds.indexOf(path) + 1;
    return {
      workerId: id,
      ownGroup: groups.find(({ pathBucket }) => pathBucket === ownBucket),
      branchGroups: groups.filter(
        ({ pathBucket }) => pathBucket === ownBucket || pathBucket === ownBucket + 1,
      ),
    };
  });
}

/** Undefined when the tenant is in the center. */
export async function loadCenterPath(
  context: TenantContext,
  centerId: string | undefined,
): Promise<string | undefined> {
  return centerId ? (await loadWorker(context, centerId, 'centerId')).path : undefined;
}
