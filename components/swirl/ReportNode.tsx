import { memo, useEffect, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { formatFullName } from '@/domain/rules/names';
import { convertPolarToPoint } from '@/utils/dial';
import { describeOverlay, describeRingWorker, type RingEntry } from '@/utils/ringEntries';
import { getNodeAngle, type SwirlGeometry } from '@/utils/swirlGeometry';
import { getCenteredSquareStyle, MOVING_LAYER_STYLE } from './boxStyles';
import { getNodePressProps, type NodeActions } from './nodePress';
import { ReportFace, type ReportFaceProps } from './ReportFace';
import { TRANSITION_TIMING, usePresence, type DiscPose, type ViewRelation } from './transitions';

const PIXEL_RATIO = PixelRatio.get();
// Joiners arrive from this far outside the ring, and leavers depart to there.
const JOINER_DISTANCE = 90;

/** Where a node is while its ring is absent, relative to its position on the ring. */
const ABSENT_POSES: Record<ViewRelation, { turn: number; radiusRatio: number; scale: number }> = {
  parent: { turn: 24, radiusRatio: 1.45, scale: 0.8 },
  child: { turn: -100, radiusRatio: 0, scale: 0.2 },
  earlierPage: { turn: -50, radiusRatio: 1, scale: 0.6 },
  laterPage: { turn: 50, radiusRatio: 1, scale: 0.6 },
  unrelated: { turn: -60, radiusRatio: 0.4, scale: 0.4 },
};

export interface RingMotion {
  relation: ViewRelation;
  rotation: SharedValue<number>;
  presence: SharedValue<number>;
  /** The position of the child view's center on the parent view's ring. */
  anchor: SharedValue<DiscPose>;
}

interface ReportButtonProps extends ReportFaceProps {
  disabled: boolean;
  actions: NodeActions;
}

const ReportButton = memo(function ReportButton({
  disabled,
  actions,
  ...faceProps
}: ReportButtonProps): ReactElement {
  const { entry } = faceProps;
  return (
    <Touchable
      {...getNodePressProps(actions, entry.worker.id)}
      aria-label={[
        formatFullName(entry.worker),
        ...describeRingWorker(entry.worker),
        ...describeOverlay(entry),
      ].join(', ')}
      disabled={disabled}
      // A ring unfolds from the tapped position.
      ignoresSecondTap
      className="flex-1 rounded-full"
    >
      <ReportFace {...faceProps} />
    </Touchable>
  );
});

interface ReportNodeProps {
  entry: RingEntry;
  index: number;
  geometry: SwirlGeometry;
  motion: RingMotion;
  centerOrgUnitId: string | undefined;
  /** The worker is the center of the transition's other view. */
  isOtherCenter: boolean;
  isJoining: boolean;
  isLeaving: boolean;
  actions: NodeActions;
}

export function ReportNode({
  entry,
  index,
  geometry,
  motion: { relation, rotation, presence: ringPresence, anchor },
  centerOrgUnitId,
  isOtherCenter,
  isJoining,
  isLeaving,
  actions,
}: ReportNodeProps): ReactElement {
  const { node, hub, ringRadius } = geometry;
  const ownPresence = usePresence(isLeaving, isJoining ? 0 : 1);
  const restAngle = getNodeAngle(geometry, index);
  const angle = useSharedValue(restAngle);
  useEffect(() => angle.set(withTiming(restAngle, TRANSITION_TIMING)), [angle, restAngle]);

  const { turn, radiusRatio, scale } = isOtherCenter
    ? { turn: 0, radiusRatio: 0, scale: hub.centerDisc.width / node.disc.width }
    : ABSENT_POSES[relation];
  // The other view's center disc takes over early, which hides the enlarged label sooner.
  const fadeEnd = isOtherCenter ? 0.45 : 0.7;
  const animatedStyle = useAnimatedStyle(() => {
    const absence = 1 - ringPresence.get();
    const radius = ringRadius * (1 + absence * (radiusRatio - 1)) + (1 - ownPresence.get()) * JOINER_DISTANCE;
    const point = convertPolarToPoint(angle.get() + rotation.get() + absence * turn, radius);
    const anchorWeight = relation === 'child' ? absence : 0;
    return {
      opacity: interpolate(absence, [0.1, fadeEnd], [1, 0], 'clamp') * ownPresence.get(),
      // Whole pixels keep the text sharp.
      transform: [
        { translateX: Math.round((point.x + anchor.get().x * anchorWeight) * PIXEL_RATIO) / PIXEL_RATIO },
        { translateY: Math.round((point.y + anchor.get().y * anchorWeight) * PIXEL_RATIO) / PIXEL_RATIO },
        { scale: 1 + absence * (scale - 1) },
      ],
    };
  });

  return (
    <Animated.View
      role="listitem"
      aria-hidden={isLeaving}
      style={[
        getCenteredSquareStyle(Math.max(MIN_TARGET_SIZE, node.disc.width)),
        MOVING_LAYER_STYLE,
        animatedStyle,
      ]}
    >
      <ReportButton
        entry={entry}
        node={node}
        centerOrgUnitId={centerOrgUnitId}
        disabled={isLeaving}
        actions={actions}
      />
    </Animated.View>
  );
}
