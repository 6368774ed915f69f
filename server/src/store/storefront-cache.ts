import { type Clock, SECOND_MS } from '@vitrine/core';
import { LRUCache } from 'lru-cache';

import { hasElapsed } from '../has-elapsed';
import type { Player } from '../riot/player';
import type { Storefront } from './storefront';

export const STOREFRONT_TTL_MS = 30 * SECOND_MS;

const MAX_CACHED_STOREFRONTS = 2500;

/** Lets the store routes share one call to Riot, whether they arrive together or in turn. */
export function createStorefrontCache(
  clock: Clock,
  loadStorefront: (player: Player) => Promise<Storefront>,
) {
  const storefronts = new LRUCache<string, Storefront>({ max: MAX_CACHED_STOREFRONTS });
  const activeLoads = new Map<string, Promise<Storefront>>();

  function isFresh({ fetchedAt, rotatesAt }: Storefront): boolean {
    return clock.now() < rotatesAt && !hasElapsed(clock, STOREFRONT_TTL_MS, fetchedAt);
  }

  async function loadAndCache(player: Player): Promise<Storefront> {
    try {
      const storefront = await loadStorefront(player);
      storefronts.set(player.credentialsHash, storefront);
      return storefront;
    } finally {
      activeLoads.delete(player.credentialsHash);
    }
  }

  return {
    async getStorefront(player: Player): Promise<Storefront> {
      const cached = storefronts.get(player.credentialsHash);
      if (cached && isFresh(cached)) return cached;

      const load = activeLoads.get(player.credentialsHash) ?? loadAndCache(player);
      activeLoads.set(player.credentialsHash, load);
      return load;
    },
  };
}
