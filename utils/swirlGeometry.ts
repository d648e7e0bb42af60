// Lengths are in points from the middle of the dial, with y downwards. Angles are degrees clockwise from the top.
import { convertPolarToPoint, getPointAngle, type Point } from './dial';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle with rounded corners, positioned by its middle. */
export interface Box extends Point, Size {
  cornerRadius: number;
}

/** With `none`, the short name is inside the disc, and a readout above the dial has the top report's full name. */
type LabelContent = 'nameAndRole' | 'fullName' | 'shortName' | 'none';

/** The parts of a report's node, relative to the middle of its disc. */
export interface NodeGeometry {
  labelContent: LabelContent;
  disc: Box;
  label?: Box;
  /** Without room for a badge, the count goes inside the disc. */
  badge?: Box;
}

export type HubGeometry = Record<'centerDisc' | 'centerLabel' | 'managerDisc' | 'managerLabel', Box>;

export interface SwirlGeometry {
  hub: HubGeometry;
  node: NodeGeometry;
  ringRadius: number;
  /** The radius of the outer ring of dots, or null on a canvas that holds one ring. */
  dotRingRadius: number | null;
  readout: Box | null;
  /** The dial is in the middle of the canvas below this inset, which makes room for the readout. */
  topInset: number;
  firstAngle: number;
  stepAngle: number;
  /** The dial comes to rest at multiples of this angle. */
  detentAngle: number;
}

export const MIN_CANVAS_SIZE: Size = { width: 360, height: 420 };
export const LABEL_LINE_HEIGHT = 14;
export const DOT_SIZE = 9;

const MIN_TWO_RING_LENGTH = 520;
const CANVAS_MARGIN = 3;
const MIN_GAP = 1;
const MAX_RING_RADIUS = 340;
const MAX_DETENT_ANGLE = 30;
const READOUT_SIZE: Size = { width: 300, height: 44 };

function createCircle(y: number, diameter: number): Box {
  return { x: 0, y, width: diameter, height: diameter, cornerRadius: diameter / 2 };
}

function createLabelBelow(disc: Box, width: number, height: number): Box {
  return { x: 0, y: disc.y + disc.height / 2 + 2 + height / 2, width, height, cornerRadius: 0 };
}

function createHub(
  centerSize: number,
  managerSize: number,
  managerY: number,
  labelWidth: number,
): HubGeometry {
  const centerDisc = createCircle(0, centerSize);
  const managerDisc = createCircle(managerY, managerSize);
  return {
    centerDisc,
    centerLabel: createLabelBelow(centerDisc, labelWidth, 44),
    managerDisc,
    managerLabel: createLabelBelow(managerDisc, -managerY * 1.25, 16),
  };
}

function createNode(labelContent: LabelContent, discSize: number, labelWidth = 0): NodeGeometry {
  const disc = createCircle(0, discSize);
  if (labelContent === 'none') return { labelContent, disc };
  const heights = { nameAndRole: 32, fullName: 2 * LABEL_LINE_HEIGHT, shortName: LABEL_LINE_HEIGHT };
  return { labelContent, disc, label: createLabelBelow(disc, labelWidth, heights[labelContent]) };
}

function addBadge(node: NodeGeometry): NodeGeometry {
  const offset = Math.round(node.disc.width * 0.4);
  return { ...node, badge: { x: offset, y: -offset, width: 36, height: 20, cornerRadius: 10 } };
}

const SMALLEST_HUB = createHub(76, 40, -78, 156);
const SMALLEST_NODE = createNode('none', 36);

// Candidates are in order of preference.
const TWO_RING_HUBS = [
  createHub(126, 48, -118, 280),
  createHub(126, 48, -118, 200),
  createHub(100, 44, -96, 180),
];
const ONE_RING_HUBS = [createHub(92, 44, -92, 210), createHub(76, 40, -78, 180), SMALLEST_HUB];
const NODE_CANDIDATES = [
  addBadge(createNode('nameAndRole', 62, 124)),
  addBadge(createNode('nameAndRole', 56, 104)),
  addBadge(createNode('fullName', 52, 80)),
  addBadge(createNode('fullName', 44, 68)),
  addBadge(createNode('fullName', 42, 68)),
  createNode('fullName', 44, 68),
  addBadge(createNode('shortName', 44, 60)),
  createNode('shortName', 46, 64),
  createNode('shortName', 40, 60),
  createNode('shortName', 38, 48),
  createNode('none', 54),
  createNode('none', 48),
  createNode('none', 43),
];

/** The distance between two origins from which their boxes cannot touch, in whichever direction they lie. */
function measureClearance(firstBoxes: Box[], secondBoxes: Box[]): number {
  const distances = firstBoxes.flatMap((first) =>
    secondBoxes.map((second) => {
      const cornerRadii = first.cornerRadius + second.cornerRadius;
      const spanX = Math.abs(first.x - second.x) + (first.width + second.width) / 2 - cornerRadii;
      const spanY = Math.abs(first.y - second.y) + (first.height + second.height) / 2 - cornerRadii;
      return Math.hypot(spanX, spanY) + cornerRadii;
    }),
  );
  return Math.max(...distances) + MIN_GAP;
}

export function listNodeBoxes({ disc, label, badge }: NodeGeometry): Box[] {
  return [disc, label, badge].filter((box) => box !== undefined);
}

function canHoldTwoRings({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_TWO_RING_LENGTH;
}

/** Gives `node` the largest ring that keeps it on the canvas. */
function arrangeRing(canvas: Size, nodeCount: number, node: NodeGeometry, hub: HubGeometry): SwirlGeometry {
  const boxes = listNodeBoxes(node);
  const hasReadout = node.labelContent === 'none';
  const readoutHeight = hasReadout ? READOUT_SIZE.height : 0;
  const hasDotRing = canHoldTwoRings(canvas);
  const dotOffset = measureClearance(boxes, [createCircle(0, DOT_SIZE)]);
  const dotExtent = hasDotRing ? dotOffset + DOT_SIZE / 2 : 0;
  const extentX = Math.max(dotExtent, ...boxes.map((box) => Math.abs(box.x) + box.width / 2));
  const extentY = Math.max(dotExtent, ...boxes.map((box) => Math.abs(box.y) + box.height / 2));
  const ringRadius = Math.min(
    MAX_RING_RADIUS,
    canvas.width / 2 - CANVAS_MARGIN - extentX,
    (canvas.height - readoutHeight) / 2 - CANVAS_MARGIN - extentY,
  );
  const topExtent = ringRadius + extentY + readoutHeight + CANVAS_MARGIN;
  const readoutY = -(ringRadius + extentY + MIN_GAP + READOUT_SIZE.height / 2);
  const stepAngle = 360 / Math.max(1, nodeCount);
  return {
    hub,
    node,
    ringRadius,
    dotRingRadius: hasDotRing ? ringRadius + dotOffset : null,
    readout: hasReadout ? { ...READOUT_SIZE, x: 0, y: readoutY, cornerRadius: 0 } : null,
    topInset: Math.max(0, 2 * topExtent - canvas.height),
    firstAngle: hasReadout ? 0 : stepAngle / 2,
    stepAngle,
    detentAngle: hasReadout ? stepAngle : stepAngle / Math.ceil(stepAngle / MAX_DETENT_ANGLE),
  };
}

function isCollisionFree({ hub, node, ringRadius, stepAngle }: SwirlGeometry): boolean {
  const boxes = listNodeBoxes(node);
  const neighborDistance = 2 * convertPolarToPoint(Math.min(stepAngle, 180) / 2, ringRadius).x;
  return (
    neighborDistance >= measureClearance(boxes, boxes) &&
    ringRadius >= measureClearance(boxes, Object.values(hub))
  );
}

/** The most detailed layout in which nothing collides at any rotation. `canvas` is at least MIN_CANVAS_SIZE. */
export function calculateSwirlGeometry(canvas: Size, nodeCount: number): SwirlGeometry {
  const hubs = canHoldTwoRings(canvas) ? TWO_RING_HUBS : ONE_RING_HUBS;
  return (
    NODE_CANDIDATES.flatMap((node) => hubs.map((hub) => arrangeRing(canvas, nodeCount, node, hub))).find(
      isCollisionFree,
    ) ?? arrangeRing(canvas, nodeCount, SMALLEST_NODE, SMALLEST_HUB)
  );
}

export function getNodeAngle({ firstAngle, stepAngle }: SwirlGeometry, index: number): number {
  return firstAngle + index * stepAngle;
}

/** The dots for the reports of the node at `index`: as many as fit its sector, with a gap to the next sector. */
export function listDotPoints(geometry: SwirlGeometry, index: number, reportCount: number): Point[] {
  const { dotRingRadius, stepAngle } = geometry;
  if (dotRingRadius === null) return [];
  const pitchAngle = getPointAngle({ x: DOT_SIZE * 1.6, y: -dotRingRadius });
  const dotCount = Math.min(reportCount, Math.floor(Math.min(stepAngle, 90) / pitchAngle) - 1);
  const startAngle = getNodeAngle(geometry, index) - ((dotCount - 1) * pitchAngle) / 2;
  return Array.from({ length: dotCount }, (_, dotIndex) =>
    convertPolarToPoint(startAngle + dotIndex * pitchAngle, dotRingRadius),
  );
}
