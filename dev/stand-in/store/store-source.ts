import type { Player } from '../players';

export const DAILY_OFFER_COUNT = 4;
export const NIGHT_MARKET_OFFER_COUNT = 6;

export interface SkinOffer {
  levelId: string;
  /** Null leaves the offer out of `SingleItemStoreOffers`, as in older storefronts. */
  price: number | null;
}

export interface NightMarketOffer {
  id: string;
  levelId: string;
  /** The full price. */
  price: number;
  discountPercent: number;
  discountedPrice: number;
}

/** The contents of a storefront, before control overrides and countdowns. */
export interface StoreSource {
  listDailyOffers(player: Player, periodIndex: number): SkinOffer[];
  listNightMarketOffers(player: Player, periodIndex: number): NightMarketOffer[];
  /** The remaining members are in Riot's wire format. */
  listAccessoryOffers(periodIndex: number): unknown[] | null;
  bundles: object[];
  otherSections: object;
}
