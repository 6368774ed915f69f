import type { FastifyInstance } from 'fastify';

const SWEEP_INTERVAL_MS = 50;

/**
 * Fastify closes only the connections that are idle when shutdown begins. One with a request in
 * flight would afterwards hold the server open until its keep-alive timeout.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let sweepTimer: ReturnType<typeof setInterval> | undefined;
  server.addHook('preClose', async () => {
    sweepTimer = setInterval(() => server.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(sweepTimer));
}
