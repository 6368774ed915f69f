import type { Clock } from '@vitrine/core';

import type { GameClient } from '../riot/riot-client';
import { storefrontSchema } from '../riot/storefront-schema';
import { normalizeStorefront } from './normalize-storefront';
import type { Storefront } from './storefront';

export async function fetchStorefront(game: GameClient, clock: Clock): Promise<Storefront> {
  const response = await game.fetchJson({
    method: 'POST',
    path: `/store/v3/storefront/${game.player.id}`,
    body: {},
    schema: storefrontSchema,
  });
  return normalizeStorefront(response, clock.now());
}
