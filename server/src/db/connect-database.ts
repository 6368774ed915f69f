import { MINUTE_MS, SECOND_MS } from '@vitrine/core';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './tables';

export function connectDatabase(databaseUrl: string, log: FastifyBaseLogger): Database {
  // pg would parse a date column as local midnight, which shifts the day.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString: databaseUrl,
    types: typeOverrides,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 3 * SECOND_MS,
    query_timeout: 5 * SECOND_MS,
    // Frees the refresh lock of an instance that vanished without closing its connection.
    idle_in_transaction_session_timeout: 5 * MINUTE_MS,
  });
  // Without both listeners, a PostgreSQL restart is an uncaught error: the pool reports idle
  // clients, and a checked-out client reports for itself.
  pool.on('error', (err) => log.debug({ err }, 'Idle database connection discarded'));
  pool.on('connect', (client) => {
    client.on('error', (err) => log.warn({ err }, 'Database connection lost'));
  });

  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
