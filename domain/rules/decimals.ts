// Hours and money are JSON numbers in the API, and integer hundredths in all arithmetic and storage.

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function hasAtMostTwoDecimals(value: number): boolean {
  return fromHundredths(toHundredths(value)) === value;
}

type ParsedDecimal = { success: true; value: number } | { success: false; message: string };

const AMBIGUOUS_POINT = /^-?[1-9]\d{0,2}\.\d{3}$/;

// Each pattern captures the integer part, with its group separators, and then the fraction.
const DECIMAL_FORMATS = [
  /^(-?[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 50,000.00 and 12,00,000
  /^(-?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 50.000,00
  /^(-?[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 50 000,00 and 50'000.00
  /^(-?\d+|)(?:[.,](\d*))?$/, // 7.5 and 7,5
];

// The code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Parses a number as people type it. The field's schema then checks its range and decimals. */
export function parseTypedDecimal(typedText: string): ParsedDecimal {
  const text = typedText
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertDigitToAscii)
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .trim();
  if (AMBIGUOUS_POINT.test(text)) {
    const message = `The point in ${text} could mark thousands or decimals. Type ${text.replace('.', '')}, or use at most two decimals`;
    return { success: false, message };
  }
  const match = DECIMAL_FORMATS.map((format) => format.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { success: false, message: 'Enter a number such as 7.5 or 50 000' };
  const [, integerPart = '', fraction = ''] = match;
  return { success: true, value: Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}0`) };
}
