import { readFileSync } from 'node:fs';

import { skinSchema } from '@vitrine/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(new URL(fileName, import.meta.url)), { columns: true });
  return z.array(rowSchema).parse(rows);
}

export const COLLECTIONS = readTable(
  'collections.csv',
  z.object({
    key: z.string(),
    name: z.string(),
    codeName: z.string(),
    availability: skinSchema.shape.availability,
    themeId: z.guid(),
  }),
);

function getCollection(key: string) {
  const collection = COLLECTIONS.find((candidate) => candidate.key === key);
  if (!collection) throw new Error(`collections.csv has no row with key "${key}".`);
  return collection;
}

const listSchema = z.string().transform((cell) => (cell ? cell.split(';') : []));

export const SKINS = readTable(
  'skins.csv',
  z.object({
    collection: z.string().transform(getCollection),
    name: z.string(),
    weapon: z.string(),
    tier: z.enum(['Select', 'Deluxe', 'Premium', 'Exclusive', 'Ultra']),
    price: z.string().transform((cell) => (cell ? Number(cell) : null)),
    /** What each level from 2 up adds; "None" where the game names no feature. */
    upgrades: listSchema,
    variants: listSchema,
    video: z.stringbool(),
    skinId: z.guid(),
    levelId: z.guid(),
  }),
);
export type SkinRow = (typeof SKINS)[number];

export const PRICED_SKINS = SKINS.filter(
  (skin): skin is SkinRow & { price: number } => skin.price !== null,
);

export const UNRELEASED_SKIN = SKINS.find((skin) => skin.name === 'Mystbloom Phantom')!;
