import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { BellIcon, ChevronLeftIcon, SettingsIcon, UserIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { TOP_BAR_HEIGHT } from '@/constants/theme';
import { usePlayerStores } from '@/hooks/use-account';
import { useRouter } from '@/hooks/use-router';

interface TopBarProps {
  /** Replaces the wordmark. */
  title?: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, leading, trailing }: TopBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-rule bg-card" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center px-2" style={{ height: TOP_BAR_HEIGHT }}>
        <View className="min-w-11 flex-1 flex-row">{leading}</View>
        <Text
          variant={title ? 'body' : 'wordmark'}
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {title ?? 'Vitrine'}
        </Text>
        <View className="min-w-11 flex-1 flex-row justify-end">{trailing}</View>
      </View>
    </View>
  );
}

export function BackBar({ title }: { title?: string }) {
  const { goBack } = useRouter();
  return (
    <TopBar
      title={title}
      leading={<IconButton icon={ChevronLeftIcon} label="Back" onPress={goBack} />}
    />
  );
}

export function MainBar() {
  const { navigate } = useRouter();
  const unreadCount = useStore(
    usePlayerStores().alerts,
    (alerts) => alerts.filter(({ isRead }) => !isRead).length,
  );
  return (
    <TopBar
      leading={<IconButton icon={UserIcon} label="Profile" onPress={() => navigate('Profile')} />}
      trailing={
        <>
          <View>
            <IconButton
              icon={BellIcon}
              label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
              onPress={() => navigate('Alerts')}
            />
            {unreadCount > 0 && (
              <View className="pointer-events-none absolute right-2.5 top-2 h-3 w-3 rounded-full border-2 border-card bg-garnet" />
            )}
          </View>
          <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigate('Settings')} />
        </>
      }
    />
  );
}
