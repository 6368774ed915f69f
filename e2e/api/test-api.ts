import { createServer, parseSettings } from '@vitrine/server';
import { onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, startBackend } from '../../dev/backend';
import { connectToServer } from '../support/connect-to-server';

const START_TIME = Date.parse('2026-12-22T12:00:00Z');

/** Background tasks take a few ticks to act. */
export const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 20_000, interval: 100 });

/** Starts the stand-in and a server on a database of their own, until the current test ends. */
export async function startTestApi(settings = {}) {
  // Cleanup callbacks run in reverse order.
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const logLines = [];
  const logStream = { write: (line) => void logLines.push(line) };
  const backend = await startBackend({
    databaseUrl: database.url,
    settings,
    logStream,
    startTime: START_TIME,
  });
  onTestFinished(backend.stop);

  /** Starts another instance on the same stand-in and, by default, the same database. */
  async function startInstance(instanceSettings = {}) {
    const server = await createServer({
      settings: parseSettings({
        DATABASE_URL: database.url,
        UPSTREAM_URL: `${backend.standInUrl}/{host}`,
        ...instanceSettings,
      }),
      clock: backend.clock,
      logStream,
    });
    onTestFinished(() => server.close());
    const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    return { ...connectToServer(apiUrl, backend.control), close: () => server.close() };
  }

  return {
    ...backend,
    ...connectToServer(backend.apiUrl, backend.control),
    databaseUrl: database.url,
    logLines,
    countLogLines: (text) => logLines.filter((line) => line.includes(text)).length,
    startInstance,
  };
}
