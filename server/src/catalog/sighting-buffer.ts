import type { RadianitePack } from '@vitrine/core';

import type { Database } from '../db/tables';
import type { SeenPrice, Sightings } from './records';
import { saveSightings, type Timestamped } from './sighting-repository';

/** Batches writes, so a store never waits for the database and an outage loses no sighting. */
export function createSightingBuffer(database: Database) {
  const pendingPrices = new Map<string, Timestamped<SeenPrice>>();
  let pendingPacks: Timestamped<RadianitePack[]> | null = null;

  return {
    addSightings({ prices, radianitePacks }: Sightings): void {
      const seenAt = performance.now();
      for (const price of prices) pendingPrices.set(price.levelId, { value: price, seenAt });
      if (radianitePacks.length > 0) pendingPacks = { value: radianitePacks, seenAt };
    },

    async flush(): Promise<void> {
      const prices = [...pendingPrices.values()];
      const packs = pendingPacks;
      if (prices.length === 0 && !packs) return;

      await saveSightings(database, prices, packs);

      // Sightings that arrived during the write stay pending.
      for (const price of prices) {
        const { levelId } = price.value;
        if (pendingPrices.get(levelId) === price) pendingPrices.delete(levelId);
      }
      if (pendingPacks === packs) pendingPacks = null;
    },
  };
}
