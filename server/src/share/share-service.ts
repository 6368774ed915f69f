import {
  type Clock,
  DAY_MS,
  hasPassed,
  HOUR_MS,
  type SharedStore,
  type ShareLink,
} from '@vitrine/core';

import { ApiError } from '../api-error';
import type { Database } from '../db/tables';
import { hasElapsed } from '../has-elapsed';
import {
  deleteSharesExpiredBefore,
  findShare,
  insertShare,
  type ShareContent,
} from './share-repository';

/** An expired link responds with 410 for this long, and with 404 once it is purged. */
const EXPIRED_LINK_RETENTION_MS = 30 * DAY_MS;
const PURGE_INTERVAL_MS = HOUR_MS;

export function createShareService(database: Database, clock: Clock, publicUrl: string) {
  let purgedAt: number | null = null;

  function toShareLink(id: string, { offers, ...content }: ShareContent): ShareLink {
    return {
      id,
      url: `${publicUrl}/s/${id}`,
      ...content,
      offerSkinIds: offers.map((offer) => offer.skinId),
    };
  }

  return {
    async createLink(playerId: string, content: ShareContent): Promise<ShareLink> {
      return toShareLink(await insertShare(database, playerId, content), content);
    },

    async getSharedStore(id: string): Promise<SharedStore> {
      const content = await findShare(database, id);
      if (!content) throw new ApiError('share_not_found', 'No share link has this id');
      if (hasPassed(content.expiresAt, clock.now())) {
        throw new ApiError('share_expired', `The share link expired at ${content.expiresAt}`);
      }
      return { ...toShareLink(id, content), offers: content.offers };
    },

    async purgeIfDue(): Promise<void> {
      if (!hasElapsed(clock, PURGE_INTERVAL_MS, purgedAt)) return;
      const now = clock.now();
      await deleteSharesExpiredBefore(database, new Date(now - EXPIRED_LINK_RETENTION_MS));
      purgedAt = now;
    },
  };
}
