import type { Skin } from './schemas/catalog';

/** An empty list lets every value through. */
export interface SkinFilters {
  weaponTypes: string[];
  tierIds: string[];
  collections: string[];
}

export const NO_FILTERS: SkinFilters = { weaponTypes: [], tierIds: [], collections: [] };

export type SortOrder = 'relevance' | 'name' | 'priceAscending' | 'priceDescending';

export function countFilters({ weaponTypes, tierIds, collections }: SkinFilters): number {
  return weaponTypes.length + tierIds.length + collections.length;
}

function allowsValue(allowedValues: string[], value: string | null): boolean {
  return allowedValues.length === 0 || (value !== null && allowedValues.includes(value));
}

export function filterSkins(skins: readonly Skin[], filters: SkinFilters): Skin[] {
  return skins.filter(
    (skin) =>
      allowsValue(filters.weaponTypes, skin.weaponType) &&
      allowsValue(filters.tierIds, skin.tierId) &&
      allowsValue(filters.collections, skin.collection),
  );
}

/** Ignores case and accents. `localeCompare` crosses into native code on each call in Hermes. */
function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getText(item).normalize('NFD').toLowerCase() }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Skins that are not sold for VP come last in both directions. */
function sortByPrice(skins: readonly Skin[], direction: 1 | -1): Skin[] {
  const getKey = ({ basePrice }: Skin) =>
    basePrice === null ? Number.MAX_SAFE_INTEGER : direction * basePrice;
  return [...skins].sort((a, b) => getKey(a) - getKey(b));
}

export function sortSkins(skins: readonly Skin[], order: SortOrder): readonly Skin[] {
  switch (order) {
    case 'relevance':
      return skins;
    case 'name':
      return sortByText(skins, (skin) => skin.name);
    case 'priceAscending':
      return sortByPrice(skins, 1);
    case 'priceDescending':
      return sortByPrice(skins, -1);
  }
}

/** The order without a query: by name, with the skins that can reach a daily store first. */
export function sortForBrowsing(skins: readonly Skin[]): Skin[] {
  return sortByText(skins, (skin) => `${skin.availability === 'store' ? 0 : 1} ${skin.name}`);
}

export function listWeaponTypes(skins: readonly Skin[]): string[] {
  return [...new Set(skins.map((skin) => skin.weaponType))].sort();
}

/** Lists collection names by their count of store skins, largest first. */
export function listLargestCollections(skins: readonly Skin[]): string[] {
  const countsByName = new Map<string, number>();
  for (const { collection, availability } of skins) {
    if (collection && availability === 'store')
      countsByName.set(collection, (countsByName.get(collection) ?? 0) + 1);
  }
  return [...countsByName].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
