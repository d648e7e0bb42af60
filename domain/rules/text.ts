export const NO_BREAK_SPACE = '\u00A0';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
