import { computeStoreDate } from '../store-day';
import { DAY_MS, HOUR_MS, toIsoTime } from '../time';
import { formatAlertBody, type Alert, type AlertTarget } from './alert';
import type { AlertSettings } from './alert-settings';
import { moveOutOfQuietHours } from './quiet-hours';

const REMINDER_LEAD_MS = 4 * HOUR_MS;
/** A month without a wake-up is covered, within the 64 pending notifications that iOS keeps. */
const REMINDER_DAY_COUNT = 31;

/** Times are on the device's clock, by which the system delivers. */
export interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
  deliverAt: number;
  expiresAt: number;
}

export interface PlanningTime {
  deviceNow: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

function isEnabled({ kind }: Alert, settings: AlertSettings): boolean {
  if (kind === 'match') return settings.wishlistMatch;
  if (kind === 'summary') return settings.tierSummary;
  // A test alert is sent directly, whatever the hour.
  return kind === 'signedOut';
}

/** Plans each alert for now or the end of quiet hours, unless it has expired by then. */
export function planAlertNotifications(
  alerts: readonly Alert[],
  settings: AlertSettings,
  { deviceNow, clockOffsetMs }: PlanningTime,
): PlannedNotification[] {
  const deliverAt = moveOutOfQuietHours(deviceNow, settings, 'later');
  return alerts.flatMap((alert) => {
    const expiresAt = Date.parse(alert.expiresAt) - clockOffsetMs;
    if (deliverAt >= expiresAt || !isEnabled(alert, settings)) return [];
    const { id, title, target } = alert;
    return {
      id,
      title,
      body: formatAlertBody(alert, deliverAt + clockOffsetMs),
      target,
      deliverAt,
      expiresAt,
    };
  });
}

/** Plans a reminder before each coming reset after `checkedResetAt`, the saved store's reset. */
export function planReminders(
  checkedResetAt: string | undefined,
  settings: AlertSettings,
  { deviceNow, clockOffsetMs }: PlanningTime,
): PlannedNotification[] {
  if (!settings.wishlistMatch) return [];
  // Without a saved store, the Unix epoch anchors resets at 00:00 UTC.
  const anchor = checkedResetAt ? Date.parse(checkedResetAt) : 0;
  const elapsedDayCount = Math.max(0, Math.floor((deviceNow + clockOffsetMs - anchor) / DAY_MS));

  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex): PlannedNotification => {
    const resetAt = anchor + (elapsedDayCount + dayIndex + 1) * DAY_MS;
    const expiresAt = resetAt - clockOffsetMs;
    const preferredTime = expiresAt - REMINDER_LEAD_MS;
    const laterTime = moveOutOfQuietHours(preferredTime, settings, 'later');
    const leavesAnHour = laterTime <= expiresAt - HOUR_MS;
    return {
      id: `reminder:${computeStoreDate(toIsoTime(resetAt))}`,
      title: "Today's store hasn't been checked",
      body: 'Open Vitrine before it resets, so that no wished skin slips by.',
      target: { screen: 'home' },
      deliverAt: leavesAnHour ? laterTime : moveOutOfQuietHours(preferredTime, settings, 'earlier'),
      expiresAt,
    };
  }).filter(({ deliverAt }) => deliverAt > deviceNow);
}
