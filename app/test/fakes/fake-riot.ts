import { computeStoreDate, DAY_MS, HOUR_MS, toIsoTime, type Clock } from '@vitrine/core';

import { ApiError, type ApiClient } from '@/services/api-client';
import type { RiotAuthClient } from '@/services/device-services';

import { buildSnapshot } from '../../../core/test/builders';

/**
 * Riot as the phone sees it, in memory: its sign-in host, and its stores in the API's shapes.
 * A year of checks runs against it in seconds. The browser and native tests use the real server.
 */
export function createFakeRiot(clock: Clock) {
  let tokenCount = 0;
  const riot = {
    endedSessions: new Set<string>(),
    /** Tokens with a lower serial number are rejected. */
    firstValidToken: 0,
    /** How many reauths are still to be refused wrongly. */
    pendingRefusalCount: 0,
    receivedCookieHeaders: [] as string[],
    listDailyOffers: (_playerId: string, _date: string) => buildSnapshot().offers,
    getNightMarket: (_playerId: string) => ({ offers: [], endsAt: null }),
    getBundles: () => [],
    issueTokens(playerId: string) {
      tokenCount += 1;
      return {
        accessToken: `${playerId}.${tokenCount}.${clock.now() + HOUR_MS}`,
        idToken: 'id-token',
        lifetimeSeconds: 3600,
      };
    },
    revokeTokens() {
      riot.firstValidToken = tokenCount + 1;
    },
  };

  function authenticatePlayer({ accessToken }) {
    const [playerId, serialNumber, expiresAt] = accessToken.split('.');
    if (serialNumber < riot.firstValidToken || expiresAt <= clock.now())
      throw new ApiError(401, 'unauthorized');
    return playerId;
  }

  const createRoute = (getReply) => async (credentials) =>
    getReply(authenticatePlayer(credentials));

  const api: Partial<ApiClient> = {
    createSession: async (accessToken) => ({
      playerId: authenticatePlayer({ accessToken }),
      entitlementToken: 'entitlement',
      region: 'eu',
    }),
    getDailyStore: createRoute((playerId) => {
      const resetAt = toIsoTime((Math.floor(clock.now() / DAY_MS) + 1) * DAY_MS);
      const date = computeStoreDate(resetAt);
      return buildSnapshot({
        playerId,
        date,
        offers: riot.listDailyOffers(playerId, date),
        fetchedAt: toIsoTime(clock.now()),
      });
    }),
    getNightMarket: createRoute((playerId) => riot.getNightMarket(playerId)),
    getBundles: createRoute(() => riot.getBundles()),
    getAccessories: createRoute(() => ({ offers: [], endsAt: null })),
    getWallet: createRoute(() => ({
      premium: 1000,
      upgrade: 40,
      accessory: 0,
      updatedAt: toIsoTime(clock.now()),
    })),
    getOwnedItems: createRoute(() => ({ levelIds: [], variantIds: [] })),
  };

  const auth: RiotAuthClient = {
    async sendRequest(path, cookieHeader) {
      if (path === '/logout') return { status: 200, location: null, setCookie: null };
      riot.receivedCookieHeaders.push(cookieHeader);
      const playerId = /ssid=([^.]+)/.exec(cookieHeader)?.[1];
      if (!playerId || riot.endedSessions.has(playerId) || riot.pendingRefusalCount > 0) {
        riot.pendingRefusalCount = Math.max(0, riot.pendingRefusalCount - 1);
        return {
          status: 303,
          location: 'https://authenticate.riotgames.com/login?method=riot',
          setCookie: null,
        };
      }
      const state = new URLSearchParams(path.split('?')[1]).get('state');
      const { accessToken, idToken } = riot.issueTokens(playerId);
      return {
        status: 303,
        location: `https://playvalorant.com/opt_in#access_token=${accessToken}&id_token=${idToken}&expires_in=3600&state=${state}`,
        setCookie: `clid=ew1; Expires=Sun, 07 Feb 2027 00:00:00 GMT, ssid=${playerId}.${tokenCount}; HttpOnly`,
      };
    },
  };

  return Object.assign(riot, { api, auth });
}
