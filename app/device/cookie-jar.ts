import CookieManager from '@preeternal/react-native-cookie-manager';

import { RIOT_AUTH_ORIGIN } from '@/constants/riot';
import type { CookieJar } from '@/services/device-services';

export const cookieJar: CookieJar = {
  async readRiotCookies() {
    // An iOS web view writes to WebKit's store, and the library reads Foundation's by default.
    // Its native filter includes parent domains such as ".riotgames.com".
    const cookies = await CookieManager.getAsArray(RIOT_AUTH_ORIGIN, { iosCookieStore: 'webKit' });
    return Object.fromEntries(cookies.map(({ name, value }) => [name, value]));
  },

  async clearCookies() {
    await CookieManager.clearAllStores();
  },
};
