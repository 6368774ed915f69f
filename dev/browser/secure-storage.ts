import type { SecureStorage } from '@/services/device-services';

const KEY_PREFIX = 'vitrine-dev/secure/';

/** Unencrypted: it only ever holds the stand-in's tokens. */
export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
