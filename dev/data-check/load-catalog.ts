import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Catalog } from '@vitrine/core';
import { buildCatalog, CATALOG_ROUTES, type CatalogRecords, parseCatalog } from '@vitrine/server';

export async function readCatalogRows(dataDirectory: string, route: string): Promise<unknown[]> {
  const text = await readFile(join(dataDirectory, 'catalog', `${route}.json`), 'utf8');
  return JSON.parse(text).data;
}

/** Parses `<dataDirectory>/catalog/<route>.json` with the server's ingest code. */
export async function loadCatalogRecords(dataDirectory: string): Promise<CatalogRecords> {
  const entries = await Promise.all(
    CATALOG_ROUTES.map(async (route) => [route, await readCatalogRows(dataDirectory, route)]),
  );
  return parseCatalog(Object.fromEntries(entries)).records;
}

/** Returns what `GET /catalog` would send for `dataDirectory` before any price is seen. */
export async function loadCatalog(dataDirectory: string): Promise<Catalog> {
  return buildCatalog(await loadCatalogRecords(dataDirectory));
}
