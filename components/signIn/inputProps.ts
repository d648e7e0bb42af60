import type { TextInputProps } from 'react-native';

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
