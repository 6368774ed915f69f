import { z } from 'zod';

import type { Credentials } from '@/services/api-client';
import type { Cookies, SecureStorage } from '@/services/device-services';

// One key a token, since some keychains refuse a value above 2 KB. "v1" is the format version.
const KEYS = {
  cookies: 'session.v1.cookies',
  accessToken: 'session.v1.access-token',
  entitlementToken: 'session.v1.entitlement-token',
  details: 'session.v1.details',
};

const cookiesSchema = z.record(z.string(), z.string());
const detailsSchema = z.object({ region: z.string(), expiresAt: z.number() });

export interface StoredCredentials extends Credentials {
  /** On the device's clock. */
  expiresAt: number;
}

/** Reads reject when the keychain is unreadable, and give null for a missing or damaged value. */
export function createSecretStorage(secureStorage: SecureStorage) {
  async function readJson<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await secureStorage.getItem(key);
    try {
      return schema.parse(JSON.parse(text ?? ''));
    } catch {
      return null;
    }
  }

  return {
    readCookies: () => readJson(KEYS.cookies, cookiesSchema),

    writeCookies: (cookies: Cookies) =>
      secureStorage.setItem(KEYS.cookies, JSON.stringify(cookies)),

    async readCredentials(): Promise<StoredCredentials | null> {
      const [accessToken, entitlementToken, details] = await Promise.all([
        secureStorage.getItem(KEYS.accessToken),
        secureStorage.getItem(KEYS.entitlementToken),
        readJson(KEYS.details, detailsSchema),
      ]);
      return accessToken && entitlementToken && details
        ? { accessToken, entitlementToken, ...details }
        : null;
    },

    /** Writes the expiry last, so that an interrupted write leads to another reauth. */
    async writeCredentials({ accessToken, entitlementToken, ...details }: StoredCredentials) {
      await secureStorage.setItem(KEYS.accessToken, accessToken);
      await secureStorage.setItem(KEYS.entitlementToken, entitlementToken);
      await secureStorage.setItem(KEYS.details, JSON.stringify(details));
    },

    async clearSecrets(): Promise<void> {
      await Promise.all(Object.values(KEYS).map((key) => secureStorage.removeItem(key)));
    },
  };
}
