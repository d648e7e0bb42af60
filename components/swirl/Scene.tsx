import { memo, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { SwirlView } from '@/domain/api/swirl';
import { useTextScale } from '@/hooks/useTextScaledLength';
import { convertPolarToPoint } from '@/utils/dial';
import type { RingEntry } from '@/utils/ringEntries';
import { calculateSwirlGeometry, getNodeAngle, type Size } from '@/utils/swirlGeometry';
import { Hub } from './Hub';
import type { NodeActions } from './nodePress';
import { Orbits } from './Orbits';
import { Readout } from './Readout';
import { ReportRing } from './ReportRing';
import { getViewRelation, usePresence, type DiscPose } from './transitions';
import { useBrowserDialControls } from './useBrowserDialControls';
import { useDial } from './useDial';

const BROWSER_KEYBOARD_PROPS = Platform.select({
  web: {
    tabIndex: 0,
    'aria-label': 'Dial. Left and Right choose a report, Enter centers them, and Up goes to the manager.',
  } as const,
});

export interface SceneContent {
  view: SwirlView;
  entries: RingEntry[];
  isCenterHighlighted: boolean;
}

interface SceneProps extends SceneContent {
  canvas: Size;
  /** The view that this one replaces or is replaced by, during a transition. */
  otherView: SwirlView | undefined;
  isLeaving: boolean;
  anchor: SharedValue<DiscPose>;
  actions: NodeActions;
}

/** One page of one center's ring, with its own rotation. */
export const Scene = memo(function Scene({
  view,
  entries,
  isCenterHighlighted,
  canvas,
  otherView,
  isLeaving,
  anchor,
  actions,
}: SceneProps): ReactElement {
  const userTextScale = useTextScale();
  const geometry = useMemo(
    () => calculateSwirlGeometry(canvas, entries.length, userTextScale),
    [canvas, entries.length, userTextScale],
  );
  const { textScale } = geometry.node;
  const dial = useDial(
    { width: canvas.width, height: canvas.height - geometry.topInset },
    geometry.detentAngle,
  );
  const { rotation } = dial;
  const presence = usePresence(isLeaving);
  const motion = { relation: getViewRelation(view, otherView), rotation, presence, anchor };
  const controlsRef = useBrowserDialControls({
    dial,
    stepAngle: geometry.stepAngle,
    isEnabled: !isLeaving,
    onGoUp: () => view.center && actions.onCenter(view.managers.at(-1)?.id),
  });

  const otherCenterId = otherView?.center?.id;
  const anchorIndex = view.items.findIndex(({ id }) => id === otherCenterId);
  useLayoutEffect(() => {
    if (anchorIndex === -1) return;
    const angle = getNodeAngle(geometry, anchorIndex) + rotation.get();
    anchor.set({ ...convertPolarToPoint(angle, geometry.ringRadius), size: geometry.node.disc.width });
  }, [anchor, anchorIndex, geometry, rotation]);

  const guardedActions = useMemo<NodeActions>(
    () => ({
      onCenter: (centerId) => !dial.isPressBlocked() && actions.onCenter(centerId),
      onOpenProfile: (workerId) => !dial.isPressBlocked() && actions.onOpenProfile(workerId),
    }),
    [dial, actions],
  );
  const isHubReplaced = isLeaving && view.center?.id === otherCenterId;

  return (
    <GestureDetector gesture={dial.gesture}>
      <View
        collapsable={false}
        className="absolute inset-x-0 bottom-0"
        style={{ top: geometry.topInset, pointerEvents: isLeaving ? 'none' : 'auto' }}
      >
        <View
          ref={controlsRef}
          role="group"
          {...BROWSER_KEYBOARD_PROPS}
          aria-hidden={isLeaving}
          className="flex-1 rounded-card web:cursor-grab web:-outline-offset-2"
        >
          <Orbits entries={entries} geometry={geometry} motion={motion} />
          {geometry.readout && !isLeaving && (
            <Readout entries={entries} box={geometry.readout} textScale={textScale} rotation={rotation} />
          )}
          <ReportRing
            entries={entries}
            geometry={geometry}
            motion={motion}
            centerOrgUnitId={view.center?.orgUnitId}
            otherCenterId={otherCenterId}
            actions={guardedActions}
          />
          {!isHubReplaced && (
            <Hub
              view={view}
              hub={geometry.hub}
              textScale={textScale}
              motion={motion}
              isCenterHighlighted={isCenterHighlighted}
              actions={guardedActions}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
});
