import { type Clock, MINUTE_MS, SECOND_MS } from '@vitrine/core';
import type { FastifyBaseLogger } from 'fastify';

import { ApiError } from '../../api-error';
import { hasElapsed } from '../../has-elapsed';
import type { CatalogCache } from '../catalog-cache';
import type { CatalogHost, GameVersion } from './catalog-host';

const POLL_INTERVAL_MS = 15 * MINUTE_MS;
/** After a forced check that found no new version, further ones wait this long. */
const FORCED_CHECK_COOLDOWN_MS = 5 * SECOND_MS;

interface Dependencies {
  host: CatalogHost;
  cache: CatalogCache;
  clock: Clock;
  log: FastifyBaseLogger;
}

export type GameVersionTracker = ReturnType<typeof createGameVersionTracker>;

export function createGameVersionTracker({ host, cache, clock, log }: Dependencies) {
  let latestVersion: GameVersion | null = null;
  let activeCheck: Promise<void> | null = null;
  let checkedAt: number | null = null;
  let cooldownStartedAt: number | null = null;

  async function updateLatestVersion(): Promise<void> {
    try {
      latestVersion = await host.fetchGameVersion();
    } catch (err) {
      log.warn({ err }, 'Game version check failed');
    }
    checkedAt = clock.now();
    activeCheck = null;
  }

  /** Concurrent callers share one request. A failed check keeps the last known version. */
  function checkVersion(): Promise<void> {
    activeCheck ??= updateLatestVersion();
    return activeCheck;
  }

  // The stored version lets an instance that starts while the catalog host is down serve stores.
  const findClientVersion = () =>
    latestVersion?.riotClientVersion ?? cache.getState().clientVersion;

  return {
    checkVersion,

    getLatestVersion: () => latestVersion,

    async pollVersion(): Promise<void> {
      if (hasElapsed(clock, POLL_INTERVAL_MS, checkedAt)) await checkVersion();
    },

    async getClientVersion(): Promise<string> {
      if (!findClientVersion()) await checkVersion();
      const clientVersion = findClientVersion();
      if (!clientVersion) {
        throw new ApiError('catalog_unavailable', 'The game client version is not known yet');
      }
      return clientVersion;
    },

    async replaceClientVersion(rejectedVersion: string): Promise<void> {
      if (findClientVersion() !== rejectedVersion) return;
      if (!hasElapsed(clock, FORCED_CHECK_COOLDOWN_MS, cooldownStartedAt)) return;
      await checkVersion();
      if (findClientVersion() === rejectedVersion) cooldownStartedAt = clock.now();
    },
  };
}
