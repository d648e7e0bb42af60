import { useIsFetching } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FirstRecordPrompt } from '@/components/admin/frame/RecordList';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { QueryPages } from '@/components/query/QueryPages';
import { SkeletonRows } from '@/components/Skeleton';
import { orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import { formatCount } from '@/domain/rules/text';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { usePagedRouteQuery, useRouteQuery } from '@/hooks/useRouteQuery';
import { buildQueryKey } from '@/lib/queryClient';

export const INDENT_WIDTH = 22;

interface TreePosition {
  depth: number;
  /** Deeper levels would leave no room for names, so their rows name the parent instead. */
  maxIndentedDepth: number;
  selectedUnit: OrgUnit | undefined;
  scrollToRow: (row: View) => void;
}

/** Fills a row, and scrolls to it once, when no branch is left to load and move it. */
function ScrollAnchor({ scrollToRow }: Pick<TreePosition, 'scrollToRow'>): ReactElement {
  const isTreeLoading = useIsFetching({ queryKey: buildQueryKey(orgUnitRoutes.listChildOrgUnits) }) > 0;
  const anchorRef = useRef<View>(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (isTreeLoading || hasScrolled.current || !anchorRef.current) return;
    hasScrolled.current = true;
    scrollToRow(anchorRef.current);
  }, [isTreeLoading, scrollToRow]);
  return <View ref={anchorRef} collapsable={false} className="pointer-events-none absolute inset-0" />;
}

function OrgUnitNode({ unit, ...position }: TreePosition & { unit: OrgUnit }): ReactElement {
  const { depth, maxIndentedDepth, selectedUnit, scrollToRow } = position;
  const { selectedId, selectRecord } = useAdminLocation();
  const [isExpanded, setIsExpanded] = useState(depth === 0);
  const containsSelection = selectedUnit?.ancestors.some(({ id }) => id === unit.id) ?? false;
  const [containedSelection, setContainedSelection] = useState(false);
  if (containsSelection !== containedSelection) {
    setContainedSelection(containsSelection);
    if (containsSelection) setIsExpanded(true);
  }

  const hasChildren = unit.childCount > 0;
  const details = compact([
    depth > maxIndentedDepth && `In ${unit.ancestors.at(-1)?.name}`,
    formatCount(unit.workerCount, 'worker'),
    unit.headWorkerName,
  ]);
  return (
    <>
      <View className="flex-row items-center gap-2.5">
        {unit.id === selectedId && <ScrollAnchor scrollToRow={scrollToRow} />}
        {hasChildren ? (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
            label={`Units in ${unit.name}`}
            aria-expanded={isExpanded}
            color="primary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <View className="w-target items-center">
            <View className="h-1.5 w-1.5 rounded-full bg-control-off" />
          </View>
        )}
        <View className="flex-1">
          <ListRow
            title={unit.name}
            subtitle={details.join(' · ')}
            selected={unit.id === selectedId}
            onPress={() => selectRecord(unit.id)}
          />
        </View>
      </View>
      {hasChildren && isExpanded && (
        <View className={depth < maxIndentedDepth ? 'ml-[21px] border-l border-border' : ''}>
          <OrgUnitBranch {...position} parentId={unit.id} depth={depth + 1} />
        </View>
      )}
    </>
  );
}

/** The id of the child of `parentId` that is `selectedUnit` or lies above it. */
function findChildIdOnPath(
  parentId: string | undefined,
  { depth, selectedUnit }: TreePosition,
): string | undefined {
  const path = selectedUnit ? [...selectedUnit.ancestors, selectedUnit] : [];
  return path[depth - 1]?.id === parentId ? path[depth]?.id : undefined;
}

/** The units directly below `parentId`. The one that leads to the selection shows even if its page has not loaded. */
export function OrgUnitBranch({ parentId, ...position }: TreePosition & { parentId?: string }): ReactElement {
  const units = usePagedRouteQuery(orgUnitRoutes.listChildOrgUnits, { query: { parentId } });
  const pathChildId = findChildIdOnPath(parentId, position) ?? '';
  const isPathChildOnLaterPage =
    pathChildId !== '' && units.hasNextPage && !units.data?.items.some(({ id }) => id === pathChildId);
  const pathChild = useRouteQuery(
    orgUnitRoutes.getOrgUnit,
    { params: { id: pathChildId } },
    { enabled: isPathChildOnLaterPage },
  );
  return (
    <QueryPages
      query={units}
      skeleton={<SkeletonRows count={parentId ? 1 : 6} />}
      empty={parentId ? undefined : <FirstRecordPrompt />}
    >
      {(items) =>
        compact([...items, isPathChildOnLaterPage && pathChild.data]).map((unit) => (
          <OrgUnitNode key={unit.id} unit={unit} {...position} />
        ))
      }
    </QueryPages>
  );
}
