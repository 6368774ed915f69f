import which from 'which';

import { readSetting } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const configuredPath = readSetting('CHROMIUM_PATH');
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Put it on PATH or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
