import {
  createSkinSearch,
  filterSkins,
  sortForBrowsing,
  sortSkins,
  type Skin,
  type SkinFilters,
  type SortOrder,
} from '@vitrine/core';
import { useMemo } from 'react';

const searchesBySkins = new WeakMap<readonly Skin[], ReturnType<typeof createSkinSearch>>();

/** Builds the index at its first use, so that neither launch nor a tab switch waits for it. */
export function getSkinSearch(skins: readonly Skin[]) {
  const search = searchesBySkins.get(skins) ?? createSkinSearch(skins);
  searchesBySkins.set(skins, search);
  return search;
}

export function useSkinResults(
  skins: readonly Skin[],
  query: string,
  filters: SkinFilters,
  order: SortOrder,
) {
  const browsedSkins = useMemo(() => sortForBrowsing(skins), [skins]);
  return useMemo(() => {
    const matches = query === '' ? browsedSkins : getSkinSearch(skins)(query);
    return sortSkins(filterSkins(matches, filters), order);
  }, [skins, browsedSkins, query, filters, order]);
}
