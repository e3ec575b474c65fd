import {
  changePasswordSchema,
  createAccountSchema,
  resetCodeSchema,
  signInSchema,
} from '../schemas';

const REGISTRATION = { displayName: 'Maya', email: 'maya@example.com', password: 'golden-hour' };

test('an email ignores case and surrounding spaces', () => {
  const { email } = signInSchema.parse({ email: ' Maya@Example.COM ', password: 'x' });

  expect(email).toBe('maya@example.com');
});

test('a password keeps its spaces', () => {
  const { password } = signInSchema.parse({ email: 'maya@example.com', password: ' blue hour ' });

  expect(password).toBe(' blue hour ');
});

test.each([
  [{ displayName: '   ' }, 'Enter your name.'],
  [{ displayName: 'a'.repeat(61) }, 'Use at most 60 characters.'],
  [{ email: '' }, 'Enter your email.'],
  [{ email: 'maya@example' }, 'Enter an email like you@example.com.'],
  [{ password: 'a'.repeat(7) }, 'Use at least 8 characters.'],
  [{ password: 'a'.repeat(73) }, 'Use at most 72 characters.'],
])('a registration with %j is rejected', (overrides, expectedMessage) => {
  const { error } = createAccountSchema.safeParse({ ...REGISTRATION, ...overrides });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test.each(['012345', '012 345', ' 012-345\n'])('the reset code %j reads as 012345', code => {
  expect(resetCodeSchema.parse({ code, newPassword: 'golden-hour' }).code).toBe('012345');
});

test('a new password must differ from the current one', () => {
  const { error } = changePasswordSchema.safeParse({
    currentPassword: 'golden-hour',
    newPassword: 'golden-hour',
  });

  expect(error?.issues[0]?.path).toEqual(['newPassword']);
});
