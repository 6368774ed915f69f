import { type Clock, DAY_MS, MINUTE_MS, SECOND_MS } from '@vitrine/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../../db/tables';
import { hasElapsed } from '../../has-elapsed';
import type { CatalogCache } from '../catalog-cache';
import {
  type CatalogState,
  readCatalogState,
  saveRecords,
  withRefreshLock,
} from '../catalog-repository';
import type { CatalogHost } from './catalog-host';
import type { GameVersionTracker } from './game-version-tracker';
import { parseCatalog } from './parse-catalog';

const MAX_CATALOG_AGE_MS = 7 * DAY_MS;
const UNKNOWN_ID_THROTTLE_MS = 10 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface Dependencies {
  database: Database;
  host: CatalogHost;
  cache: CatalogCache;
  gameVersion: GameVersionTracker;
  clock: Clock;
  log: FastifyBaseLogger;
}

export function createCatalogRefresher({
  database,
  host,
  cache,
  gameVersion,
  clock,
  log,
}: Dependencies) {
  let failedAt: number | null = null;
  let failureCount = 0;

  function hasGameChanged(state: CatalogState): boolean {
    const version = gameVersion.getLatestVersion();
    if (!version) return false;
    return (
      version.manifestId !== state.manifestId || version.riotClientVersion !== state.clientVersion
    );
  }

  function findRefreshReason(state: CatalogState) {
    if (hasElapsed(clock, MAX_CATALOG_AGE_MS, state.refreshedAt)) return 'age';
    if (hasGameChanged(state)) return 'gameVersion';
    // An id that the cache lacks may be among stored records that it has not loaded yet.
    const isCacheCurrent = cache.getState().recordsRevision === state.recordsRevision;
    const isThrottled = !hasElapsed(clock, UNKNOWN_ID_THROTTLE_MS, state.unknownIdRefreshedAt);
    return cache.getLookup().hasMissed() && isCacheCurrent && !isThrottled ? 'unknownId' : null;
  }

  async function refreshCatalog(transaction: Database): Promise<void> {
    // Another instance may have refreshed since the last poll, or may know a newer version.
    await gameVersion.checkVersion();
    const state = await readCatalogState(transaction);
    const reason = findRefreshReason(state);
    if (!reason) return;

    const version = gameVersion.getLatestVersion();
    const { records, skippedRowCount } = parseCatalog(await host.fetchRows());
    if (records.skins.length === 0 || records.tiers.length === 0) {
      throw new Error('The catalog host returned no valid skins or no valid tiers');
    }

    const now = new Date(clock.now());
    await saveRecords(transaction, records, {
      manifestId: version?.manifestId ?? state.manifestId,
      clientVersion: version?.riotClientVersion ?? state.clientVersion,
      refreshedAt: now,
      unknownIdRefreshedAt: reason === 'unknownId' ? now : state.unknownIdRefreshedAt,
    });
    log.info({ reason, skinCount: records.skins.length, skippedRowCount }, 'Catalog refreshed');
  }

  return {
    async refreshIfDue(): Promise<void> {
      await gameVersion.pollVersion();
      const retryDelayMs = Math.min(
        MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
      );
      if (!hasElapsed(clock, retryDelayMs, failedAt) || !findRefreshReason(cache.getState()))
        return;
      try {
        await withRefreshLock(database, refreshCatalog);
        failureCount = 0;
      } catch (error) {
        failedAt = clock.now();
        failureCount += 1;
        throw error;
      }
    },
  };
}
