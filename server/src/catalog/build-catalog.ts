import type { Catalog, Skin } from '@vitrine/core';

import { hashJson } from '../hash-json';
import { LISTED_RADIANITE_PACKS, TOP_UP_PACKS } from './pricing/packs';
import { PRICE_BOOK } from './pricing/price-book';
import { createSkinPricer } from './pricing/skin-pricer';
import { type CatalogRecords, indexById, NO_SIGHTINGS } from './records';

const VERSION_LENGTH = 16;

const collator = new Intl.Collator('en');

/** The version is a hash of the content, so every instance gives the same catalog the same one. */
export function buildCatalog(records: CatalogRecords, sightings = NO_SIGHTINGS): Catalog {
  const themesById = indexById(records.themes);
  const priceSkin = createSkinPricer({
    skins: records.skins,
    contracts: records.contracts,
    seenPrices: sightings.prices,
    priceBook: PRICE_BOOK,
  });

  const skins = records.skins.map((record): Skin => {
    const { firstLevelId, isLimitedEdition, ...publicFields } = record;
    const collection = themesById.get(record.collectionId)?.name ?? null;
    return { ...publicFields, collection, ...priceSkin(record) };
  });

  const content = {
    skins: skins.toSorted((left, right) => collator.compare(left.name, right.name)),
    tiers: records.tiers.toSorted((left, right) => left.rank - right.rank),
    topUpPacks: TOP_UP_PACKS,
    radianitePacks:
      sightings.radianitePacks.length > 0 ? sightings.radianitePacks : LISTED_RADIANITE_PACKS,
  };
  return { version: hashJson(content).slice(0, VERSION_LENGTH), ...content };
}
