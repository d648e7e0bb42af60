import { expect, test } from 'vitest';
import { getInputScrollOffset } from '@/utils/inputScrollOffset';

test.each([
  ['stays where the input is already in view', { y: 300, height: 50 }, { y: 100, height: 600 }, 100],
  ['scrolls down to an input under the keyboard', { y: 500, height: 50 }, { y: 0, height: 300 }, 410],
  ['scrolls up to the label of an input', { y: 200, height: 50 }, { y: 400, height: 300 }, 168],
  ['keeps the label in a short viewport', { y: 500, height: 50 }, { y: 0, height: 120 }, 468],
  ['shows the end of an input taller than the viewport', { y: 30, height: 250 }, { y: 0, height: 180 }, 100],
  ['does not scroll past the top', { y: 20, height: 50 }, { y: 80, height: 300 }, 0],
])('%s', (_name, input, viewport, expected) => {
  expect(getInputScrollOffset(input, viewport)).toBe(expected);
});
