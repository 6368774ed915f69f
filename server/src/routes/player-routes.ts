import { shareRequestSchema } from '@vitrine/core';

import { readPlayer } from '../http/credentials';
import { createRateLimitHook } from '../http/limits';
import { fetchBattlePass } from '../profile/fetch-battle-pass';
import { fetchOwnedItems } from '../profile/fetch-owned-items';
import { fetchRank } from '../profile/fetch-rank';
import { fetchWallet } from '../profile/fetch-wallet';
import type { Player } from '../riot/player';
import { verifyShare } from '../share/verify-share';
import type { RoutePlugin } from './route-plugin';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `playerRoutes` only. */
    player: Player;
  }
}

export const playerRoutes: RoutePlugin = async (server, services) => {
  const { settings, clock, presenter, shares } = services;
  const { getStorefront } = services.storefronts;
  const { createGameClient } = services.riot;

  server.decorateRequest('player');
  server.addHook('onRequest', async (request) => {
    request.player = readPlayer(request);
  });
  server.addHook(
    'onRequest',
    createRateLimitHook(server, {
      max: settings.rateLimitPerPlayer,
      keyGenerator: (request) => request.player.credentialsHash,
    }),
  );

  server.get('/store/daily', async ({ player }) => {
    const storefront = await getStorefront(player);
    return presenter.presentSnapshot(storefront, player.id);
  });
  server.get('/store/discount', async ({ player }) => {
    const { discount } = await getStorefront(player);
    return presenter.presentMarket(discount);
  });
  server.get('/store/bundles', async ({ player }) => {
    const { bundles } = await getStorefront(player);
    return bundles.map(presenter.presentBundle);
  });
  server.get('/store/accessories', async ({ player }) => {
    const { accessories } = await getStorefront(player);
    return presenter.presentMarket(accessories);
  });

  server.get('/wallet', ({ player }) => fetchWallet(createGameClient(player), clock));
  server.get('/owned', ({ player }) => fetchOwnedItems(createGameClient(player)));
  server.get('/rank', ({ player }) => fetchRank(createGameClient(player), services));
  server.get('/battle-pass', ({ player }) => fetchBattlePass(createGameClient(player), services));

  server.post('/share', { schema: { body: shareRequestSchema } }, async ({ player, body }) => {
    const storefront = await getStorefront(player);
    return shares.createLink(player.id, verifyShare(body, storefront, presenter, clock.now()));
  });
};
