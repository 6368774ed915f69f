import {
  indexAppearances,
  type Appearances,
  type CatalogIndex,
  type SavedDay,
} from '@vitrine/core';
import { useStore } from 'zustand';

import { usePlayerStores } from '@/hooks/use-account';
import { useSkinData } from '@/hooks/use-skin-data';

const NO_DAYS: SavedDay[] = [];

const indexesByDays = new WeakMap<
  SavedDay[],
  { catalog: CatalogIndex | undefined; appearances: Appearances }
>();

/** Three tabs read the index, and building it walks the whole history. */
function getAppearances(days: SavedDay[], catalog: CatalogIndex | undefined): Appearances {
  const cached = indexesByDays.get(days);
  if (cached && cached.catalog === catalog) return cached.appearances;
  const appearances = indexAppearances(
    days,
    (savedId) => catalog?.findSkin(savedId)?.id ?? savedId,
  );
  indexesByDays.set(days, { catalog, appearances });
  return appearances;
}

/** `days` is null while history loads. */
export function useHistory() {
  const { catalog } = useSkinData();
  const days = useStore(usePlayerStores().history);
  return { days, appearances: getAppearances(days ?? NO_DAYS, catalog) };
}
