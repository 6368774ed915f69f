import { alertTargetSchema, SECOND_MS } from '@vitrine/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'store-alerts';

/**
 * A date trigger must still be in the future when native code reads it: Android silently drops a
 * past one, and iOS rounds it down to whole seconds and then throws.
 */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Store alerts',
    description: 'Wishlist matches, the daily tier summary and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function buildTrigger(at: Date): Notifications.NotificationTriggerInput {
  if (at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
}

async function isPresented(id: string) {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.some(({ request }) => request.identifier === id);
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 and later report "denied" even before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },

    async schedule(title, body, at, { id, target }) {
      // Replacing a presented notification would sound and vibrate a second time.
      if (await isPresented(id)) return;
      await createAndroidChannel();
      // On Android, an immediate notification leaves a pending alarm with the same id in place.
      await Notifications.cancelScheduledNotificationAsync(id);
      try {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { target } },
          trigger: buildTrigger(at),
        });
      } catch (error) {
        // iOS can refuse a request that it may not show. That must not fail the store check.
        if ((await getPermission()) === 'granted') throw error;
      }
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    getToken: async () => null,

    subscribeToTaps(listener) {
      // Native code holds the last tap until it is cleared. Reading every tap from there reports
      // the launch tap once, even when its event also arrives after the subscription.
      function consumeLastTap() {
        const response = Notifications.getLastNotificationResponse();
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        const target = alertTargetSchema.safeParse(data?.target);
        if (target.success) listener(target.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastTap);
      consumeLastTap();
      return () => subscription.remove();
    },
  };
}
