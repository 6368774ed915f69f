import { SECOND_MS } from '@vitrine/core';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import { textSchema } from '../../upstream/lenient-schemas';
import type { UpstreamClient } from '../../upstream/upstream-client';
import { CATALOG_ROUTES, type CatalogRoute, type CatalogRows } from './parse-catalog';

export const MAX_CATALOG_RESPONSE_BYTES = 64 * 1024 * 1024;

const HOST = 'valorant-api.com';
const DOWNLOAD_TIMEOUT_MS = 60 * SECOND_MS;
/** Short, because a player's request can be waiting for the version. */
const VERSION_TIMEOUT_MS = 4 * SECOND_MS;

/** Skins would be mispriced or misnamed without these. The other routes only label items. */
const REQUIRED_ROUTES = new Set<CatalogRoute>(['weapons', 'contenttiers', 'themes', 'contracts']);

const gameVersionSchema = z.object({ manifestId: textSchema, riotClientVersion: textSchema });
export type GameVersion = z.infer<typeof gameVersionSchema>;

export type CatalogHost = ReturnType<typeof createCatalogHost>;

export function createCatalogHost(upstream: UpstreamClient, log: FastifyBaseLogger) {
  async function fetchData<Data>(route: string, dataSchema: z.ZodType<Data>, timeoutMs: number) {
    const path = `/v1/${route}`;
    const signal = AbortSignal.timeout(timeoutMs);
    const { status, json } = await upstream.sendRequest({ host: HOST, path, signal });
    const envelope = z.object({ data: dataSchema }).safeParse(json);
    if (status !== 200 || !envelope.success) {
      throw new Error(`${HOST}${path} responded with status ${status} and no valid data`);
    }
    return envelope.data.data;
  }

  async function fetchRouteRows(route: CatalogRoute): Promise<unknown[]> {
    try {
      return await fetchData(route, z.array(z.unknown()), DOWNLOAD_TIMEOUT_MS);
    } catch (err) {
      if (REQUIRED_ROUTES.has(route)) throw err;
      log.warn({ err, route }, 'Optional catalog route skipped');
      return [];
    }
  }

  return {
    fetchGameVersion: () => fetchData('version', gameVersionSchema, VERSION_TIMEOUT_MS),

    async fetchRows(): Promise<CatalogRows> {
      const downloads = CATALOG_ROUTES.map(async (route) => [route, await fetchRouteRows(route)]);
      return Object.fromEntries(await Promise.all(downloads));
    },
  };
}
