// Worklets for a dial. Points are relative to its middle, and angles are degrees clockwise from the top.

export interface Point {
  x: number;
  y: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function convertPolarToPoint(angle: number, radius: number): Point {
  'worklet';
  const radians = angle / DEGREES_PER_RADIAN;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function getPointAngle({ x, y }: Point): number {
  'worklet';
  return Math.atan2(x, -y) * DEGREES_PER_RADIAN;
}

/** The equivalent angle from -180 to 180. */
export function normalizeAngle(angle: number): number {
  'worklet';
  return angle - 360 * Math.round(angle / 360);
}

/** In degrees per second, for a `velocity` in points per second. `point` must not be the middle. */
export function getAngularVelocity(point: Point, velocity: Point): number {
  'worklet';
  return ((point.x * velocity.y - point.y * velocity.x) / (point.x ** 2 + point.y ** 2)) * DEGREES_PER_RADIAN;
}

export function snapToDetent(angle: number, detentAngle: number): number {
  'worklet';
  return Math.round(angle / detentAngle) * detentAngle;
}
