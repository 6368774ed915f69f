import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../backend/start-backend';

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Port ${port} is unavailable (${error.code}). Stop the process that uses it, or choose other ports:\n  npm run dev -- --port <number>`,
      );
    });
    await once(server.close(), 'close');
  }
}
