import { SECOND_MS } from '@vitrine/core';
import { createServer, parseSettings, STOREFRONT_TTL_MS } from '@vitrine/server';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import waitFor from 'p-wait-for';

import { createControlClient } from '../stand-in/control/control-client';
import { createStandIn } from '../stand-in/create-stand-in';
import { createMovableClock } from '../stand-in/movable-clock';
import { executeSql } from './database';

export const LOOPBACK_HOST = '127.0.0.1';

/** Stores depend on the date, so a fixed start gives every test run the same offers. */
const DEFAULT_START_TIME = Date.parse('2026-11-24T12:00:00Z');
const FIRST_CATALOG_TIMEOUT_MS = 45 * SECOND_MS;

/** Replacing the fingerprint makes a later share of the same store create a new link. */
const EXPIRE_SHARE_LINKS_SQL = 'UPDATE share_links SET expires_at = $1, fingerprint = id';

export interface BackendOptions {
  databaseUrl: string;
  /** The web app's origin, for CORS and for the "Open in Vitrine" link. */
  appOrigin?: string;
  replayDirectory?: string;
  /** Each defaults to a free port. */
  ports?: { api?: number; standIn?: number };
  /** Environment variables for the server, which override the ones set here. */
  settings?: Record<string, string>;
  logStream?: Parameters<typeof createServer>[0]['logStream'];
  /** The clock's initial time, in milliseconds since the Unix epoch. */
  startTime?: number;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

async function waitForCatalog(apiUrl: string): Promise<void> {
  await waitFor(async () => (await fetch(`${apiUrl}/catalog`, { method: 'HEAD' })).ok, {
    interval: 50,
    timeout: {
      milliseconds: FIRST_CATALOG_TIMEOUT_MS,
      message: `The server had no catalog after ${FIRST_CATALOG_TIMEOUT_MS} ms.`,
    },
  });
}

/** Starts the stand-in and the real server on one clock, and waits for the first catalog. */
export async function startBackend({
  databaseUrl,
  appOrigin,
  replayDirectory,
  ports,
  settings,
  logStream,
  startTime = DEFAULT_START_TIME,
}: BackendOptions) {
  const clock = createMovableClock(startTime);
  const standIn = await createStandIn({
    clock,
    replayDirectory,
    expireStorefrontCache: () => clock.advance(STOREFRONT_TTL_MS),
    expireShareLinks: () =>
      executeSql(databaseUrl, EXPIRE_SHARE_LINKS_SQL, [new Date(clock.now())]),
  });
  let server: FastifyInstance | undefined;

  async function stop(): Promise<void> {
    server?.server.closeAllConnections();
    await server?.close();
    await standIn.close();
  }

  try {
    const standInUrl = await standIn.listen({ host: LOOPBACK_HOST, port: ports?.standIn ?? 0 });
    const apiPort = ports?.api ?? (await getPort({ host: LOOPBACK_HOST }));
    const serverSettings = parseSettings({
      DATABASE_URL: databaseUrl,
      PORT: String(apiPort),
      UPSTREAM_URL: `${standInUrl}/{host}`,
      CORS_ORIGINS: appOrigin,
      APP_LINK_PREFIX: appOrigin && `${appOrigin}/`,
      LOG_LEVEL: logStream ? 'info' : 'silent',
      ...settings,
    });
    server = await createServer({ settings: serverSettings, clock, logStream });
    const apiUrl = await server.listen({ host: LOOPBACK_HOST, port: apiPort });
    await waitForCatalog(apiUrl);
    return { apiUrl, standInUrl, clock, control: createControlClient(standInUrl), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
