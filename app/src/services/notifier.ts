import type { AlertTarget } from '@vitrine/core';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationOptions {
  /** Scheduling an id again replaces the earlier notification and shows no second one. */
  id: string;
  /** What a tap opens. */
  target: AlertTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** `at` is on the device's clock. A time that has passed delivers immediately. */
  schedule(title: string, body: string, at: Date, options: NotificationOptions): Promise<void>;
  /** Cancels a notification that is still pending. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Resolves to null: there is no push vendor. */
  getToken(): Promise<string | null>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: AlertTarget) => void): () => void;
}
