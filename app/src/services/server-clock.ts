import { MINUTE_MS, type Clock, type PlanningTime } from '@vitrine/core';

import type { PersistedStore } from '@/store/persisted-store';

/** Latency and the server's storefront cache stay well below this. */
const TOLERANCE_MS = 3 * MINUTE_MS;

/** The device's clock, corrected by the server's, so that a wrong one ends no store early or late. */
export function createServerClock(deviceClock: Clock, offsetStore: PersistedStore<number>) {
  return {
    now: () => deviceClock.now() + offsetStore.getState(),

    getPlanningTime: (): PlanningTime => ({
      deviceNow: deviceClock.now(),
      clockOffsetMs: offsetStore.getState(),
    }),

    /** `requestedAt` is the device's time at the start of the request that gave `serverTime`. */
    async recordServerTime(serverTime: string, requestedAt: number): Promise<void> {
      const receivedAt = deviceClock.now();
      // The app was suspended during the request, so `serverTime` is stale.
      if (Math.abs(receivedAt - requestedAt) > MINUTE_MS) return;
      const offsetMs = Date.parse(serverTime) - receivedAt;
      if (Math.abs(offsetMs - offsetStore.getState()) < TOLERANCE_MS) return;
      await offsetStore.tryUpdateValue(() => (Math.abs(offsetMs) < TOLERANCE_MS ? 0 : offsetMs));
    },
  };
}
export type ServerClock = ReturnType<typeof createServerClock>;
