export interface PersonName {
  firstName: string;
  lastName: string;
}

// A letter keeps its combining marks, as in a decomposed É or a Devanagari vowel sign.
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

export function formatFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}

function extractFirstLetter(name: string): string {
  return FIRST_LETTER.exec(name)?.[0] ?? '';
}

export function formatMonogram({ firstName, lastName }: PersonName): string {
  return (extractFirstLetter(firstName) + extractFirstLetter(lastName)).toUpperCase().normalize();
}
