import { z } from 'zod';

import {
  countSchema,
  fallBackToNull,
  idSchema,
  keepValidRows,
  textSchema,
} from '../upstream/lenient-schemas';

// Only an item's id is required. Any other malformed field, offer or section costs only itself.

const offerIdSchema = fallBackToNull(textSchema);
const amountSchema = fallBackToNull(countSchema);
const quantitySchema = fallBackToNull(countSchema.positive());
const secondsSchema = fallBackToNull(z.number().transform(Math.round).pipe(z.int32()));

/** Amounts by currency id. */
const costSchema = fallBackToNull(z.record(z.string().toLowerCase(), amountSchema));
export type RiotCost = z.infer<typeof costSchema>;

const itemSchema = z.object({ ItemTypeID: fallBackToNull(idSchema), ItemID: idSchema });

const offerSchema = z.object({
  OfferID: offerIdSchema,
  Cost: costSchema,
  Rewards: z.tuple([itemSchema.extend({ Quantity: quantitySchema })], z.unknown()),
});
export type RiotOffer = z.infer<typeof offerSchema>;

const bonusOfferSchema = z.object({
  BonusOfferID: offerIdSchema,
  Offer: offerSchema,
  DiscountPercent: fallBackToNull(z.int().min(0).max(100)),
  DiscountCosts: costSchema,
});
export type RiotBonusOffer = z.infer<typeof bonusOfferSchema>;

const bundleItemSchema = z.object({
  // An item without an id is not shown, but its price still counts towards the bundle's.
  Item: fallBackToNull(itemSchema.extend({ Amount: quantitySchema })),
  BasePrice: amountSchema,
  DiscountedPrice: amountSchema,
  CurrencyID: fallBackToNull(idSchema),
});

const bundleSchema = z.object({
  ID: offerIdSchema,
  DataAssetID: fallBackToNull(idSchema),
  CurrencyID: fallBackToNull(idSchema),
  Items: keepValidRows(bundleItemSchema),
  ItemOffers: z.unknown().optional(),
  TotalBaseCost: costSchema,
  TotalDiscountedCost: costSchema,
  DurationRemainingInSeconds: secondsSchema,
  WholesaleOnly: fallBackToNull(z.literal([true, false, 1, 0])).transform(Boolean),
});
export type RiotBundle = z.infer<typeof bundleSchema>;

/** A bundle's `ItemOffers` repeat its `Items`, so they are parsed only when those are missing. */
export const bundleItemOffersSchema = keepValidRows(
  z.object({ Offer: offerSchema, DiscountedCost: costSchema }),
);

const wrappedOffersSchema = keepValidRows(z.object({ Offer: offerSchema }));

const sectionsSchema = z.object({
  SkinsPanelLayout: fallBackToNull(
    z.object({
      SingleItemOffers: keepValidRows(idSchema),
      SingleItemStoreOffers: keepValidRows(offerSchema),
      SingleItemOffersRemainingDurationInSeconds: secondsSchema,
    }),
  ),
  BonusStore: fallBackToNull(
    z.object({
      BonusStoreOffers: keepValidRows(bonusOfferSchema),
      BonusStoreRemainingDurationInSeconds: secondsSchema,
    }),
  ),
  FeaturedBundle: fallBackToNull(
    z.object({
      Bundle: fallBackToNull(bundleSchema),
      Bundles: keepValidRows(bundleSchema),
      BundleRemainingDurationInSeconds: secondsSchema,
    }),
  ),
  AccessoryStore: fallBackToNull(
    z.object({
      AccessoryStoreOffers: wrappedOffersSchema,
      AccessoryStoreRemainingDurationInSeconds: secondsSchema,
    }),
  ),
  UpgradeCurrencyStore: fallBackToNull(z.object({ UpgradeCurrencyOffers: wrappedOffersSchema })),
});

/** An empty object is an account without game data. Any other body needs one readable section. */
const responseSchema = z.union([
  sectionsSchema.refine((sections) => Object.values(sections).some(Boolean)),
  z.strictObject({}).transform((emptyBody) => sectionsSchema.parse(emptyBody)),
]);

/** Compiled, because every player's storefront passes through it at the reset. */
export const storefrontSchema = z.compile(responseSchema);
export type RiotStorefront = z.infer<typeof storefrontSchema>;
