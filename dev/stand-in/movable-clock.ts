import type { Clock } from '@vitrine/core';

/** Runs at normal speed, at an adjustable offset from the system clock. */
export interface MovableClock extends Clock {
  getOffsetMs(): number;
  advance(durationMs: number): void;
  set(timestamp: number): void;
  /** Undoes every `advance` and `set`. */
  reset(): void;
}

export function createMovableClock(startTime: number): MovableClock {
  const initialOffsetMs = startTime - Date.now();
  let offsetMs = initialOffsetMs;
  return {
    now: () => Date.now() + offsetMs,
    getOffsetMs: () => offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    set(timestamp) {
      offsetMs = timestamp - Date.now();
    },
    reset() {
      offsetMs = initialOffsetMs;
    },
  };
}
