import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { authenticateBearer, authenticateToken } from '../auth/tokens';
import { getClientVersion } from '../catalog/routes';
import type { StandInContext } from '../context';
import { nameRoute, sendFault, sendGameError } from '../faults';
import { EMPTY_PROFILE, getShard, type Player, type Profile } from '../players';
import { buildStorefront, EMPTY_STOREFRONT } from '../store/storefront';
import {
  buildCompetitiveUpdates,
  buildContent,
  buildContractProgress,
  buildEntitlements,
  buildMmr,
  buildWallet,
} from './responses';

const SHARDS = ['na', 'eu', 'ap', 'kr', 'pbe'];

type GameRequest = FastifyRequest<{ Params: { playerId?: string; itemTypeId: string } }>;

interface GameCall {
  request: GameRequest;
  reply: FastifyReply;
  player: Player;
  /** Empty on any shard but the player's own. */
  profile: Profile;
  isClientCurrent: boolean;
}

function registerShardRoutes(app: FastifyInstance, context: StandInContext, shard: string): void {
  const { dataset, clock } = context;
  const prefix = `/pd.${shard}.a.pvp.net`;

  const requirePlayer =
    (handleCall: (call: GameCall) => unknown) => (request: GameRequest, reply: FastifyReply) => {
      const { headers, params } = request;
      const clientVersion = headers['x-riot-clientversion'];
      const player = authenticateBearer(context, request);
      if (!player) return sendFault(reply, 'badClaims');
      const entitledPlayer = authenticateToken(
        context,
        headers['x-riot-entitlements-jwt'],
        'entitlement',
      );
      if (entitledPlayer?.id !== player.id) return sendFault(reply, 'missingEntitlement');
      if (!clientVersion || !headers['x-riot-clientplatform'])
        return sendFault(reply, 'invalidHeaders');
      if (params.playerId && params.playerId !== player.id)
        return sendGameError(reply, 403, 'FORBIDDEN');

      const profile =
        getShard(player) === shard ? context.state.getPlayerState(player) : EMPTY_PROFILE;
      const isClientCurrent = clientVersion === getClientVersion(context);
      return handleCall({ request, reply, player, profile, isClientCurrent });
    };

  app.post(
    `${prefix}/store/v3/storefront/:playerId`,
    nameRoute('storefront'),
    requirePlayer(({ request, reply, player }) => {
      if (typeof request.body !== 'object') return sendGameError(reply, 400, 'JSON_PARSE_ERROR');
      if (getShard(player) !== shard) return EMPTY_STOREFRONT;
      const isStale = context.state.consumeCount(player, 'staleStoreCount');
      return buildStorefront(context, player, isStale);
    }),
  );

  app.get(
    `${prefix}/store/v1/wallet/:playerId`,
    nameRoute('wallet'),
    requirePlayer(({ profile }) => buildWallet(profile)),
  );

  app.get(
    `${prefix}/store/v1/entitlements/:playerId/:itemTypeId`,
    nameRoute('owned'),
    requirePlayer(({ request, profile }) =>
      buildEntitlements(profile, dataset, request.params.itemTypeId),
    ),
  );

  app.get(
    `${prefix}/mmr/v1/players/:playerId`,
    nameRoute('rank'),
    requirePlayer(({ reply, profile, isClientCurrent }) =>
      isClientCurrent ? buildMmr(profile, dataset) : sendFault(reply, 'notFound'),
    ),
  );

  app.get(
    `${prefix}/mmr/v1/players/:playerId/competitiveupdates`,
    nameRoute('rankUpdates'),
    requirePlayer(({ profile }) => ({ Matches: buildCompetitiveUpdates(profile, dataset) })),
  );

  app.get(
    `${prefix}/contracts/v1/contracts/:playerId`,
    nameRoute('contracts'),
    requirePlayer(({ profile }) => buildContractProgress(profile, dataset)),
  );

  app.get(
    `/shared.${shard}.a.pvp.net/content-service/v3/content`,
    nameRoute('content'),
    requirePlayer(({ reply, isClientCurrent }) =>
      isClientCurrent ? buildContent(dataset, clock.now()) : sendFault(reply, 'serverError'),
    ),
  );
}

export function registerGameRoutes(app: FastifyInstance, context: StandInContext): void {
  for (const shard of SHARDS) registerShardRoutes(app, context, shard);

  app.get(
    '/valorant.secure.dyn.riotcdn.net/channels/public/x/status/:region.json',
    nameRoute('status'),
    () => ({ maintenances: [], incidents: [] }),
  );
}
