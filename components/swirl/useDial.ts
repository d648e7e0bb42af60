import { selectionAsync } from 'expo-haptics';
import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '@/constants/tokens';
import { getAngularVelocity, getPointAngle, normalizeAngle, snapToDetent, type Point } from '@/utils/dial';
import type { Size } from '@/utils/swirlGeometry';

const MIN_DRAG_DISTANCE = 8;
// Closer to the middle, a small movement would sweep a large angle.
const MIN_DRAG_RADIUS = 28;
// In degrees per second.
const MIN_FLICK_VELOCITY = 60;
const MAX_FLICK_VELOCITY = 1200;
// A critically damped spring whose target is `velocity / DECAY_RATE` away slows down as friction would.
const DECAY_RATE = 3;
const COAST_SPRING = { mass: 1, stiffness: DECAY_RATE ** 2, damping: 2 * DECAY_RATE, energyThreshold: 1e-6 };
// With more than this angle left to coast, a touch stops the dial and presses nothing.
const MIN_COASTING_ANGLE = 20;
// A browser sends a click after a mouse drag that ends on the node where it began.
const PRESS_BLOCK_MS = 100;
const HAS_HAPTICS = Platform.OS !== 'web';

const playThrottledHaptic = throttle(() => void selectionAsync(), 40, { trailing: false });

function playDetentHaptic(): void {
  playThrottledHaptic();
}

export interface Dial {
  /** In degrees. It changes on the UI thread, without a render. */
  rotation: SharedValue<number>;
  gesture: PanGesture;
  /** Small turns add up until they reach the next detent. */
  turnBy: (angle: number) => void;
  /** Rotates by the smaller angle. */
  turnTo: (angle: number) => void;
  /** True while the current touch belongs to the dial. */
  isPressBlocked: () => boolean;
}

interface DialState {
  rotation: SharedValue<number>;
  /** Where the dial is heading, before it snaps to a detent. */
  targetRotation: SharedValue<number>;
  fingerAngle: SharedValue<number>;
  /** The latest movement came from a flick, as opposed to a slow release, a key or the wheel. */
  wasFlicked: SharedValue<boolean>;
  pressBlockEndTime: SharedValue<number>;
}

function createDial(
  { width, height }: Size,
  detentAngle: number,
  { rotation, targetRotation, fingerAngle, wasFlicked, pressBlockEndTime }: DialState,
): Dial {
  function getOffsetFromCenter({ x, y }: Point): Point {
    'worklet';
    return { x: x - width / 2, y: y - height / 2 };
  }

  function animateToNearestDetent(angle: number, velocity: number): void {
    'worklet';
    targetRotation.set(angle);
    wasFlicked.set(velocity !== 0);
    const spring = velocity === 0 ? SPRING : { ...COAST_SPRING, velocity };
    rotation.set(withSpring(snapToDetent(angle, detentAngle), spring));
  }

  const gesture = Gesture.Pan()
    .withTestId('dial')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin((event) => {
      const isCoasting =
        wasFlicked.get() && Math.abs(targetRotation.get() - rotation.get()) > MIN_COASTING_ANGLE;
      pressBlockEndTime.set(isCoasting ? Infinity : 0);
      cancelAnimation(rotation);
      fingerAngle.set(getPointAngle(getOffsetFromCenter(event)));
    })
    .onStart(() => {
      pressBlockEndTime.set(Infinity);
    })
    .onUpdate((event) => {
      const offset = getOffsetFromCenter(event);
      const angle = getPointAngle(offset);
      if (Math.hypot(offset.x, offset.y) >= MIN_DRAG_RADIUS)
        rotation.set(rotation.get() + normalizeAngle(angle - fingerAngle.get()));
      fingerAngle.set(angle);
    })
    .onFinalize((event, wasDragged) => {
      if (pressBlockEndTime.get() > 0) pressBlockEndTime.set(Date.now() + PRESS_BLOCK_MS);
      const offset = getOffsetFromCenter(event);
      const releaseVelocity =
        wasDragged && Math.hypot(offset.x, offset.y) >= MIN_DRAG_RADIUS
          ? getAngularVelocity(offset, { x: event.velocityX, y: event.velocityY })
          : 0;
      const isFlick = Math.abs(releaseVelocity) >= MIN_FLICK_VELOCITY;
      const velocity = isFlick ? clamp(releaseVelocity, -MAX_FLICK_VELOCITY, MAX_FLICK_VELOCITY) : 0;
      animateToNearestDetent(rotation.get() + velocity / DECAY_RATE, velocity);
    });

  return {
    rotation,
    gesture,
    turnBy: (angle) => animateToNearestDetent(targetRotation.get() + angle, 0),
    turnTo: (angle) =>
      animateToNearestDetent(targetRotation.get() + normalizeAngle(angle - targetRotation.get()), 0),
    isPressBlocked: () => Date.now() < pressBlockEndTime.get(),
  };
}

export function useDial({ width, height }: Size, detentAngle: number): Dial {
  const rotation = useSharedValue(0);
  const targetRotation = useSharedValue(0);
  const fingerAngle = useSharedValue(0);
  const wasFlicked = useSharedValue(false);
  const pressBlockEndTime = useSharedValue(0);

  useAnimatedReaction(
    () => Math.round(rotation.get() / detentAngle),
    (detentIndex, previousIndex) => {
      if (HAS_HAPTICS && detentIndex !== (previousIndex ?? 0)) scheduleOnRN(playDetentHaptic);
    },
  );

  const dial = useMemo(
    () =>
      createDial({ width, height }, detentAngle, {
        rotation,
        targetRotation,
        fingerAngle,
        wasFlicked,
        pressBlockEndTime,
      }),
    [width, height, detentAngle, rotation, targetRotation, fingerAngle, wasFlicked, pressBlockEndTime],
  );

  // The detents move when the number of reports changes.
  useEffect(() => dial.turnBy(0), [dial]);

  return dial;
}
