import type { AxiosInstance } from 'axios';

import type { CookieJar, RiotAuthClient } from '@/services/device-services';

/** The stand-in holds the web view's cookies, in a jar that `jarId` selects. */
export function createRiotRelay(deviceRoutes: AxiosInstance) {
  let jarId = crypto.randomUUID();

  const cookieJar: CookieJar = {
    readRiotCookies: async () => (await deviceRoutes.get(`/${jarId}/cookies`)).data,
    // Switching to an empty jar needs no request, so sign-out works offline, as on a phone.
    async clearCookies() {
      jarId = crypto.randomUUID();
    },
  };

  const riotAuth: RiotAuthClient = {
    sendRequest: async (path, cookieHeader) =>
      (await deviceRoutes.post('/auth-request', { path, cookieHeader })).data,
  };

  return {
    cookieJar,
    riotAuth,
    getWebViewPrefix: () => deviceRoutes.getUri({ url: `/${jarId}/web-view/` }),
  };
}
