import { SECOND_MS } from '@vitrine/core';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

const OFFSET_KEY = 'vitrine-dev/clock-offset';

/** Follows the stand-in's clock. Starts from the stored offset, so start-up awaits no request. */
export function startDevClock(deviceRoutes: AxiosInstance) {
  const mutex = new Mutex();
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));

  function syncOffset(): Promise<void> {
    return mutex.runExclusive(async () => {
      ({ offsetMs } = (await deviceRoutes.get<{ offsetMs: number }>('/clock')).data);
      localStorage.setItem(OFFSET_KEY, String(offsetMs));
    });
  }

  function pollOffset(): void {
    // While the stand-in is unreachable, the last offset stays in effect.
    if (navigator.onLine && !mutex.isLocked()) syncOffset().catch(() => undefined);
  }

  pollOffset();
  setInterval(pollOffset, SECOND_MS);
  return { now: () => Date.now() + offsetMs, syncOffset };
}
