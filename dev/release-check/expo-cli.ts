import { execa } from 'execa';

import { OFFLINE_EXPO_ENVIRONMENT } from '../expo-environment';

/** A reserved name that is only written into the config. No request is sent to it. */
export const API_HOST = 'vitrine.example';

/** Runs the Expo CLI and resolves to its standard output. */
export async function runExpo(args: string[], apiUrl = `https://${API_HOST}`): Promise<string> {
  const { stdout } = await execa('expo', args, {
    // From any other working directory, NativeWind silently emits no styles.
    cwd: new URL('../../app/', import.meta.url),
    preferLocal: true,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, VITRINE_API_URL: apiUrl },
  });
  return stdout;
}
