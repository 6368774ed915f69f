import { MINUTE_MS } from '@vitrine/core';
import { execa } from 'execa';
import waitFor from 'p-wait-for';

import type { Backend } from '../backend';
import { OFFLINE_EXPO_ENVIRONMENT } from '../expo-environment';

const STARTUP_TIMEOUT_MS = 3 * MINUTE_MS;

export function startMetro(port: number, { apiUrl, standInUrl }: Backend) {
  return execa('expo', ['start', '--localhost', '--port', String(port)], {
    // NativeWind finds its configuration through the working directory.
    cwd: new URL('..', import.meta.url),
    preferLocal: true,
    reject: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_STAND_IN_URL: standInUrl,
    },
  });
}

export async function waitForMetro(appOrigin: string): Promise<void> {
  const isServing = () =>
    fetch(appOrigin).then(
      (response) => response.ok,
      () => false,
    );
  await waitFor(isServing, {
    interval: 250,
    timeout: {
      milliseconds: STARTUP_TIMEOUT_MS,
      message: `Metro did not serve ${appOrigin} within ${STARTUP_TIMEOUT_MS} ms.`,
    },
  });
}
