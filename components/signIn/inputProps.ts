import type { TextInputProps } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '@/domain/rules/accounts';

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_PROPS = { password: true, autoComplete: 'current-password' } as const;

/** The first field of a form that a signed-in user must confirm with their password. */
export const REAUTHENTICATION_PROPS = {
  ...CURRENT_PASSWORD_PROPS,
  name: 'currentPassword',
  label: 'Current password',
  autoFocus: true,
} as const;

export const NEW_PASSWORD_PROPS = {
  label: 'New password',
  hint: `Use at least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
  password: true,
  autoComplete: 'new-password',
} as const;

export const AUTHENTICATOR_CODE_PROPS = {
  label: '6-digit code',
  autoComplete: 'one-time-code',
  inputMode: 'numeric',
} as const;

/** Makes the return key call `focusNextField` and leave the keyboard open. */
export function getNextKeyProps(focusNextField: () => void): ReturnKeyProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
