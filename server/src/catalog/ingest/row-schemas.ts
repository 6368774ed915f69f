import type { Tier } from '@vitrine/core';
import { z } from 'zod';

import {
  countSchema,
  fallBackToNull,
  idSchema,
  keepValidRows,
  mediaUrlSchema,
  textSchema,
  timestampSchema,
} from '../../upstream/lenient-schemas';
import type { ActRecord, NamedRecord } from '../records';

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

const namedRowSchema = z.object({
  uuid: idSchema,
  displayName: textSchema,
  displayIcon: mediaUrlSchema,
});

function toNamedRecord(
  row: z.infer<typeof namedRowSchema>,
  preferredImageUrl?: string | null,
): NamedRecord {
  return { id: row.uuid, name: row.displayName, imageUrl: preferredImageUrl ?? row.displayIcon };
}

export const namedRecordSchema = namedRowSchema.transform((row) => toNamedRecord(row));

export const spraySchema = namedRowSchema
  .extend({ fullTransparentIcon: mediaUrlSchema })
  .transform((row) => toNamedRecord(row, row.fullTransparentIcon));

export const currencySchema = namedRowSchema.transform((row) =>
  toNamedRecord({ ...row, displayName: toTitleCase(row.displayName) }),
);

/** Riot refers to a buddy by a level id, and only the parent has a readable name. */
export const buddySchema = namedRowSchema
  .extend({ levels: z.array(z.object({ uuid: idSchema })) })
  .transform((row) => row.levels.map(({ uuid }) => toNamedRecord({ ...row, uuid })));

/** The empty title has neither name nor text, and gives no record. */
export const titleSchema = z
  .object({
    uuid: idSchema,
    displayName: fallBackToNull(textSchema),
    titleText: fallBackToNull(textSchema),
  })
  .transform((row): NamedRecord[] => {
    const name = row.displayName ?? row.titleText;
    return name ? [{ id: row.uuid, name, imageUrl: null }] : [];
  });

export const contentTierSchema = z
  .object({
    uuid: idSchema,
    devName: textSchema,
    rank: z.int().min(0).max(4),
    highlightColor: z.string().regex(/^[\da-f]{6}/i),
  })
  .transform((row): Tier => ({
    id: row.uuid,
    name: row.devName,
    rank: row.rank + 1,
    color: `#${row.highlightColor.slice(0, 6)}`,
  }));

/** Episodes are seasons too, and give no record. */
export const seasonSchema = z
  .object({
    uuid: idSchema,
    type: fallBackToNull(z.string()),
    startTime: timestampSchema,
    endTime: timestampSchema,
  })
  .transform(({ uuid, type, startTime, endTime }): ActRecord[] =>
    type === 'EAresSeasonType::Act' ? [{ id: uuid, startsAt: startTime, endsAt: endTime }] : [],
  );

const rankSchema = z
  .object({
    tier: countSchema,
    tierName: textSchema,
    largeIcon: mediaUrlSchema,
    smallIcon: mediaUrlSchema,
  })
  .transform((row): NamedRecord => ({
    id: String(row.tier),
    name: toTitleCase(row.tierName),
    imageUrl: row.largeIcon ?? row.smallIcon,
  }));

export const rankTableSchema = z
  .object({ tiers: keepValidRows(rankSchema) })
  .transform(({ tiers }) => tiers);
