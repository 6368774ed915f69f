import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Availability, type Catalog, indexCatalog, type Skin } from '@vitrine/core';
import { createSkinPricer, PRICE_BOOK, type PriceBook } from '@vitrine/server';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { CheckResult } from './check-result';

const MAX_RULE_MISS_COUNT = 52;

const AVAILABILITY_BY_LABEL: Record<string, Availability> = {
  store: 'store',
  limited: 'limited',
  'limited-bundle-only': 'bundleOnly',
  battlepass: 'battlePass',
  'agent-gear': 'agentGear',
  promo: 'promo',
};

const priceRowSchema = z.object({
  skinUuid: z.string(),
  level1Uuid: z.string(),
  themeUuid: z.string(),
  name: z.string(),
  weapon: z.string(),
  tier: z.string(),
  availability: z.string().transform((label) => AVAILABILITY_BY_LABEL[label] ?? label),
  vp: z.string().transform((text) => (text === '' ? null : Number(text))),
});
type PriceRow = z.infer<typeof priceRowSchema>;

type RowPricer = (row: PriceRow) => Pick<Skin, 'availability' | 'basePrice'> | undefined;

/** Runs the server's price function on the rows themselves, whether or not `catalog` has them. */
function createRowPricer(rows: PriceRow[], catalog: Catalog, priceBook: PriceBook): RowPricer {
  const toSkin = (row: PriceRow) => ({
    firstLevelId: row.level1Uuid,
    collectionId: row.themeUuid,
    tierId: catalog.tiers.find((tier) => tier.name === row.tier)?.id ?? row.tier,
    weaponType: row.weapon,
    isLimitedEdition: false,
  });
  const priceSkin = createSkinPricer({
    skins: rows.map(toSkin),
    contracts: [],
    seenPrices: [],
    priceBook,
  });
  return (row) => priceSkin(toSkin(row));
}

function compareRows(name: string, rows: PriceRow[], priceRow: RowPricer): CheckResult {
  const misses = rows.flatMap((row) => {
    const pricing = priceRow(row);
    const expected = `${row.vp} (${row.availability})`;
    const actual = `${pricing?.basePrice} (${pricing?.availability})`;
    return actual === expected ? [] : `${row.name}: expected ${expected}, got ${actual}`;
  });
  return { name, totalCount: rows.length, misses };
}

export async function checkPrices(dataDirectory: string, catalog: Catalog): Promise<CheckResult[]> {
  const csv = await readFile(join(dataDirectory, 'skin-prices.csv'));
  const rows = z.array(priceRowSchema).parse(parse(csv, { columns: true, bom: true, trim: true }));
  const { findSkin } = indexCatalog(catalog);
  const rowSkinIds = new Set(rows.map((row) => row.skinUuid));
  const soldRows = rows.filter((row) => row.vp !== null);

  return [
    {
      name: 'Catalog skins that skin-prices.csv covers',
      totalCount: catalog.skins.length,
      misses: catalog.skins.filter((skin) => !rowSkinIds.has(skin.id)).map((skin) => skin.name),
    },
    compareRows(
      'Catalog skins with the right price and availability',
      rows.filter((row) => findSkin(row.skinUuid)),
      (row) => findSkin(row.skinUuid),
    ),
    compareRows(
      'Newer sold skins with the right price and availability',
      soldRows.filter((row) => !findSkin(row.skinUuid)),
      createRowPricer(soldRows, catalog, PRICE_BOOK),
    ),
    {
      ...compareRows(
        'Store skins priced right with an empty price book',
        rows.filter((row) => row.availability === 'store'),
        createRowPricer(soldRows, catalog, {}),
      ),
      allowedMissCount: MAX_RULE_MISS_COUNT,
    },
  ];
}
