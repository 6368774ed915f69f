import { MINUTE_MS } from '../time';
import type { AlertSettings } from './alert-settings';

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isQuietTime(timestamp: number, settings: AlertSettings): boolean {
  if (!settings.hasQuietHours) return false;
  const localTime = new Date(timestamp);
  const minute = localTime.getHours() * 60 + localTime.getMinutes();
  const start = toMinuteOfDay(settings.quietStart);
  const end = toMinuteOfDay(settings.quietEnd);
  return start <= end ? minute >= start && minute < end : minute >= start || minute < end;
}

/**
 * Returns `timestamp`, or the nearest whole minute outside quiet hours in the given direction.
 * Stepping by minutes stays correct where daylight saving skips or repeats a boundary.
 */
export function moveOutOfQuietHours(
  timestamp: number,
  settings: AlertSettings,
  direction: 'earlier' | 'later',
): number {
  if (!isQuietTime(timestamp, settings)) return timestamp;
  const stepMs = direction === 'later' ? MINUTE_MS : -MINUTE_MS;
  let candidate = timestamp - (timestamp % MINUTE_MS);
  while (isQuietTime(candidate, settings)) candidate += stepMs;
  return candidate;
}
