import { config } from 'dotenv';

const fileSettings: Record<string, string> = {};
config({ path: new URL('../../.env', import.meta.url), processEnv: fileSettings, quiet: true });

/** Reads `name` from the environment, else from the repository's `.env`. Blank counts as unset. */
export function readSetting(name: string): string | undefined {
  return process.env[name] || fileSettings[name] || undefined;
}
