import type { Catalog, Skin, Tier } from './schemas/catalog';

export interface CatalogIndex extends Catalog {
  /** Accepts a skin's id, or the level-1 id by which Riot names it. */
  findSkin(id: string): Skin | undefined;
  findTier(skin: Skin): Tier | null;
}

export function indexCatalog(catalog: Catalog): CatalogIndex {
  const skinsById = new Map<string, Skin>();
  for (const skin of catalog.skins) {
    skinsById.set(skin.id, skin);
    if (skin.levels[0]) skinsById.set(skin.levels[0].id, skin);
  }
  return {
    ...catalog,
    findSkin: (id) => skinsById.get(id),
    findTier: (skin) => catalog.tiers.find((tier) => tier.id === skin.tierId) ?? null,
  };
}
