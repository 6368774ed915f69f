import type { NotificationPermission } from '@/services/notifier';

import type { LocalNotification } from './local-notifier';
import type { RecordedShare } from './system-actions';

/** The phone's side of the controls, for tests and the browser console. */
export interface DevTools {
  listNotifications(): LocalNotification[];
  setNotificationPermission(permission: NotificationPermission): void;
  /** Synchronizes the clock, then runs the store check as a background wake-up does. */
  runBackgroundTask(): Promise<void>;
  /** Applies the stand-in's time now, not within a second, and delivers what is due. */
  syncClock(): Promise<void>;
  listShares(): RecordedShare[];
}

declare global {
  var vitrineDev: DevTools;
}
