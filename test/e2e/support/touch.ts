// Touch gestures through the DevTools protocol. Events carry evenly spaced timestamps, so the velocity
// that the app measures does not depend on how busy the machine is.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

const FRAME_MS = 16;
const DIRECTION_SIGNS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

interface Point {
  x: number;
  y: number;
}
type Target = Point | Locator;
type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd';

async function getBoundingBox(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  return box;
}

export async function getCenter(target: Target): Promise<Point> {
  if ('x' in target) return target;
  // This also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getBoundingBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a touch that the caller moves and releases. */
export async function startTouch(page: Page, target: Target) {
  const startPoint = await getCenter(target);
  const session = await page.context().newCDPSession(page);
  let timestampMs = Date.now();

  async function dispatchEvent(type: TouchEventType, touchPoints: Point[], delayMs: number) {
    timestampMs += delayMs;
    await sleep(delayMs);
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timestampMs / 1000 });
  }

  await dispatchEvent('touchStart', [startPoint], 0);
  return {
    moveTo: (point: Point, delayMs = FRAME_MS) => dispatchEvent('touchMove', [point], delayMs),
    async release(delayMs = 0) {
      await dispatchEvent('touchEnd', [], delayMs);
      await session.detach();
    },
  };
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

async function moveTouchLinearly(page: Page, from: Point, to: Point, stepCount: number) {
  const touch = await startTouch(page, from);
  for (let step = 1; step <= stepCount; step++)
    await touch.moveTo(interpolatePoint(from, to, step / stepCount));
  return touch;
}

/** Moves quickly in a straight line and releases at full speed. */
export async function flick(page: Page, from: Target, to: Target, { stepCount = 6 } = {}) {
  const touch = await moveTouchLinearly(page, await getCenter(from), await getCenter(to), stepCount);
  await touch.release();
}

export async function longPress(page: Page, target: Target, { durationMs = 900 } = {}) {
  const touch = await startTouch(page, target);
  await touch.release(durationMs);
}

/** Flicks across the middle 70% of the element. */
export async function swipe(page: Page, element: Locator, direction: 'left' | 'right' | 'up' | 'down') {
  const { x, y } = await getCenter(element);
  const { width, height } = await getBoundingBox(element);
  const [signX, signY] = DIRECTION_SIGNS[direction];
  const offsetX = signX * width * 0.35;
  const offsetY = signY * height * 0.35;
  await flick(
    page,
    { x: x - offsetX, y: y - offsetY },
    { x: x + offsetX, y: y + offsetY },
    { stepCount: 10 },
  );
}
