import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { FirstRecordPrompt } from '@/components/admin/frame/RecordList';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SkeletonRows } from '@/components/Skeleton';
import { orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import { formatCount } from '@/domain/rules/text';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';

// Deeper levels would leave no room for names, so their rows name the parent instead.
const MAX_INDENTED_DEPTH = 5;

interface TreePosition {
  depth: number;
  selectedUnit: OrgUnit | undefined;
}

function OrgUnitNode({ unit, depth, selectedUnit }: TreePosition & { unit: OrgUnit }): ReactElement {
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
    depth > MAX_INDENTED_DEPTH && `In ${unit.ancestors.at(-1)?.name}`,
    formatCount(unit.workerCount, 'worker'),
    unit.headWorkerName,
  ]);
  return (
    <>
      <View className="flex-row items-center gap-2.5">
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
        <View className={depth < MAX_INDENTED_DEPTH ? 'ml-[21px] border-l border-border' : ''}>
          <OrgUnitBranch parentId={unit.id} depth={depth + 1} selectedUnit={selectedUnit} />
        </View>
      )}
    </>
  );
}

function OrgUnitBranch({ parentId, ...position }: TreePosition & { parentId?: string }): ReactElement {
  const units = usePagedRouteQuery(orgUnitRoutes.listChildOrgUnits, { query: { parentId } });
  return (
    <QueryContent query={units} skeleton={<SkeletonRows count={parentId ? 1 : 6} />}>
      {({ items }) => (
        <>
          {items.length === 0 && !parentId && <FirstRecordPrompt />}
          {items.map((unit) => (
            <OrgUnitNode key={unit.id} unit={unit} {...position} />
          ))}
          {units.hasNextPage && (
            <Button
              variant="link"
              label="Show more units"
              loading={units.isFetchingNextPage}
              onPress={units.loadNextPage}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

/** Loads each branch when it is expanded, and expands the branches above `selectedUnit`. */
export function OrgUnitTree({ selectedUnit }: Pick<TreePosition, 'selectedUnit'>): ReactElement {
  const scrollViewProps = useScrollViewProps();
  return (
    <ScrollView {...scrollViewProps} className="flex-1" contentContainerClassName="pr-2.5">
      <OrgUnitBranch depth={0} selectedUnit={selectedUnit} />
    </ScrollView>
  );
}
