import { maxHeaderSize } from 'node:http';

import type { Clock } from '@vitrine/core';
import { fastify, type FastifyInstance, LogController } from 'fastify';

import { connectDatabase } from './db/connect-database';
import { applyMigrations } from './db/migrations';
import { drainConnectionsOnClose } from './http/drain-connections';
import { sendJsonError } from './http/error-handler';
import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from './http/limits';
import { registerMiddleware } from './http/register-middleware';
import { createLoggerOptions, type LogStream } from './logging';
import { appLinkRoutes } from './routes/app-link-routes';
import { catalogRoutes } from './routes/catalog-routes';
import { healthRoutes } from './routes/health-routes';
import { playerRoutes } from './routes/player-routes';
import { sessionRoutes } from './routes/session-routes';
import { shareRoutes } from './routes/share-routes';
import type { Settings } from './settings';
import { startServices } from './start-services';

const ROUTE_PLUGINS = [
  healthRoutes,
  catalogRoutes,
  sessionRoutes,
  playerRoutes,
  shareRoutes,
  appLinkRoutes,
];

interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** Receives JSON log lines. The default is standard output. */
  logStream?: LogStream;
}

/** Returns a migrated server that is not yet listening. `close()` releases all that it holds. */
export async function createServer({
  settings,
  clock,
  logStream,
}: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger: createLoggerOptions(settings.logLevel, logStream),
    // The middleware logs one line a request in place of Fastify's two.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendJsonError,
    // The services outlive the connections, so a request that arrives during shutdown is served.
    return503OnClosing: false,
    // A share id of any length reaches its route, which responds that the link is unknown.
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: maxHeaderSize },
  });

  drainConnectionsOnClose(server);

  // onClose hooks run in reverse order, so the database outlives the services.
  const database = connectDatabase(settings.databaseUrl, server.log);
  server.addHook('onClose', () => database.destroy());

  try {
    await applyMigrations(database);
    const services = await startServices({ settings, clock, database, log: server.log });
    server.addHook('onClose', services.stop);

    await registerMiddleware(server, settings);
    for (const plugin of ROUTE_PLUGINS) await server.register(plugin, services);
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
