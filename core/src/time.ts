export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export function toIsoTime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function toUtcDate(timestamp: number): string {
  return toIsoTime(timestamp).slice(0, 10);
}

export function hasPassed(isoTime: string, now: number): boolean {
  return Date.parse(isoTime) <= now;
}
