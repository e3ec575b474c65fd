import type { TokenVault } from '../../src/services/tokenVault';

export const SESSION_STORAGE_KEY = 'sunslate.session';

export const fakeTokenVault: TokenVault = {
  readSecret: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  writeSecret: async secret => localStorage.setItem(SESSION_STORAGE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
