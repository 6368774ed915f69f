import { z } from 'zod';

import { CURRENCY_IDS } from '../ids';
import { parseInput } from '../input-error';
import type { StoreSource } from './store-source';

const premiumPriceSchema = z
  .record(z.string(), z.number())
  .transform((cost) => cost[CURRENCY_IDS.premium])
  .pipe(z.number());

const offerSchema = z.object({ OfferID: z.string(), Cost: premiumPriceSchema });

const bonusOfferSchema = z.object({
  BonusOfferID: z.string(),
  Offer: offerSchema,
  DiscountPercent: z.number(),
  DiscountCosts: premiumPriceSchema,
});

const captureSchema = z.looseObject({
  SkinsPanelLayout: z.object({
    SingleItemOffers: z.array(z.string()),
    SingleItemStoreOffers: z.array(offerSchema).nullish(),
  }),
  FeaturedBundle: z.object({ Bundles: z.array(z.looseObject({})) }),
  BonusStore: z.object({ BonusStoreOffers: z.array(bonusOfferSchema) }).nullish(),
  AccessoryStore: z.object({ AccessoryStoreOffers: z.array(z.unknown()).nullable() }).nullish(),
});

/** Gives every player the offers of one captured storefront, on every day. */
export function createReplayedStore(capture: unknown): StoreSource {
  const { SkinsPanelLayout, FeaturedBundle, BonusStore, AccessoryStore, ...otherSections } =
    parseInput(captureSchema, capture);
  const dailyOffers = SkinsPanelLayout.SingleItemOffers.map((levelId) => ({
    levelId,
    price:
      SkinsPanelLayout.SingleItemStoreOffers?.find((offer) => offer.OfferID === levelId)?.Cost ??
      null,
  }));
  const nightMarketOffers = (BonusStore?.BonusStoreOffers ?? []).map((offer) => ({
    id: offer.BonusOfferID,
    levelId: offer.Offer.OfferID,
    price: offer.Offer.Cost,
    discountPercent: offer.DiscountPercent,
    discountedPrice: offer.DiscountCosts,
  }));
  return {
    listDailyOffers: () => dailyOffers,
    listNightMarketOffers: () => nightMarketOffers,
    listAccessoryOffers: () => AccessoryStore?.AccessoryStoreOffers ?? null,
    bundles: FeaturedBundle.Bundles,
    otherSections,
  };
}
