import {
  DAY_MS,
  HOUR_MS,
  restoreOffers,
  toIsoTime,
  toUtcDate,
  type StoreSnapshot,
} from '@vitrine/core';

import { deriveId } from '../ids';
import { getPlayer } from '../players';
import { getPeriod } from '../rotations';
import { listDailySkins } from './generated-store';

const HISTORY_DAY_COUNT = 120;
const MISSED_DAYS_AGO = [5, 11, 18, 19, 33, 47, 48, 49, 50, 76, 101];

/** Returns the snapshots that the player's phone has saved before today. Only Vera has any. */
export function buildHistorySeed(playerId: string, now: number): StoreSnapshot[] {
  const vera = getPlayer('Vera');
  if (playerId !== vera.id) return [];
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => HISTORY_DAY_COUNT - index)
    .filter((daysAgo) => !MISSED_DAYS_AGO.includes(daysAgo))
    .map((daysAgo) => {
      const { index, startTime, endTime } = getPeriod('daily', now - daysAgo * DAY_MS);
      const date = toUtcDate(startTime);
      return {
        id: deriveId(playerId, 'snapshot', index),
        playerId,
        date,
        offers: restoreOffers({ date, offers: listDailySkins(vera, index) }, undefined),
        fetchedAt: toIsoTime(startTime + HOUR_MS),
        resetAt: toIsoTime(endTime),
      };
    });
}
