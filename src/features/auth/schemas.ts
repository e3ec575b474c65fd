import { z } from 'zod';

const PASSWORD_MIN_LENGTH = 8;
/** bcrypt's input limit. */
const PASSWORD_MAX_BYTES = 72;
const DISPLAY_NAME_MAX_LENGTH = 60;

export const NEW_PASSWORD_HINT = `At least ${PASSWORD_MIN_LENGTH} characters.`;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like you@example.com.');

const existingPassword = z.string().min(1, 'Enter your password.');

// The server counts bytes, and refuses a password whose multi-byte characters exceed the limit.
const newPassword = z
  .string()
  .min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`)
  .max(PASSWORD_MAX_BYTES, `Use at most ${PASSWORD_MAX_BYTES} characters.`);

const displayName = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(DISPLAY_NAME_MAX_LENGTH, `Use at most ${DISPLAY_NAME_MAX_LENGTH} characters.`);

const code = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const signInSchema = z.object({ email, password: existingPassword });
export const createAccountSchema = z.object({ displayName, email, password: newPassword });
export const linkGoogleSchema = z.object({ password: existingPassword });
export const resetRequestSchema = z.object({ email });
export const resetCodeSchema = z.object({ code, newPassword });
export const profileSchema = z.object({ displayName });
export const changePasswordSchema = z
  .object({ currentPassword: existingPassword, newPassword })
  .refine(values => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    message: 'Choose a password that differs from your current one.',
  });
