import {
  DAY_MS,
  HOUR_MS,
  toIsoTime,
  toUtcDate,
  type Offer,
  type StoreSnapshot,
} from '@vitrine/core';

import type { SkinRow } from '../catalog/skin-table';
import { TIERS } from '../catalog/tiers';
import { buildImageUrl } from '../catalog/wire-catalog';
import { deriveId } from '../ids';
import { getPlayer } from '../players';
import { getPeriod } from '../rotations';
import { listDailySkins } from './generated-store';

const HISTORY_DAY_COUNT = 120;
const MISSED_DAYS_AGO = [5, 11, 18, 19, 33, 47, 48, 49, 50, 76, 101];

function buildOffer(skin: SkinRow): Offer {
  return {
    id: skin.levelId,
    skinId: skin.skinId,
    kind: 'daily',
    type: 'skin',
    name: skin.name,
    imageUrl: buildImageUrl('weaponskinlevels', skin.levelId),
    tier: { ...TIERS[skin.tier], name: skin.tier },
    quantity: 1,
    currency: 'premium',
    price: skin.price,
    originalPrice: null,
    discountPercent: null,
    priceInBundle: null,
    revealed: true,
  };
}

/** Returns the snapshots that the player's phone has saved before today. Only Vera has any. */
export function buildHistorySeed(playerId: string, now: number): StoreSnapshot[] {
  const vera = getPlayer('Vera');
  if (playerId !== vera.id) return [];
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => HISTORY_DAY_COUNT - index)
    .filter((daysAgo) => !MISSED_DAYS_AGO.includes(daysAgo))
    .map((daysAgo) => {
      const { index, startTime, endTime } = getPeriod('daily', now - daysAgo * DAY_MS);
      return {
        id: deriveId(playerId, 'snapshot', index),
        playerId,
        date: toUtcDate(startTime),
        offers: listDailySkins(vera, index).map(buildOffer),
        fetchedAt: toIsoTime(startTime + HOUR_MS),
        resetAt: toIsoTime(endTime),
      };
    });
}
