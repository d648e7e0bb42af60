import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { SWIRL_TRANSITION_MS } from '@/constants/swirl';
import type { SwirlView } from '@/domain/api/swirl';
import type { Point } from '@/utils/dial';

export const TRANSITION_TIMING = { duration: SWIRL_TRANSITION_MS, easing: Easing.bezier(0.3, 0.2, 0.1, 1) };

/** What a view is to the other view of a transition. A `parent` has the center of its `child` on its ring. */
export type ViewRelation = 'parent' | 'child' | 'earlierPage' | 'laterPage' | 'unrelated';

/** The position and diameter from which a disc arrives, and to which it departs. */
export interface DiscPose extends Point {
  size: number;
}

/** Identifies one page of one center's ring. */
export function getRingKey(view: SwirlView): string {
  return `${view.center?.id}:${view.page}`;
}

export function getViewRelation(view: SwirlView, otherView: SwirlView | undefined): ViewRelation {
  if (!otherView) return 'unrelated';
  if (view.center?.id === otherView.center?.id)
    return view.page < otherView.page ? 'earlierPage' : 'laterPage';
  if (view.items.some(({ id }) => id === otherView.center?.id)) return 'parent';
  return otherView.items.some(({ id }) => id === view.center?.id) ? 'child' : 'unrelated';
}

/** Animates from 0 to 1 after mounting, and back to 0 once `isLeaving`. */
export function usePresence(isLeaving: boolean, initialPresence = 0): SharedValue<number> {
  const presence = useSharedValue(initialPresence);
  useEffect(() => presence.set(withTiming(isLeaving ? 0 : 1, TRANSITION_TIMING)), [presence, isLeaving]);
  return presence;
}

/** For one transition after `key` changes, returns the last `value` of the previous key. Memoize `value`. */
export function useOutgoingValue<Value>(value: Value, key: string): Value | undefined {
  const [latest, setLatest] = useState({ value, key });
  const [outgoing, setOutgoing] = useState<Value>();
  if (latest.value !== value) {
    setLatest({ value, key });
    if (latest.key !== key) setOutgoing(latest.value);
  }
  useEffect(() => {
    if (outgoing === undefined) return undefined;
    const timeout = setTimeout(() => setOutgoing(undefined), SWIRL_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [outgoing]);
  return outgoing;
}
