import { z } from 'zod';

export const IMAGE_HOST = 'media.valorant-api.com';
export const VIDEO_HOST = 'valorant.dyn.riotcdn.net';

const itemSchema = z.looseObject({ uuid: z.string(), displayName: z.string() });
const itemsSchema = z.array(itemSchema);

const skinSchema = itemSchema.extend({
  themeUuid: z.string(),
  levels: z.tuple([itemSchema], itemSchema),
  chromas: itemsSchema,
});
export type WireSkin = z.infer<typeof skinSchema>;

/** The `data` of each catalog route. Only the fields that the stand-in reads are declared. */
export const wireCatalogSchema = z.object({
  weapons: z.array(itemSchema.extend({ skins: z.array(skinSchema) })),
  themes: itemsSchema,
  contenttiers: itemsSchema,
  bundles: itemsSchema,
  buddies: z.array(itemSchema.extend({ levels: itemsSchema })),
  sprays: itemsSchema,
  playercards: itemsSchema,
  playertitles: z.array(z.unknown()),
  flex: itemsSchema,
  currencies: itemsSchema,
  competitivetiers: z.array(z.unknown()),
  contracts: z.array(
    itemSchema.extend({
      content: z.looseObject({
        relationType: z.string().nullable(),
        relationUuid: z.string().nullable(),
      }),
    }),
  ),
  version: z.looseObject({ manifestId: z.string(), riotClientVersion: z.string() }),
});
export type WireCatalog = z.infer<typeof wireCatalogSchema>;

export function buildImageUrl(kind: string, id: string, imageName = 'displayicon'): string {
  return `https://${IMAGE_HOST}/${kind}/${id}/${imageName}.png`;
}

/** Serializes `value` with every media URL pointed at the stand-in on `standInHost`. */
export function serializeWithLocalMedia(value: unknown, standInHost: string): string {
  return JSON.stringify(value).replaceAll('"https://', `"http://${standInHost}/`);
}

/** Returns "Red" for the chroma name "Reaver Vandal Level 4\r\n(Variant 1 Red)". */
export function parseVariantName(chromaName: string): string {
  return /\(Variant \d+ (.+)\)/.exec(chromaName)?.[1] ?? chromaName;
}
