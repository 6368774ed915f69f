import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../db/tables';
import { buildCatalog } from './build-catalog';
import { createCatalogLookup } from './catalog-lookup';
import { readCatalogState, readRecords } from './catalog-repository';
import { publishCatalog } from './published-catalog';
import { readSightings } from './sighting-repository';

export type CatalogCache = Awaited<ReturnType<typeof loadCatalogCache>>;

/** The stored catalog in memory. Requests read only this, so they survive a database outage. */
export async function loadCatalogCache(database: Database) {
  let state = await readCatalogState(database);
  let records = await readRecords(database);
  let sightings = await readSightings(database);
  let lookup = createCatalogLookup(records);
  let published = publishCatalog(buildCatalog(records, sightings));

  function republishCatalog(): void {
    const catalog = buildCatalog(records, sightings);
    if (catalog.version !== published.version) published = publishCatalog(catalog);
  }

  async function reloadRecords(): Promise<void> {
    records = await readRecords(database);
    lookup = createCatalogLookup(records);
    republishCatalog();
  }

  async function reloadSightings(): Promise<void> {
    const storedSightings = await readSightings(database);
    // Most sightings only confirm a known price.
    if (isDeepStrictEqual(storedSightings, sightings)) return;
    sightings = storedSightings;
    republishCatalog();
  }

  return {
    getState: () => state,
    getLookup: () => lookup,
    getPublished: () => published,

    async syncWithDatabase(): Promise<void> {
      const storedState = await readCatalogState(database);
      if (storedState.pricesRevision !== state.pricesRevision) await reloadSightings();
      if (storedState.recordsRevision !== state.recordsRevision) await reloadRecords();
      state = storedState;
    },
  };
}
