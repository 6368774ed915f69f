import {
  itemizeCost,
  toIsoTime,
  upsertEntry,
  type CostLines,
  type Selection,
  type Skin,
  type WishlistEntry,
} from '@vitrine/core';
import { useMemo } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';

export interface PricedEntry {
  entry: WishlistEntry;
  skin: Skin;
  lines: CostLines;
}

export function usePricedWishlist(): PricedEntry[] {
  const { catalog, pricing, wishlist } = useSkinData();
  return useMemo(
    () =>
      wishlist.flatMap((entry) => {
        const skin = catalog?.findSkin(entry.skinId);
        return skin ? { entry, skin, lines: itemizeCost(skin, entry, pricing) } : [];
      }),
    [catalog, pricing, wishlist],
  );
}

/** Each action resolves to whether the change was stored. */
export function useWishlistActions() {
  const { stores, services, serverClock } = useRuntime();
  return {
    saveSelection(skin: Skin, { levelIndex, variantId }: Selection, editedEntry?: WishlistEntry) {
      const identity = editedEntry ?? {
        id: services.createId(),
        createdAt: toIsoTime(serverClock.now()),
      };
      const entry = { ...identity, skinId: skin.id, levelIndex, variantId };
      return stores.wishlist.tryUpdateValue((entries) => upsertEntry(entries, skin, entry));
    },
    removeEntry: (entryId: string) =>
      stores.wishlist.tryUpdateValue((entries) => entries.filter(({ id }) => id !== entryId)),
  };
}
