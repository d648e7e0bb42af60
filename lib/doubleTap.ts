import inRange from 'lodash/inRange';
import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 24;

let previousTap = { x: NaN, y: NaN, time: NaN };

/** Records a tap, and returns true if it is the second of a double tap, whichever control got the first. */
export function detectDoubleTap(event: GestureResponderEvent | undefined): boolean {
  // A press by keyboard or screen reader has no position.
  if (!event?.nativeEvent?.pageX) return false;
  const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp };
  const { x, y, time } = previousTap;
  previousTap = tap;
  return inRange(tap.time - time, MAX_INTERVAL_MS) && Math.hypot(tap.x - x, tap.y - y) <= MAX_DISTANCE;
}
