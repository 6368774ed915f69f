import type { Clock } from '@vitrine/core';

import type { ApiClient } from '@/services/api-client';
import type { Notifier } from '@/services/notifier';
import type { KeyValueStorage } from '@/store/key-value-storage';

/** Cookie values by name. */
export type Cookies = Record<string, string>;

/** Keys match /^[\w.-]+$/. `getItem` rejects, and never resolves to null, when unreadable. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** The sign-in web view's cookies. */
export interface CookieJar {
  /** Resolves to the cookies, HttpOnly included, that the web view sends to Riot's sign-in host. */
  readRiotCookies(): Promise<Cookies>;
  clearCookies(): Promise<void>;
}

export interface RiotAuthResponse {
  status: number;
  location: string | null;
  /** Several `Set-Cookie` headers arrive comma-joined. */
  setCookie: string | null;
}

export interface RiotAuthClient {
  /**
   * Sends a GET for `path` (with its query) to Riot's sign-in host, with `cookieHeader` as its only
   * cookies and redirects off. Rejects on a network failure or after `REQUEST_TIMEOUT_MS`.
   */
  sendRequest(path: string, cookieHeader: string): Promise<RiotAuthResponse>;
}

/** Wakes the app periodically. The entry point connects each wake-up to the store check. */
export interface BackgroundScheduler {
  registerTask(): Promise<void>;
  /** Does nothing when the task is not registered. */
  unregisterTask(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SystemActions {
  openShareDialog(message: string, url: string): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

/** Everything that the entry point hands to `createRuntime`. */
export interface DeviceServices {
  api: ApiClient;
  notifier: Notifier;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cookieJar: CookieJar;
  riotAuth: RiotAuthClient;
  backgroundScheduler: BackgroundScheduler;
  network: NetworkMonitor;
  system: SystemActions;
  clock: Clock;
  /** Returns a cryptographically random UUID. */
  createId(): string;
}

/** Props of the view, handed to `<App>`, that shows Riot's sign-in page. */
export interface SignInViewProps {
  url: string;
  /** Receives each main-frame URL, possibly twice. Returns false when it must not be loaded. */
  onNavigate(url: string): boolean;
  /** The page could not be loaded. */
  onError(): void;
}
