import type { Bundle, Offer, RadianitePack } from '@vitrine/core';

import type { ItemReference } from '../catalog/records';

/** An offer before its item is resolved against the catalog. */
export interface StorefrontOffer extends Pick<
  Offer,
  | 'id'
  | 'kind'
  | 'quantity'
  | 'currency'
  | 'price'
  | 'originalPrice'
  | 'discountPercent'
  | 'priceInBundle'
> {
  item: ItemReference;
}

export interface StorefrontMarket {
  offers: StorefrontOffer[];
  endsAt: string;
}

export interface StorefrontBundle
  extends StorefrontMarket, Pick<Bundle, 'id' | 'price' | 'originalPrice' | 'wholesaleOnly'> {
  /** The bundle's id in the catalog. */
  assetId: string | null;
  /** False when Riot sent no total and `price` is the sum of incomplete item prices. */
  isPriceExact: boolean;
}

/** One player's markets. It holds no catalog data, so it can be cached across a refresh. */
export interface Storefront {
  fetchedAt: number;
  /** When the first market rotates, after which this storefront is stale. */
  rotatesAt: number;
  daily: StorefrontMarket;
  discount: StorefrontMarket;
  accessories: StorefrontMarket;
  bundles: StorefrontBundle[];
  radianitePacks: RadianitePack[];
}
