import { SECOND_MS } from '@vitrine/core';
import { z } from 'zod';

import type { GameVersionTracker } from '../catalog/ingest/game-version-tracker';
import { fallBackToNull, textSchema } from '../upstream/lenient-schemas';
import type { UpstreamClient, UpstreamRequest } from '../upstream/upstream-client';
import type { Player } from './player';
import { parseRiotResponse, readErrorCode } from './riot-response';

export const MAX_RIOT_RESPONSE_BYTES = 4 * 1024 * 1024;

/** Covers all of a request's calls to Riot, retries included. The app times out at 10 s. */
const RIOT_TIMEOUT_MS = 8 * SECOND_MS;

const CLIENT_PLATFORM = btoa(
  JSON.stringify({
    platformType: 'PC',
    platformOS: 'Windows',
    platformOSVersion: '10.0.19042.1.256.64bit',
    platformChipset: 'Unknown',
  }),
);

const entitlementSchema = z.object({ entitlements_token: z.string().min(1) });
const geoSchema = z.object({
  affinities: fallBackToNull(z.object({ live: textSchema.toLowerCase() })),
});

interface GameRequest<Body> extends Pick<UpstreamRequest, 'path' | 'method' | 'body'> {
  service?: 'pd' | 'shared';
  schema: z.ZodType<Body>;
}

/** Calls Riot's game services as one player, within one timeout. */
export interface GameClient {
  player: Player;
  fetchJson<Body>(request: GameRequest<Body>): Promise<Body>;
}

/** Calls Riot's account services with one access token, within one timeout. */
export interface AccountClient {
  fetchEntitlementToken(): Promise<string>;
  fetchRegion(idToken: string): Promise<string | undefined>;
}

export function createRiotClient(upstream: UpstreamClient, gameVersion: GameVersionTracker) {
  function createAccountClient(
    accessToken: string,
    signal = AbortSignal.timeout(RIOT_TIMEOUT_MS),
  ): AccountClient {
    const headers = { authorization: `Bearer ${accessToken}` };
    return {
      async fetchEntitlementToken() {
        const response = await upstream.sendRequest({
          method: 'POST',
          host: 'entitlements.auth.riotgames.com',
          path: '/api/token/v1',
          body: {},
          headers,
          signal,
        });
        return parseRiotResponse(response, entitlementSchema).entitlements_token;
      },

      async fetchRegion(idToken) {
        const response = await upstream.sendRequest({
          method: 'PUT',
          host: 'riot-geo.pas.si.riotgames.com',
          path: '/pas/v1/product/valorant',
          body: { id_token: idToken },
          headers,
          signal,
        });
        return parseRiotResponse(response, geoSchema).affinities?.live;
      },
    };
  }

  function createGameClient(player: Player): GameClient {
    const signal = AbortSignal.timeout(RIOT_TIMEOUT_MS);

    async function fetchJson<Body>({ service = 'pd', schema, ...request }: GameRequest<Body>) {
      let { entitlementToken } = player;
      let clientVersion = await gameVersion.getClientVersion();

      const sendRequest = () =>
        upstream.sendRequest({
          ...request,
          host: `${service}.${player.shard}.a.pvp.net`,
          headers: {
            authorization: `Bearer ${player.accessToken}`,
            'x-riot-entitlements-jwt': entitlementToken,
            'x-riot-clientversion': clientVersion,
            'x-riot-clientplatform': CLIENT_PLATFORM,
          },
          signal,
        });

      let response = await sendRequest();

      if (readErrorCode(response) === 'MISSING_ENTITLEMENT') {
        const account = createAccountClient(player.accessToken, signal);
        entitlementToken = await account.fetchEntitlementToken();
        response = await sendRequest();
      }

      // These are how Riot responds to an outdated client version.
      if (response.status === 404 || (service === 'shared' && response.status === 500)) {
        await gameVersion.replaceClientVersion(clientVersion);
        clientVersion = await gameVersion.getClientVersion();
        response = await sendRequest();
      }

      return parseRiotResponse(response, schema);
    }

    return { player, fetchJson };
  }

  return { createAccountClient, createGameClient };
}
