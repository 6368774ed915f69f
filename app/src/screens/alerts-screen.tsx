import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AlertRow } from '@/components/alerts/alert-row';
import { PermissionBanner } from '@/components/alerts/permission-banner';
import { EstimateNote } from '@/components/skin/estimate-note';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { BellIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { GUTTER } from '@/constants/theme';
import { usePlayerStores } from '@/hooks/use-account';
import { useRouter } from '@/hooks/use-router';

export function AlertsScreen() {
  const insets = useSafeAreaInsets();
  const { openTab } = useRouter();
  const store = usePlayerStores().alerts;
  const alerts = useStore(store);
  const unreadCount = alerts.filter(({ isRead }) => !isRead).length;

  // On leaving, so that the unread marks stay while the list is being read.
  useFocusEffect(
    useCallback(
      () => () =>
        void store.tryUpdateValue((stored) => stored.map((alert) => ({ ...alert, isRead: true }))),
      [store],
    ),
  );

  return (
    <FlatList
      data={alerts}
      renderItem={({ item }) => <AlertRow alert={item} />}
      contentContainerStyle={{
        flexGrow: 1,
        padding: GUTTER,
        paddingBottom: GUTTER + insets.bottom,
      }}
      ListHeaderComponent={
        <View className="gap-5 pb-5">
          <PageHeading
            overline={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
            title="Alerts"
          />
          <PermissionBanner />
        </View>
      }
      ListFooterComponent={alerts.some(({ kind }) => kind === 'match') ? <EstimateNote /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={BellIcon}
          title="No alerts yet"
          message="While you are signed in, Vitrine tells you here when a wished skin is on offer."
        >
          <Button label="Find a skin" onPress={() => openTab('Search')} />
        </EmptyState>
      }
    />
  );
}
