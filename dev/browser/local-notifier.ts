import { hasPassed, type AlertTarget, type Clock } from '@vitrine/core';
import { createStore } from 'zustand/vanilla';

import type { NotificationPermission, Notifier } from '@/services/notifier';

const NOTIFICATIONS_KEY = 'vitrine-dev/notifications';
const PERMISSION_KEY = 'vitrine-dev/notification-permission';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** An ISO 8601 time. */
  at: string;
  target: AlertTarget;
  status: 'scheduled' | 'delivered';
}

export type LocalNotifier = ReturnType<typeof createLocalNotifier>;

export function createLocalNotifier(clock: Clock, storage: Pick<Storage, 'getItem' | 'setItem'>) {
  const banners = createStore<LocalNotification[]>(() => []);
  const tapListeners = new Set<(target: AlertTarget) => void>();

  const readPermission = () =>
    (storage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
  const setPermission = (permission: NotificationPermission) =>
    storage.setItem(PERMISSION_KEY, permission);
  const listNotifications = (): LocalNotification[] =>
    JSON.parse(storage.getItem(NOTIFICATIONS_KEY) ?? '[]');
  const saveNotifications = (notifications: LocalNotification[]) =>
    storage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));

  function removeScheduled(id: string): void {
    saveNotifications(
      listNotifications().filter((other) => other.id !== id || other.status === 'delivered'),
    );
  }

  /** Without permission, a due notification is discarded, as on a phone. */
  function deliverDueNotifications(): void {
    for (const notification of listNotifications()) {
      if (notification.status === 'delivered' || !hasPassed(notification.at, clock.now())) continue;
      removeScheduled(notification.id);
      if (readPermission() !== 'granted') continue;
      saveNotifications([...listNotifications(), { ...notification, status: 'delivered' }]);
      banners.setState((visibleBanners) => [...visibleBanners, notification], true);
    }
  }

  function dismissBanner(id: string): void {
    banners.setState((visibleBanners) => visibleBanners.filter((banner) => banner.id !== id), true);
  }

  function tapBanner({ id, target }: LocalNotification): void {
    dismissBanner(id);
    for (const listener of tapListeners) listener(target);
  }

  const notifier: Notifier = {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') setPermission('granted');
      return readPermission();
    },
    async schedule(title, body, at, { id, target }) {
      removeScheduled(id);
      const others = listNotifications();
      const isDelivered = others.some((other) => other.id === id);
      if (isDelivered) return;
      saveNotifications([
        ...others,
        { id, title, body, at: at.toISOString(), target, status: 'scheduled' },
      ]);
      deliverDueNotifications();
    },
    cancel: async (id) => removeScheduled(id),
    getToken: async () => null,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };

  return {
    ...notifier,
    banners,
    listNotifications,
    setPermission,
    deliverDueNotifications,
    dismissBanner,
    tapBanner,
  };
}
