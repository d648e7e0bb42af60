import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';
import { RING_PAGE_SIZE } from '@/domain/rules/swirl';
import { convertPolarToPoint, getAngularVelocity, getPointAngle, normalizeAngle } from '@/utils/dial';
import {
  calculateSwirlGeometry,
  DOT_SIZE,
  getNodeAngle,
  listDotPoints,
  listNodeBoxes,
  MIN_CANVAS_SIZE,
  type Box,
} from '@/utils/swirlGeometry';

// The canvas of a 1180×820, an 820×1180 and a 390×844 window.
const LANDSCAPE = { width: 782, height: 644 };
const PORTRAIT = { width: 732, height: 638 };
const PHONE = { width: 390, height: 500 };
const PHONE_WITH_SAFE_AREAS = { width: 390, height: 430 };
const NODE_COUNTS = range(1, RING_PAGE_SIZE + 1);
// Each run covers every node count.
const PROPERTY_OPTIONS = { numRuns: 40 };

const canvasArbitrary = fc.oneof(
  fc.constantFrom(LANDSCAPE, PORTRAIT, PHONE, MIN_CANVAS_SIZE),
  fc.record({
    width: fc.integer({ min: MIN_CANVAS_SIZE.width, max: 1200 }),
    height: fc.integer({ min: MIN_CANVAS_SIZE.height, max: 1000 }),
  }),
);
const rotationArbitrary = fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10);
const textScaleArbitrary = fc.constantFrom(1, 1.15, 2);

/** Every box on the canvas, in one group per node, per node's dots and per part of the hub. */
function listBoxGroups(canvas, nodeCount: number, rotation: number, textScale: number): Box[][] {
  const geometry = calculateSwirlGeometry(canvas, nodeCount, textScale);
  const nodeGroups = range(nodeCount).map((index) => {
    const { x, y } = convertPolarToPoint(getNodeAngle(geometry, index) + rotation, geometry.ringRadius);
    return listNodeBoxes(geometry.node).map((box) => ({ ...box, x: box.x + x, y: box.y + y }));
  });
  const dotGroups = range(nodeCount).map((index) =>
    listDotPoints(geometry, index, 5000).map((point) => ({
      ...convertPolarToPoint(getPointAngle(point) + rotation, Math.hypot(point.x, point.y)),
      width: DOT_SIZE,
      height: DOT_SIZE,
      cornerRadius: DOT_SIZE / 2,
    })),
  );
  const fixedBoxes = [...Object.values(geometry.hub), geometry.readout].filter(Boolean);
  return [...nodeGroups, ...dotGroups, ...fixedBoxes.map((box) => [box])].map((group) =>
    group.map((box) => ({ ...box, y: box.y + geometry.topInset / 2 })),
  );
}

function areOverlapping(first: Box, second: Box) {
  const radii = first.cornerRadius + second.cornerRadius;
  const gapX = Math.abs(first.x - second.x) - (first.width + second.width) / 2 + radii;
  const gapY = Math.abs(first.y - second.y) - (first.height + second.height) / 2 + radii;
  return (gapX < 0 && gapY < 0) || Math.hypot(Math.max(0, gapX), Math.max(0, gapY)) < radii;
}

describe('ring geometry', () => {
  test('no disc, label, badge or dot overlaps another at any rotation', () => {
    fc.assert(
      fc.property(canvasArbitrary, rotationArbitrary, textScaleArbitrary, (canvas, rotation, textScale) => {
        for (const nodeCount of NODE_COUNTS) {
          const groups = listBoxGroups(canvas, nodeCount, rotation, textScale);
          const overlappingBoxes = groups.flatMap((group, index) => {
            const laterBoxes = groups.slice(index + 1).flat();
            return group.filter((box) => laterBoxes.some((other) => areOverlapping(box, other)));
          });
          expect(overlappingBoxes, `${nodeCount} nodes`).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('nothing leaves the canvas at any rotation', () => {
    fc.assert(
      fc.property(canvasArbitrary, rotationArbitrary, textScaleArbitrary, (canvas, rotation, textScale) => {
        const boxes = NODE_COUNTS.flatMap((nodeCount) =>
          listBoxGroups(canvas, nodeCount, rotation, textScale).flat(),
        );
        const clippedBoxes = boxes.filter(
          ({ x, y, width, height }) =>
            2 * Math.abs(x) + width > canvas.width || 2 * Math.abs(y) + height > canvas.height,
        );
        expect(clippedBoxes).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([LANDSCAPE, PORTRAIT])('a tablet canvas of %o has labels and dots for every ring', (canvas) => {
    for (const nodeCount of NODE_COUNTS) {
      expect(calculateSwirlGeometry(canvas, nodeCount)).toMatchObject({
        node: { label: expect.any(Object) },
        dotRingRadius: expect.any(Number),
      });
    }
  });

  test.each([
    [0.85, 1],
    [1.3, 1.3],
    [3, 1.5],
  ])('a text size of %f scales the labels of a large canvas by %f', (textScale, expectedScale) => {
    const { node } = calculateSwirlGeometry({ width: 1000, height: 900 }, 6, textScale);
    expect(node.textScale).toBe(expectedScale);
  });

  test.each([LANDSCAPE, PHONE])('large text removes no labels from a canvas of %o', (canvas) => {
    const listLabeledCounts = (textScale) =>
      NODE_COUNTS.filter((nodeCount) => calculateSwirlGeometry(canvas, nodeCount, textScale).node.label);
    expect(listLabeledCounts(2)).toEqual(listLabeledCounts(1));
  });

  test('a phone has one ring', () => {
    expect(calculateSwirlGeometry(PHONE, 7).dotRingRadius).toBeNull();
  });

  test.each([PHONE, PHONE_WITH_SAFE_AREAS])(
    'a full ring on a phone canvas of %o keeps 44 points for each node',
    (canvas) => {
      const { ringRadius } = calculateSwirlGeometry(canvas, RING_PAGE_SIZE);
      expect(2 * ringRadius * Math.sin(Math.PI / RING_PAGE_SIZE)).toBeGreaterThanOrEqual(44);
    },
  );

  test('a ring without labels has a readout', () => {
    for (const nodeCount of NODE_COUNTS) {
      const { node, readout } = calculateSwirlGeometry(PHONE, nodeCount);
      expect(node.label ?? readout).toBeTruthy();
    }
  });
});

describe('dial angles', () => {
  test('a finger that crosses the bottom of the dial turns it by the short angle', () => {
    const [before, after] = [175, 185].map((angle) => getPointAngle(convertPolarToPoint(angle, 100)));
    expect(normalizeAngle(after - before)).toBeCloseTo(10);
  });

  test('a flick to the right at the top turns the dial clockwise', () => {
    expect(getAngularVelocity({ x: 0, y: -100 }, { x: 100 * Math.PI, y: 0 })).toBeCloseTo(180);
  });

  test('a flick away from the middle does not turn the dial', () => {
    expect(getAngularVelocity({ x: 30, y: 40 }, { x: 300, y: 400 })).toBeCloseTo(0);
  });
});
