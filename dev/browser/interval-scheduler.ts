import { MINUTE_MS } from '@vitrine/core';

import type { BackgroundScheduler } from '@/services/device-services';

export function createIntervalScheduler(runTask: () => Promise<void>): BackgroundScheduler {
  let intervalId: number | undefined;
  return {
    async registerTask() {
      intervalId ??= window.setInterval(() => runTask().catch(console.warn), MINUTE_MS);
    },
    async unregisterTask() {
      window.clearInterval(intervalId);
      intervalId = undefined;
    },
  };
}
