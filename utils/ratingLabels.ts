export const SCORES = [1, 2, 3];
export const SCORE_LABELS: Record<number, string> = { 1: 'Low', 2: 'Medium', 3: 'High' };

// Indexed by potential, then by performance, each from low to high.
const CELL_NAMES = [
  ['Needs support', 'Steady', 'Trusted expert'],
  ['Needs coaching', 'Core talent', 'High achiever'],
  ['Untapped', 'Rising talent', 'Top talent'],
];

export function getCellName(performance: number, potential: number): string {
  return CELL_NAMES[potential - 1]?.[performance - 1] ?? '';
}

/** For example "High performance, medium potential". */
export function describeScores(performance: number, potential: number): string {
  return `${SCORE_LABELS[performance]} performance, ${SCORE_LABELS[potential]?.toLowerCase()} potential`;
}
