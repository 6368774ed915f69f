import type { z } from 'zod';

import type { CatalogRecords } from '../records';
import { contractSchema } from './contract-schema';
import {
  buddySchema,
  contentTierSchema,
  currencySchema,
  namedRecordSchema,
  rankTableSchema,
  seasonSchema,
  spraySchema,
  titleSchema,
} from './row-schemas';
import { skinSchema, untieredSkinSchema, weaponSchema } from './skin-schema';

export const CATALOG_ROUTES = [
  'weapons',
  'contenttiers',
  'themes',
  'contracts',
  'bundles',
  'buddies',
  'sprays',
  'playercards',
  'playertitles',
  'flex',
  'currencies',
  'seasons',
  'competitivetiers',
] as const;

export type CatalogRoute = (typeof CATALOG_ROUTES)[number];

/** The `data` array of each valorant-api.com route. */
export type CatalogRows = Partial<Record<CatalogRoute, unknown[]>>;

/** Converts the catalog host's rows to records, skipping and counting the malformed ones. */
export function parseCatalog(rows: CatalogRows) {
  let skippedRowCount = 0;

  function parseRows<Output>(schema: z.ZodType<Output>, routeRows: unknown[] = []): Output[] {
    const results = routeRows.map((row) => schema.safeParse(row));
    const parsedRows = results.filter((result) => result.success).map((result) => result.data);
    skippedRowCount += routeRows.length - parsedRows.length;
    return parsedRows;
  }

  const records: CatalogRecords = {
    skins: parseRows(weaponSchema, rows.weapons).flatMap(({ weaponType, skinRows }) => {
      const tieredRows = skinRows.filter((row) => !untieredSkinSchema.safeParse(row).success);
      return parseRows(skinSchema, tieredRows).map((skin) => ({ ...skin, weaponType }));
    }),
    tiers: parseRows(contentTierSchema, rows.contenttiers),
    themes: parseRows(namedRecordSchema, rows.themes),
    contracts: parseRows(contractSchema, rows.contracts),
    items: [
      ...parseRows(buddySchema, rows.buddies).flat(),
      ...parseRows(spraySchema, rows.sprays),
      ...parseRows(namedRecordSchema, rows.playercards),
      ...parseRows(titleSchema, rows.playertitles).flat(),
      ...parseRows(namedRecordSchema, rows.flex),
      ...parseRows(currencySchema, rows.currencies),
    ],
    bundles: parseRows(namedRecordSchema, rows.bundles),
    acts: parseRows(seasonSchema, rows.seasons).flat(),
    // The last table is the current one.
    ranks: parseRows(rankTableSchema, rows.competitivetiers?.slice(-1)).flat(),
  };
  return { records, skippedRowCount };
}
