import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { getDatabaseName, getDatabaseUrl, replaceDatabaseName } from './database-url';
import { describeDatabaseError } from './describe-database-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

const CLOSE_CONNECTIONS_SQL =
  'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user';

export async function executeSql(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(url: string) {
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  const identifier = escapeIdentifier(getDatabaseName(url));
  await executeSql(
    maintenanceUrl,
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return {
    url,
    async drop() {
      // DROP DATABASE WITH (FORCE) fails for an ordinary role while autovacuum is connected.
      await executeSql(maintenanceUrl, CLOSE_CONNECTIONS_SQL, [getDatabaseName(url)]);
      await executeSql(maintenanceUrl, `DROP DATABASE ${identifier}`);
    },
  };
}

function throwSetupError(cause: Error, databaseUrl: string): never {
  throw new Error(describeDatabaseError(cause, databaseUrl), { cause });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await executeSql(databaseUrl, 'SELECT 1')
    .catch((error) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    })
    .catch((error) => throwSetupError(error, databaseUrl));
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export function createTemporaryDatabase() {
  const databaseName = `vitrine_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  return createDatabase(databaseUrl).catch((error) => throwSetupError(error, databaseUrl));
}
