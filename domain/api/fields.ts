// Input fields that forms and the server share. Response schemas use plain `z.string()` and
// `z.number()`, because their job is to drop undeclared keys, and stored data is already valid.
import { z } from 'zod';
import { hasAtMostTwoDecimals } from '@/domain/rules/decimals';
import { ROLES } from '@/domain/rules/permissions';
import { countCodePoints } from '@/domain/rules/text';

const MAX_NAME_LENGTH = 200;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
const MAX_MONEY_AMOUNT = 999_999_999_999;

// PostgreSQL cannot store NUL or a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const idField = z.guid('Choose one from the list').toLowerCase();

export const idParams = z.object({ id: idField });

/** Makes a create idempotent: a repeat with the same `id` returns the first result. */
export const clientIdField = z.guid('Use a UUID as the id').toLowerCase().nullish();

export const versionField = z.int32('Use the version of the record').min(1).nullish();

export const storableString = z
  .string('Fill this in')
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the invisible or broken character');

function limitLength(field: z.ZodString, maxLength: number): z.ZodString {
  const message = `Use at most ${maxLength.toLocaleString('en-US')} characters`;
  return field.refine((text) => countCodePoints(text) <= maxLength, message).meta({ maxLength });
}

/** Trimmed text of any number of lines, possibly empty. Add `.min(1, message)` to require it. */
export function createTextField(maxLength: number): z.ZodString {
  return limitLength(storableString.trim(), maxLength);
}

/** One line of text, possibly empty. Runs of white space become one space. */
export const lineField = limitLength(
  storableString.overwrite((text) => text.replace(/\s+/g, ' ').trim()),
  MAX_NAME_LENGTH,
);

export const nameField = lineField.min(1, 'Fill this in');

const EMAIL_MESSAGE = 'Enter an email address such as name@company.com';

export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

export const tenantCodeField = z
  .string('Enter your tenant code')
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{3,40}$/, 'A tenant code has 3 to 40 letters, digits or hyphens');

export const dateField = z.iso
  .date('Enter a valid date')
  .refine(
    (date) => date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`,
    `Enter a date from ${MIN_YEAR} to ${MAX_YEAR}`,
  );

export function createIntegerField(min: number, max: number): z.ZodInt {
  return z.int(`Enter a whole number from ${min} to ${max}`).min(min).max(max);
}

/** Hours or money: exact to two decimals. */
export function createDecimalField(min: number, max: number): z.ZodNumber {
  return z
    .number(`Enter a number from ${min} to ${max.toLocaleString('en-US')}`)
    .min(min)
    .max(max)
    .refine(hasAtMostTwoDecimals, 'Use at most two decimals');
}

export const booleanField = z.boolean('Use true or false');

export const roleField = z.enum(ROLES, 'Choose employee, manager or admin');

export const yearField = createIntegerField(MIN_YEAR, MAX_YEAR);

export const jobLevelField = createIntegerField(1, 10);

export const moneyField = createDecimalField(0.01, MAX_MONEY_AMOUNT);

export const currencyField = z
  .string('Enter a three-letter currency code such as EUR')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

/** Reads a number field from a query string. */
export function createQueryNumberField(
  field: z.ZodNumber,
): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodNumber> {
  return z.coerce.number<number>('Enter a number').pipe(field);
}

export const queryBooleanField = z.union([z.boolean(), z.stringbool()], 'Use true or false');
