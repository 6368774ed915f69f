import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Catalog } from '@vitrine/core';
import { buildCatalog, CATALOG_ROUTES, parseCatalog } from '@vitrine/server';

/** Parses `<dataDirectory>/catalog/<route>.json` with the server's ingest code. */
export async function loadCatalogRecords(dataDirectory: string) {
  const entries = await Promise.all(
    CATALOG_ROUTES.map(async (route) => {
      const text = await readFile(join(dataDirectory, 'catalog', `${route}.json`), 'utf8');
      return [route, JSON.parse(text).data];
    }),
  );
  return parseCatalog(Object.fromEntries(entries));
}

/** Returns what `GET /catalog` would send for `dataDirectory` before any price is seen. */
export async function loadCatalog(dataDirectory: string): Promise<Catalog> {
  const { records } = await loadCatalogRecords(dataDirectory);
  return buildCatalog(records);
}
