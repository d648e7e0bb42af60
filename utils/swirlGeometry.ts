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
  /** Multiplies the size of every label on the dial. Text inside a disc or badge keeps its size. */
  textScale: number;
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
const MAX_TEXT_SCALE = 1.5;
const TEXT_SCALE_STEP = 0.1;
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
  if (labelContent === 'none') return { labelContent, disc, textScale: 1 };
  const heights = { nameAndRole: 32, fullName: 2 * LABEL_LINE_HEIGHT, shortName: LABEL_LINE_HEIGHT };
  return {
    labelContent,
    disc,
    label: createLabelBelow(disc, labelWidth, heights[labelContent]),
    textScale: 1,
  };
}

function addBadge(node: NodeGeometry): NodeGeometry {
  const offset = Math.round(node.disc.width * 0.4);
  return { ...node, badge: { x: offset, y: -offset, width: 36, height: 20, cornerRadius: 10 } };
}

function scaleLabel(disc: Box, { width, height }: Size, textScale: number): Box {
  return createLabelBelow(disc, width * textScale, height * textScale);
}

function scaleNodeLabel(node: NodeGeometry, textScale: number): NodeGeometry {
  const { disc, label } = node;
  return { ...node, textScale, label: label && scaleLabel(disc, label, textScale) };
}

function scaleHubLabels(
  { centerDisc, centerLabel, managerDisc, managerLabel }: HubGeometry,
  textScale: number,
): HubGeometry {
  // The manager moves up to keep its label clear of the center.
  const raisedDisc = { ...managerDisc, y: managerDisc.y - managerLabel.height * (textScale - 1) };
  return {
    centerDisc,
    centerLabel: scaleLabel(centerDisc, centerLabel, textScale),
    managerDisc: raisedDisc,
    managerLabel: scaleLabel(raisedDisc, managerLabel, textScale),
  };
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
  const readoutHeight = hasReadout ? READOUT_SIZE.height * node.textScale : 0;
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
  const readoutY = -(ringRadius + extentY + MIN_GAP + readoutHeight / 2);
  const stepAngle = 360 / Math.max(1, nodeCount);
  return {
    hub,
    node,
    ringRadius,
    dotRingRadius: hasDotRing ? ringRadius + dotOffset : null,
    readout: hasReadout
      ? { ...READOUT_SIZE, height: readoutHeight, x: 0, y: readoutY, cornerRadius: 0 }
      : null,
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

function findFittingGeometry(canvas: Size, nodeCount: number, textScale: number): SwirlGeometry | undefined {
  const hubs = (canHoldTwoRings(canvas) ? TWO_RING_HUBS : ONE_RING_HUBS).map((hub) =>
    scaleHubLabels(hub, textScale),
  );
  return NODE_CANDIDATES.map((node) => scaleNodeLabel(node, textScale))
    .flatMap((node) => hubs.map((hub) => arrangeRing(canvas, nodeCount, node, hub)))
    .find(isCollisionFree);
}

/**
 * The most detailed layout in which nothing collides at any rotation. `canvas` is at least MIN_CANVAS_SIZE.
 * Labels grow towards `textScale`, up to MAX_TEXT_SCALE, as far as the reports can keep theirs.
 */
export function calculateSwirlGeometry(canvas: Size, nodeCount: number, textScale = 1): SwirlGeometry {
  const defaultGeometry =
    findFittingGeometry(canvas, nodeCount, 1) ?? arrangeRing(canvas, nodeCount, SMALLEST_NODE, SMALLEST_HUB);
  for (let scale = Math.min(textScale, MAX_TEXT_SCALE); scale > 1; scale -= TEXT_SCALE_STEP) {
    const geometry = findFittingGeometry(canvas, nodeCount, scale);
    if (geometry && (geometry.node.label || !defaultGeometry.node.label)) return geometry;
  }
  return defaultGeometry;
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
