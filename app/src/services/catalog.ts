import { noop, queryOptions, type QueryClient } from '@tanstack/react-query';
import { indexCatalog, MINUTE_MS, type CatalogIndex } from '@vitrine/core';

import type { ApiClient } from '@/services/api-client';
import { QUERY_KEYS } from '@/services/query-keys';
import { createCatalogCache } from '@/store/catalog-cache';
import type { DocumentStorage } from '@/store/document-storage';

const MIN_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export function createCatalogService(
  api: ApiClient,
  documents: DocumentStorage,
  queryClient: QueryClient,
) {
  const cache = createCatalogCache(documents);
  let restoration: Promise<void> | undefined;

  async function restoreCatalog(): Promise<void> {
    const catalog = await cache.readCatalog();
    if (catalog)
      queryClient.setQueryData(QUERY_KEYS.catalog, indexCatalog(catalog), { updatedAt: 0 });
  }

  /** Sends no request. */
  async function getCachedCatalog(): Promise<CatalogIndex | undefined> {
    restoration ??= restoreCatalog().catch(noop);
    await restoration;
    return queryClient.getQueryData<CatalogIndex>(QUERY_KEYS.catalog);
  }

  async function fetchCatalog(): Promise<CatalogIndex> {
    const cached = await getCachedCatalog();
    const downloaded = await api.getCatalog(cached?.version || null);
    if (downloaded) {
      // Not awaited: the catalog shows at once, and `documents` reports a failed write.
      cache.writeCatalog(downloaded).catch(noop);
      return indexCatalog(downloaded);
    }
    if (!cached) throw new Error('GET /catalog answered 304 to a request without a version');
    return cached;
  }

  const query = queryOptions({
    queryKey: QUERY_KEYS.catalog,
    queryFn: fetchCatalog,
    staleTime: MIN_REFRESH_INTERVAL_MS,
    structuralSharing: false,
  });

  return {
    query,
    getCachedCatalog,
    /** Throttled. A failure keeps the cached catalog and does not reject. */
    refreshCatalog: () => queryClient.query(query).catch(noop),
    /** Not throttled, for a Retry button. */
    reloadCatalog: () => queryClient.query({ ...query, staleTime: 0 }).catch(noop),
    async clearCatalog(): Promise<void> {
      await cache.clearCatalog();
      void queryClient.resetQueries({ queryKey: QUERY_KEYS.catalog });
    },
  };
}
export type CatalogService = ReturnType<typeof createCatalogService>;
