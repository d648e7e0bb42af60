const LABEL_CLEARANCE = 32;
// For the input's error or its first suggestions.
const BOTTOM_CLEARANCE = 160;

/** A vertical extent within a scroll view's content. */
interface Extent {
  y: number;
  height: number;
}

/**
 * The scroll offset nearest to `viewport.y` that shows `input`. A short viewport gives up the bottom clearance
 * first and the label second, and always shows the input's last line, where the caret usually is.
 */
export function getInputScrollOffset(input: Extent, viewport: Extent): number {
  const minOffset = input.y + input.height - viewport.height;
  const offsetWithClearance = Math.max(viewport.y, minOffset + BOTTOM_CLEARANCE);
  const offsetWithLabel = Math.min(offsetWithClearance, input.y - LABEL_CLEARANCE);
  return Math.max(0, minOffset, offsetWithLabel);
}
