import type { Offer } from '@vitrine/core';

import {
  type CatalogRecords,
  indexById,
  type ItemReference,
  type NamedRecord,
  type SkinRecord,
} from './records';

type ItemDescription = Pick<Offer, 'skinId' | 'type' | 'name' | 'imageUrl' | 'tier'>;

function listUpgrades({ name, imageUrl, levels, variants }: SkinRecord): NamedRecord[] {
  return [
    ...levels.slice(1).map(({ id, index }) => ({ id, name: `${name} Level ${index}`, imageUrl })),
    ...variants.map((variant) => ({
      id: variant.id,
      name: `${name} (${variant.name})`,
      imageUrl: variant.imageUrl,
    })),
  ];
}

export type CatalogLookup = ReturnType<typeof createCatalogLookup>;

/** Resolves Riot's ids against the records, and remembers a miss so that a refresh can follow. */
export function createCatalogLookup(records: CatalogRecords) {
  const skinsByFirstLevelId = new Map(records.skins.map((skin) => [skin.firstLevelId, skin]));
  const upgradesById = indexById(records.skins.flatMap(listUpgrades));
  const tiersById = indexById(records.tiers);
  const themesById = indexById(records.themes);
  const itemsById = indexById(records.items);
  const bundlesById = indexById(records.bundles);
  const ranksById = indexById(records.ranks);
  const contractsByActId = new Map(records.contracts.map((contract) => [contract.actId, contract]));
  let hasMissed = false;

  function trackMiss<Found>(record: Found | undefined): Found | undefined {
    if (!record) hasMissed = true;
    return record;
  }

  function describeItem({ type, itemId }: ItemReference): ItemDescription {
    const skin = skinsByFirstLevelId.get(itemId);
    if (skin) {
      const tier = tiersById.get(skin.tierId) ?? null;
      return { skinId: skin.id, type: 'skin', name: skin.name, imageUrl: skin.imageUrl, tier };
    }

    const upgrade = upgradesById.get(itemId);
    // No refresh would find an item of a type that the catalog does not cover.
    const item = upgrade ?? (type === 'other' ? undefined : trackMiss(itemsById.get(itemId)));
    return {
      skinId: itemId,
      // An upgrade's price must not pass for the price of its skin.
      type: upgrade ? 'other' : type,
      name: item?.name ?? null,
      imageUrl: item?.imageUrl ?? null,
      tier: null,
    };
  }

  return {
    describeItem,
    hasMissed: () => hasMissed,
    findBundle: (assetId: string) => trackMiss(bundlesById.get(assetId)),
    findRank: (tier: number) => trackMiss(ranksById.get(String(tier))),
    findBattlePass: (actId: string) => trackMiss(contractsByActId.get(actId)),
    findActAt: (time: number) =>
      records.acts.find((act) => act.startsAt <= time && time < act.endsAt),

    findCollectionName(itemId: string): string | undefined {
      const skin = skinsByFirstLevelId.get(itemId);
      return skin && themesById.get(skin.collectionId)?.name;
    },
  };
}
