import { useQuery } from '@tanstack/react-query';

import { StoreComparison } from '@/components/share/store-comparison';
import { TileGridSkeleton } from '@/components/skin/tile';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LinkOffIcon, WifiOffIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { CONNECTION_ADVICE } from '@/constants/copy';
import { useHasPassed } from '@/hooks/use-current-time';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';
import type { RootScreenProps } from '@/navigation/routes';
import { hasStatus } from '@/services/api-client';
import { QUERY_KEYS } from '@/services/query-keys';

export function SharedStoreScreen({ route }: RootScreenProps<'SharedStore'>) {
  const { shareId } = route.params;
  const { api } = useRuntime().services;
  const { openTab } = useRouter();
  const { data, error, isError, refetch } = useQuery({
    queryKey: QUERY_KEYS.sharedStore(shareId),
    queryFn: () => api.getSharedStore(shareId),
    gcTime: 0,
  });

  const hasExpired = useHasPassed(data?.expiresAt);
  const isGone = hasExpired || hasStatus(error, 404, 410);
  if (data && !isGone) return <StoreComparison store={data} />;

  function renderStatus() {
    if (isGone) {
      return (
        <EmptyState
          icon={LinkOffIcon}
          title="This share link is no longer available"
          message="Links end with the store that they show. Ask your friend for a new one."
        >
          <Button label="Go to Home" onPress={() => openTab('Home')} />
        </EmptyState>
      );
    }
    if (isError) {
      return (
        <EmptyState icon={WifiOffIcon} title="Could not open this link" message={CONNECTION_ADVICE}>
          <Button label="Retry" onPress={refetch} />
        </EmptyState>
      );
    }
    return (
      <Skeleton label="Loading the shared store">
        <TileGridSkeleton />
      </Skeleton>
    );
  }

  return <Screen>{renderStatus()}</Screen>;
}
