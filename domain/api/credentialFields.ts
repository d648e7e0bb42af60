import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/rules/accounts';
import { countCodePoints } from '@/domain/rules/text';
import { emailField, storableString, tenantCodeField } from './fields';

/** Wider than `newPasswordField`, because a company directory has its own password policy. */
export const currentPasswordField = storableString
  .min(1, 'Enter your password')
  .max(1024, 'This is too long to be a password');

export const newPasswordField = storableString
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  )
  .meta({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH });

/** An authenticator code or a recovery code, in any letter case and grouping. */
export const secondFactorCodeField = z
  .string('Enter the code')
  .max(100, 'This is too long to be a code')
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .toUpperCase()
  .min(1, 'Enter the code');

export const credentialsSchema = z.object({
  tenantCode: tenantCodeField,
  email: emailField,
  password: currentPasswordField,
});
export type Credentials = z.output<typeof credentialsSchema>;
