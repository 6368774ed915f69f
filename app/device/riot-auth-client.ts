import { fetch } from 'expo/fetch';

import { RIOT_AUTH_ORIGIN } from '@/constants/riot';
import { REQUEST_TIMEOUT_MS } from '@/services/api-client';
import type { RiotAuthClient } from '@/services/device-services';

/** Uses expo/fetch because axios's XMLHttpRequest would follow the redirect that holds the tokens. */
export const riotAuthClient: RiotAuthClient = {
  async sendRequest(path, cookieHeader) {
    const { status, headers } = await fetch(RIOT_AUTH_ORIGIN + path, {
      headers: { Cookie: cookieHeader },
      // Otherwise the native cookie store would replace `cookieHeader` with stale cookies.
      credentials: 'omit',
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status, location: headers.get('location'), setCookie: headers.get('set-cookie') };
  },
};
