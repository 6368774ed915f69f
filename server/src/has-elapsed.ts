import type { Clock } from '@vitrine/core';

/** The distance is absolute, so that a clock that is set back cannot prolong a wait indefinitely. */
export function hasElapsed(clock: Clock, durationMs: number, since: number | Date | null): boolean {
  return since === null || Math.abs(clock.now() - Number(since)) >= durationMs;
}
