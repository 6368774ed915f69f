import { CURRENCY_IDS, ITEM_TYPE_IDS } from '../ids';

export interface PricedItem {
  type: keyof typeof ITEM_TYPE_IDS;
  itemId: string;
  price: number;
  quantity?: number;
  currencyId?: string;
  /** Defaults to `itemId`. */
  offerId?: string;
}

export function buildPremiumCost(price: number) {
  return { [CURRENCY_IDS.premium]: price };
}

export function buildWireOffer(item: PricedItem) {
  return {
    OfferID: item.offerId ?? item.itemId,
    IsDirectPurchase: true,
    StartDate: '0001-01-01T00:00:00Z',
    Cost: { [item.currencyId ?? CURRENCY_IDS.premium]: item.price },
    Rewards: [
      { ItemTypeID: ITEM_TYPE_IDS[item.type], ItemID: item.itemId, Quantity: item.quantity ?? 1 },
    ],
  };
}
