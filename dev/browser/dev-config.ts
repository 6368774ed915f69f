export interface DevConfig {
  apiUrl: string;
  standInUrl: string;
}

declare global {
  /** Set by a test before the bundle runs, so that one export serves any backend. */
  var vitrineDevConfig: DevConfig | undefined;
}

export function readDevConfig(): DevConfig {
  const { apiUrl, standInUrl } = globalThis.vitrineDevConfig ?? {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    standInUrl: process.env.EXPO_PUBLIC_STAND_IN_URL,
  };
  if (!apiUrl || !standInUrl) {
    throw new Error('apiUrl or standInUrl is unset. Start the app with `npm run dev`.');
  }
  return { apiUrl, standInUrl };
}
