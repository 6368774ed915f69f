import { SECOND_MS, systemClock } from '@vitrine/core';
import closeWithGrace from 'close-with-grace';

import { createServer } from './create-server';
import { describeError } from './logging';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;

try {
  const settings = parseSettings(process.env);
  const server = await createServer({ settings, clock: systemClock });
  await server.listen({ host: settings.host, port: settings.port });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
} catch (error) {
  console.error(`The server did not start. ${describeError(error)}`);
  process.exit(1);
}
