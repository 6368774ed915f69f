import { COLORS, SECOND_MS } from '@vitrine/core';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { LocalNotification, LocalNotifier } from './local-notifier';

const BANNER_DURATION_MS = 6 * SECOND_MS;

function Banner({
  notifier,
  notification,
}: {
  notifier: LocalNotifier;
  notification: LocalNotification;
}) {
  useEffect(() => {
    const timeoutId = setTimeout(() => notifier.dismissBanner(notification.id), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notifier, notification.id]);

  return (
    <View
      role="alert"
      aria-label="Notification"
      className="mx-2 mt-2 flex-row rounded-[20px] border border-rule bg-card shadow-xl"
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={() => notifier.tapBanner(notification)}
      >
        <View aria-hidden className="size-10 items-center justify-center rounded-[10px] bg-carbon">
          <View className="size-3.5 rotate-45 border-2 border-gold" />
        </View>
        <View className="flex-1">
          <Text className="font-semibold text-[15px] text-carbon">{notification.title}</Text>
          <Text className="font-regular text-[13px] leading-[18px] text-graphite">
            {notification.body}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss notification"
        className="w-11 items-center justify-center active:opacity-60"
        onPress={() => notifier.dismissBanner(notification.id)}
      >
        <X size={18} color={COLORS.pebble} />
      </Pressable>
    </View>
  );
}

export function NotificationBanners({ notifier }: { notifier: LocalNotifier }) {
  const banners = useStore(notifier.banners);
  return (
    <View className="absolute top-0 w-full max-w-[420px] self-center">
      {banners.map((notification) => (
        <Banner key={notification.id} notifier={notifier} notification={notification} />
      ))}
    </View>
  );
}
