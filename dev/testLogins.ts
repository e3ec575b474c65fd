/** The accounts that the dev server seeds. */
export const testLogins = {
  Free: { email: 'free@sunslate.test', password: 'golden-hour' },
  Pro: { email: 'pro@sunslate.test', password: 'golden-hour' },
};
