import { DAY_MS, MINUTE_MS, SECOND_MS, toIsoTime, toUtcDate } from './time';

const ROUNDING_STEP_MS = 10 * MINUTE_MS;

/** Converts a Riot countdown to an end time. Raw values fall on either side of midnight. */
export function computeEndTime(receivedAt: number, remainingSeconds: number): string {
  const rawEndTime = receivedAt + remainingSeconds * SECOND_MS;
  return toIsoTime(Math.round(rawEndTime / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

/** Returns the UTC day on which the rotation that ends at `resetAt` began. */
export function computeStoreDate(resetAt: string): string {
  return toUtcDate(Date.parse(resetAt) - DAY_MS);
}
