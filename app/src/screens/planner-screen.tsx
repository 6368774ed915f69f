import { normalizeSelection, type CatalogIndex } from '@vitrine/core';

import { CatalogGate } from '@/components/chrome/catalog-gate';
import { Planner, type PlanItem } from '@/components/planner/planner';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { EmptyWishlist } from '@/components/wishlist/empty-wishlist';
import { useSkinData } from '@/hooks/use-skin-data';
import type { RootScreenProps } from '@/navigation/routes';

export function PlannerScreen({ route: { params } }: RootScreenProps<'Planner'>) {
  const { wishlist } = useSkinData();
  const entries = params?.skinId
    ? [
        {
          id: params.skinId,
          skinId: params.skinId,
          levelIndex: params.levelIndex ?? 1,
          variantId: params.variantId ?? null,
        },
      ]
    : wishlist;

  function renderPlanner(catalog: CatalogIndex) {
    const items = entries.flatMap((entry): PlanItem | [] => {
      const skin = catalog.findSkin(entry.skinId);
      return skin ? { id: entry.id, skin, selection: normalizeSelection(skin, entry) } : [];
    });
    return items.length > 0 ? <Planner items={items} /> : <EmptyWishlist />;
  }

  return (
    <CatalogGate skeleton={<SkeletonBlock className="h-48 rounded-[20px]" />}>
      {renderPlanner}
    </CatalogGate>
  );
}
