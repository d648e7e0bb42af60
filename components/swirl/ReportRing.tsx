import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RingEntry } from '@/utils/ringEntries';
import type { SwirlGeometry } from '@/utils/swirlGeometry';
import type { NodeActions } from './nodePress';
import { ReportNode, type RingMotion } from './ReportNode';
import { useOutgoingValue } from './transitions';

interface ReportRingProps {
  entries: RingEntry[];
  geometry: SwirlGeometry;
  motion: RingMotion;
  centerOrgUnitId: string | undefined;
  otherCenterId: string | undefined;
  actions: NodeActions;
}

/** When the members change, as in time travel, leavers stay mounted until they have moved out. */
export function ReportRing({
  entries,
  geometry,
  otherCenterId,
  ...nodeProps
}: ReportRingProps): ReactElement {
  const nodes = useMemo(
    () => entries.map((entry, index) => ({ entry, index, geometry })),
    [entries, geometry],
  );
  const workerIds = entries.map(({ worker }) => worker.id);
  const previousNodes = useOutgoingValue(nodes, workerIds.join());
  const leavingNodes = previousNodes?.filter(({ entry }) => !workerIds.includes(entry.worker.id)) ?? [];
  return (
    <View role="list" aria-label="Direct reports" style={StyleSheet.absoluteFill}>
      {[...nodes, ...leavingNodes].map((node) => (
        <ReportNode
          key={node.entry.worker.id}
          {...node}
          {...nodeProps}
          isOtherCenter={node.entry.worker.id === otherCenterId}
          isJoining={previousNodes !== undefined}
          isLeaving={leavingNodes.includes(node)}
        />
      ))}
    </View>
  );
}
