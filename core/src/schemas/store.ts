import { z } from 'zod';

import { amountSchema, tierSchema } from './catalog';

export const itemTypeSchema = z.enum([
  'skin',
  'buddy',
  'spray',
  'card',
  'title',
  'flex',
  'currency',
  'other',
]);
export type ItemType = z.infer<typeof itemTypeSchema>;

export const offerSchema = z.object({
  /** Unique within its market. For a Night Market card, Riot's `BonusOfferID`. */
  id: z.string(),
  /** The skin's uuid. For an unknown skin or another item type, the item id that Riot sent. */
  skinId: z.string(),
  kind: z.enum(['daily', 'discount', 'bundleItem', 'accessory']),
  type: itemTypeSchema,
  /** Null when the server's catalog lacks the item. */
  name: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** Inlined so that a store renders and alerts before the catalog is loaded. */
  tier: tierSchema.nullable(),
  quantity: z.int().positive(),
  currency: z.enum(['premium', 'upgrade', 'accessory']),
  /** What the item costs on its own. Null when neither Riot nor the catalog gives a price. */
  price: amountSchema.nullable(),
  /** Night Market only: the price before the discount. */
  originalPrice: amountSchema.nullable(),
  /** Night Market only: a whole percent. */
  discountPercent: amountSchema.nullable(),
  /** Bundle items only: Riot's `DiscountedPrice`, which holds only with the whole bundle. */
  priceInBundle: amountSchema.nullable(),
  /** The server sends false for every Night Market card; the phone keeps the reveals. */
  revealed: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;
export type GameCurrency = Offer['currency'];

export const storeSnapshotSchema = z.object({
  id: z.string(),
  playerId: z.string(),
  /** The UTC day on which the rotation began. */
  date: z.iso.date(),
  offers: z.array(offerSchema),
  fetchedAt: z.iso.datetime(),
  resetAt: z.iso.datetime(),
});
export type StoreSnapshot = z.infer<typeof storeSnapshotSchema>;

/** The Night Market or the accessory store. A closed market has no offers and a null `endsAt`. */
export const marketSchema = z.object({
  offers: z.array(offerSchema),
  endsAt: z.iso.datetime().nullable(),
});
export type Market = z.infer<typeof marketSchema>;

const bundleSchema = z.object({
  id: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  price: amountSchema,
  /** The items' total when bought one by one. */
  originalPrice: amountSchema,
  /** The items are not sold singly. */
  wholesaleOnly: z.boolean(),
  items: z.array(offerSchema),
  endsAt: z.iso.datetime(),
});
export type Bundle = z.infer<typeof bundleSchema>;
export const bundlesSchema = z.array(bundleSchema);
