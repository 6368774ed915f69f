import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '../backend/start-backend';
import { OFFLINE_EXPO_ENVIRONMENT } from '../expo-environment';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Exports the dev entry as a production web build. */
export async function exportWebBuild(): Promise<void> {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: new URL('..', import.meta.url),
    preferLocal: true,
    env: OFFLINE_EXPO_ENVIRONMENT,
  });
}

export async function serveWebBuild() {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, maxAge: 3600 }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
