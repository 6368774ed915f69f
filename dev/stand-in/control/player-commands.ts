import { amountSchema } from '@vitrine/core';
import { z } from 'zod';

import { issueToken } from '../auth/tokens';
import { RANKS } from '../catalog/ranks';
import { resolveOwnedIds } from '../catalog/skin-lookup';
import { defineCommand, playerSchema } from './command';
import { getOffers } from './store-commands';

const MAX_PLAYERS_PER_CALL = 20_000;

const ownedSkinSchema = z.object({
  skin: z.string(),
  level: z.int().positive().optional(),
  variants: z.array(z.string()).optional(),
});

/** The system time keeps epochs increasing across restarts, which tokens and cookies outlive. */
function getNextEpoch(epoch: number): number {
  return Math.max(epoch + 1, Date.now());
}

const mintTokens = defineCommand({ player: playerSchema }, (context, { player }) => ({
  playerId: player.id,
  region: player.region,
  accessToken: issueToken(context, player, 'access'),
  idToken: issueToken(context, player, 'id'),
  entitlementToken: issueToken(context, player, 'entitlement'),
}));

const setOwned = defineCommand(
  { player: playerSchema, owned: z.array(ownedSkinSchema) },
  ({ state, dataset }, { player, owned }) => {
    // Rejects an unknown name now rather than at the next entitlements request.
    for (const ownedSkin of owned) resolveOwnedIds(dataset.catalog, ownedSkin);
    state.updatePlayerState(player, { owned });
  },
);

export const playerCommands = {
  mintTokens,
  setOwned,

  addOwned: defineCommand(
    { player: playerSchema, ...ownedSkinSchema.shape },
    (context, { player, ...ownedSkin }) => {
      const owned = [...context.state.getPlayerState(player).owned, ownedSkin];
      setOwned(context, { player: player.login, owned });
    },
  ),

  mintPlayers: defineCommand(
    { count: z.int().positive().max(MAX_PLAYERS_PER_CALL), firstIndex: amountSchema },
    (context, { count, firstIndex }) =>
      Array.from({ length: count }, (_, index) => {
        const input = { player: firstIndex + index };
        return { ...mintTokens(context, input), daily: getOffers(context, input).daily };
      }),
  ),

  setWallet: defineCommand(
    {
      player: playerSchema,
      premium: amountSchema.optional(),
      upgrade: amountSchema.optional(),
      accessory: amountSchema.optional(),
    },
    ({ state }, { player, ...balances }) => {
      const wallet = { ...state.getPlayerState(player).wallet, ...balances };
      state.updatePlayerState(player, { wallet });
    },
  ),

  setRank: defineCommand(
    {
      player: playerSchema,
      tier: amountSchema.lt(RANKS.length),
      rating: amountSchema,
      placementGamesLeft: amountSchema.optional(),
    },
    ({ state }, { player, ...rank }) => state.updatePlayerState(player, { rank }),
  ),

  expireTokens: defineCommand({ player: playerSchema }, ({ state }, { player }) => {
    const tokenEpoch = getNextEpoch(state.getPlayerState(player).tokenEpoch);
    state.updatePlayerState(player, { tokenEpoch });
  }),

  endSession: defineCommand({ player: playerSchema }, ({ state }, { player }) => {
    const epoch = getNextEpoch(state.getPlayerState(player).tokenEpoch);
    state.updatePlayerState(player, { tokenEpoch: epoch, sessionEpoch: epoch });
  }),

  refuseReauth: defineCommand(
    { player: playerSchema, times: amountSchema },
    ({ state }, { player, times }) =>
      state.updatePlayerState(player, { reauthRefusalCount: times }),
  ),
};
