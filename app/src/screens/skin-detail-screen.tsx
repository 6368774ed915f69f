import { useQuery } from '@tanstack/react-query';

import { BackBar } from '@/components/chrome/top-bar';
import { SkinDetail } from '@/components/skin-detail/skin-detail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';
import type { RootScreenProps } from '@/navigation/routes';

/** Refreshes the catalog, which is still loading or is older than the skin. */
function MissingSkin() {
  const { isFetching, refetch } = useQuery({
    ...useRuntime().catalog.query,
    refetchOnMount: 'always',
  });
  return (
    <>
      <BackBar />
      <Screen>
        {isFetching ? (
          <Skeleton label="Loading the skin">
            <SkeletonBlock className="aspect-[10/7]" />
            <SkeletonBlock className="h-8 w-3/5 rounded" />
            <SkeletonBlock className="h-12 rounded-full" />
          </Skeleton>
        ) : (
          <EmptyState
            icon={SearchIcon}
            title="Could not load this skin"
            message="It may be too new for the catalog, or you may be offline."
          >
            <Button label="Retry" onPress={refetch} />
          </EmptyState>
        )}
      </Screen>
    </>
  );
}

export function SkinDetailScreen({ route: { params } }: RootScreenProps<'SkinDetail'>) {
  const { catalog } = useSkinData();
  const skin = catalog?.findSkin(params.skinId);
  if (!catalog || !skin) return <MissingSkin />;
  return <SkinDetail key={skin.id} catalog={catalog} skin={skin} entryId={params.entryId} />;
}
