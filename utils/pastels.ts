import { PASTELS, type Pastel } from '@/constants/tokens';

/** Returns the same pastel for an `id` on every screen and device. */
export function pickPastel(id: string): Pastel {
  const hash = Array.from(id).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return PASTELS[hash % PASTELS.length] ?? PASTELS[0];
}
