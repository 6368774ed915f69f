import { type Clock, MINUTE_MS } from '@vitrine/core';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { CatalogCache } from '../catalog/catalog-cache';
import type { ActRecord } from '../catalog/records';
import { hasElapsed } from '../has-elapsed';
import type { GameClient } from '../riot/riot-client';
import { idSchema, keepValidRows, timestampSchema } from '../upstream/lenient-schemas';

const ACT_TTL_MS = 10 * MINUTE_MS;

type Act = Pick<ActRecord, 'id' | 'endsAt'>;

const activeActSchema = z.object({
  ID: idSchema,
  Type: z.string().regex(/^act$/i),
  IsActive: z.literal([true, 1]),
  EndTime: timestampSchema,
});
const contentSchema = z.object({ Seasons: keepValidRows(activeActSchema) });

async function fetchActiveAct(game: GameClient): Promise<Act> {
  const content = await game.fetchJson({
    service: 'shared',
    path: '/content-service/v3/content',
    schema: contentSchema,
  });
  const [act] = content.Seasons;
  if (!act) throw new ApiError('riot_bad_response', 'Riot listed no active act');
  return { id: act.ID, endsAt: act.EndTime };
}

export type ActResolver = ReturnType<typeof createActResolver>;

/** The act is the same for every player of a shard, so it is cached by shard. */
export function createActResolver(catalog: Pick<CatalogCache, 'getLookup'>, clock: Clock) {
  const entriesByShard = new Map<string, { act: Act; fetchedAt: number }>();

  return {
    async getCurrentAct(game: GameClient): Promise<Act> {
      const entry = entriesByShard.get(game.player.shard);
      if (
        entry &&
        clock.now() < entry.act.endsAt &&
        !hasElapsed(clock, ACT_TTL_MS, entry.fetchedAt)
      ) {
        return entry.act;
      }

      try {
        const act = await fetchActiveAct(game);
        entriesByShard.set(game.player.shard, { act, fetchedAt: clock.now() });
        return act;
      } catch (error) {
        // The catalog's dates can be hours off, so they are only a fallback.
        const act = catalog.getLookup().findActAt(clock.now());
        if (!act) throw error;
        return act;
      }
    },
  };
}
