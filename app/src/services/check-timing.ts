import { ERROR_CODES, SECOND_MS } from '@vitrine/core';

import { ApiError } from '@/services/api-client';

const MIN_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 90 * SECOND_MS;

interface CheckOutcome {
  /** What the check rejected with, or null. */
  error: unknown;
  resetAt: string | undefined;
  /** The ends of the other markets. */
  otherEndTimes: (string | null | undefined)[];
}

/** Returns when the open app checks next. `jitter` is in [0, 1). */
export function computeNextCheckTime(
  { error, resetAt, otherEndTimes }: CheckOutcome,
  now: number,
  jitter: number,
): number {
  const apiError = error instanceof ApiError ? error : null;
  if (apiError?.code === ERROR_CODES.noGameData) return Infinity;

  // Just after the reset, Riot may still send yesterday's store.
  if (error || !resetAt || Date.parse(resetAt) <= now) {
    const delayMs = MIN_RETRY_DELAY_MS + jitter * (MAX_RETRY_DELAY_MS - MIN_RETRY_DELAY_MS);
    return now + Math.max(delayMs, (apiError?.retryAfterSeconds ?? 0) * SECOND_MS);
  }
  const endTimes = [resetAt, ...otherEndTimes].flatMap((time) => (time ? Date.parse(time) : []));
  return Math.min(...endTimes.filter((time) => time > now));
}
