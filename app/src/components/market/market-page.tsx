import { noop } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TileGridSkeleton } from '@/components/skin/tile';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { WifiOffIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { CONNECTION_ADVICE } from '@/constants/copy';
import { describeFailure, useIsOffline } from '@/hooks/use-connection';
import { useResource } from '@/hooks/use-resource';
import { useRuntime } from '@/hooks/use-runtime';
import type { MarketSection } from '@/navigation/routes';
import { formatLocalTime } from '@/services/format-date';

/** Gives a market pull-to-refresh and its loading, failed and offline states. */
export function MarketPage({
  resource,
  children,
}: {
  resource: MarketSection;
  children: ReactNode;
}) {
  const { runInForeground } = useRuntime().storeCheck;
  const { data, error, isFetching } = useResource(resource);
  const isOffline = useIsOffline(resource);
  const isDark = resource === 'nightMarket';
  const reason = describeFailure(error);
  const retry = {
    label: 'Retry',
    disabled: isFetching,
    onPress: () => runInForeground().catch(noop),
  };

  return (
    <Screen isDark={isDark} onRefresh={runInForeground}>
      {data && isOffline && (
        <Banner
          icon={WifiOffIcon}
          title={`Offline, showing ${formatLocalTime(data.requestedAt)}`}
          message={reason}
          action={retry}
        />
      )}
      {data && children}
      {!data && isOffline && (
        <EmptyState
          icon={WifiOffIcon}
          isDark={isDark}
          title="Could not load your store"
          message={reason ?? CONNECTION_ADVICE}
        >
          <Button variant={isDark ? 'secondary' : 'primary'} {...retry} />
        </EmptyState>
      )}
      {!data && !isOffline && (
        <View className={isDark ? 'opacity-10' : 'opacity-100'}>
          <Skeleton label="Loading your store">
            <SkeletonBlock className="h-3.5 w-2/5 rounded" />
            <SkeletonBlock className="mb-2 h-8 w-3/5 rounded" />
            <TileGridSkeleton />
          </Skeleton>
        </View>
      )}
    </Screen>
  );
}
