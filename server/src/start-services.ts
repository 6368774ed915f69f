import type { Clock } from '@vitrine/core';
import type { FastifyBaseLogger } from 'fastify';

import { loadCatalogCache } from './catalog/catalog-cache';
import { createCatalogHost, MAX_CATALOG_RESPONSE_BYTES } from './catalog/ingest/catalog-host';
import { createCatalogRefresher } from './catalog/ingest/catalog-refresher';
import { createGameVersionTracker } from './catalog/ingest/game-version-tracker';
import { createSightingBuffer } from './catalog/sighting-buffer';
import type { Database } from './db/tables';
import { createActResolver } from './profile/act-resolver';
import { createRiotClient, MAX_RIOT_RESPONSE_BYTES } from './riot/riot-client';
import { createScheduler } from './scheduler';
import type { Settings } from './settings';
import { createShareService } from './share/share-service';
import { extractSightings } from './store/extract-sightings';
import { fetchStorefront } from './store/fetch-storefront';
import { createStorePresenter } from './store/store-presenter';
import { createStorefrontCache } from './store/storefront-cache';
import { createUpstreamClient } from './upstream/upstream-client';

/** How often each background task wakes. Whether work is due is decided by `clock`. */
const TICK_INTERVAL_MS = 500;

interface Dependencies {
  settings: Settings;
  clock: Clock;
  database: Database;
  log: FastifyBaseLogger;
}

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Wires the services that the routes use, and starts their background tasks. */
export async function startServices({ settings, clock, database, log }: Dependencies) {
  const catalog = await loadCatalogCache(database);
  const catalogUpstream = createUpstreamClient(settings.upstreamUrl, MAX_CATALOG_RESPONSE_BYTES);
  const host = createCatalogHost(catalogUpstream, log);
  const gameVersion = createGameVersionTracker({ host, cache: catalog, clock, log });
  const refresher = createCatalogRefresher({
    database,
    host,
    cache: catalog,
    gameVersion,
    clock,
    log,
  });

  const riotUpstream = createUpstreamClient(settings.upstreamUrl, MAX_RIOT_RESPONSE_BYTES);
  const riot = createRiotClient(riotUpstream, gameVersion);
  const sightings = createSightingBuffer(database);
  const storefronts = createStorefrontCache(clock, async (player) => {
    const storefront = await fetchStorefront(riot.createGameClient(player), clock);
    sightings.addSightings(extractSightings(storefront));
    return storefront;
  });
  const shares = createShareService(database, clock, settings.publicUrl);

  const scheduler = createScheduler(log);
  scheduler.repeatTask('refresh catalog', TICK_INTERVAL_MS, refresher.refreshIfDue);
  scheduler.repeatTask('save sightings', TICK_INTERVAL_MS, sightings.flush);
  scheduler.repeatTask('sync catalog', TICK_INTERVAL_MS, catalog.syncWithDatabase);
  scheduler.repeatTask('purge share links', TICK_INTERVAL_MS, shares.purgeIfDue);

  return {
    settings,
    clock,
    database,
    catalog,
    riot,
    storefronts,
    shares,
    presenter: createStorePresenter(catalog),
    acts: createActResolver(catalog, clock),

    async stop(): Promise<void> {
      // Closing the clients aborts a catalog download that the scheduler would wait for.
      await Promise.all([scheduler.stop(), catalogUpstream.close(), riotUpstream.close()]);
      await scheduler.runTask('save sightings', sightings.flush);
    },
  };
}
