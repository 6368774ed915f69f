import { type Clock, toIsoTime, type Wallet } from '@vitrine/core';
import { z } from 'zod';

import { CURRENCY_IDS } from '../riot/ids';
import type { GameClient } from '../riot/riot-client';

// A refunded purchase can leave a negative balance, of which nothing can be spent.
const balanceSchema = z.int().transform((balance) => Math.max(0, balance));
const walletSchema = z.object({
  Balances: z.object(
    Object.fromEntries(Object.values(CURRENCY_IDS).map((id) => [id, balanceSchema.nullish()])),
  ),
});

export async function fetchWallet(game: GameClient, clock: Clock): Promise<Wallet> {
  const path = `/store/v1/wallet/${game.player.id}`;
  const { Balances } = await game.fetchJson({ path, schema: walletSchema });
  return {
    premium: Balances[CURRENCY_IDS.premium] ?? 0,
    upgrade: Balances[CURRENCY_IDS.upgrade] ?? 0,
    accessory: Balances[CURRENCY_IDS.accessory] ?? 0,
    updatedAt: toIsoTime(clock.now()),
  };
}
