import type { TextInputProps } from 'react-native';
import { NEW_PASSWORD_HINT } from '../schemas';

const verbatimInput: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export const emailFieldProps = {
  ...verbatimInput,
  label: 'Email',
  autoComplete: 'email',
  inputMode: 'email',
  // iOS pairs a saved password with the `username` field.
  textContentType: 'username',
} as const;

export const currentPasswordFieldProps = {
  ...verbatimInput,
  autoComplete: 'current-password',
  secureTextEntry: true,
} as const;

export const newPasswordFieldProps = {
  ...verbatimInput,
  autoComplete: 'new-password',
  hint: NEW_PASSWORD_HINT,
  secureTextEntry: true,
} as const;

/** The return key runs `focusNextField` and leaves the keyboard open. */
export function getNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function getSubmitKeyProps(submitForm: () => void): TextInputProps {
  return { returnKeyType: 'go', onSubmitEditing: submitForm };
}
