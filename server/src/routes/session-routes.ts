import { ERROR_CODES, type SessionGrant } from '@vitrine/core';
import { z } from 'zod';

import { ApiError } from '../api-error';
import { readAccessToken } from '../http/credentials';
import { getShard, readPlayerId } from '../riot/player';
import type { RoutePlugin } from './route-plugin';

const body = z.object({ idToken: z.string().trim().min(1) });

export const sessionRoutes: RoutePlugin = async (server, { riot }) => {
  server.post('/session', { schema: { body } }, async (request): Promise<SessionGrant> => {
    const accessToken = readAccessToken(request);
    const account = riot.createAccountClient(accessToken);
    const [entitlementToken, region] = await Promise.all([
      account.fetchEntitlementToken(),
      account.fetchRegion(request.body.idToken),
    ]);
    if (!region)
      throw new ApiError(ERROR_CODES.noGameData, 'Riot returned no region for this account');
    // Refuses a region now that every player route would refuse later.
    getShard(region);
    return { entitlementToken, playerId: readPlayerId(accessToken), region };
  });
};
