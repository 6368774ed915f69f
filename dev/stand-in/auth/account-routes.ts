import type { FastifyInstance } from 'fastify';

import type { StandInContext } from '../context';
import { nameRoute, sendFault } from '../faults';
import { authenticateBearer, authenticateToken, issueToken } from './tokens';

export function registerAccountRoutes(app: FastifyInstance, context: StandInContext): void {
  app.post(
    '/entitlements.auth.riotgames.com/api/token/v1',
    nameRoute('entitlementToken'),
    (request, reply) => {
      const player = authenticateBearer(context, request);
      if (!player) return sendFault(reply, 'unauthorized');
      return { entitlements_token: issueToken(context, player, 'entitlement') };
    },
  );

  app.put<{ Body?: { id_token?: unknown } }>(
    '/riot-geo.pas.si.riotgames.com/pas/v1/product/valorant',
    nameRoute('region'),
    (request, reply) => {
      const player = authenticateBearer(context, request);
      const idTokenPlayer = authenticateToken(context, request.body?.id_token, 'id');
      if (!player || player.id !== idTokenPlayer?.id) return sendFault(reply, 'unauthorized');
      return { affinities: { pbe: 'na', live: player.region } };
    },
  );

  app.get('/auth.riotgames.com/userinfo', nameRoute('userInfo'), (request, reply) => {
    const player = authenticateBearer(context, request);
    if (!player) return sendFault(reply, 'unauthorized');
    return { sub: player.id, acct: { game_name: player.name, tag_line: 'DEV' } };
  });
}
