import type { GameCurrency, Offer } from '@vitrine/core';

import type { ItemReference } from '../catalog/records';
import { CURRENCY_BY_ID, CURRENCY_IDS, ITEM_TYPE_BY_ID } from '../riot/ids';
import type { RiotBonusOffer, RiotCost, RiotOffer } from '../riot/storefront-schema';
import type { StorefrontOffer } from './storefront';

const CURRENCIES = [...CURRENCY_BY_ID.values()];

export function readAmount(cost: RiotCost, currency: GameCurrency): number | null {
  return cost?.[CURRENCY_IDS[currency]] ?? null;
}

function findCurrency(cost: RiotCost, kind: Offer['kind']): GameCurrency {
  const defaultCurrency: GameCurrency = kind === 'accessory' ? 'accessory' : 'premium';
  const candidates = [defaultCurrency, ...CURRENCIES];
  return candidates.find((currency) => readAmount(cost, currency) !== null) ?? defaultCurrency;
}

export function normalizeOffer(offer: RiotOffer, kind: Offer['kind']): StorefrontOffer {
  const [reward] = offer.Rewards;
  const item: ItemReference = {
    type: ITEM_TYPE_BY_ID.get(reward.ItemTypeID) ?? 'other',
    itemId: reward.ItemID,
  };
  const currency = findCurrency(offer.Cost, kind);
  return {
    id: offer.OfferID ?? item.itemId,
    kind,
    item,
    quantity: reward.Quantity ?? 1,
    currency,
    price: readAmount(offer.Cost, currency),
    originalPrice: null,
    discountPercent: null,
    priceInBundle: null,
  };
}

function computeDiscountPercent(originalPrice: number | null, price: number | null): number | null {
  if (!originalPrice || price === null || price > originalPrice) return null;
  return Math.round(100 * (1 - price / originalPrice));
}

export function normalizeBonusOffer(bonusOffer: RiotBonusOffer): StorefrontOffer {
  const offer = normalizeOffer(bonusOffer.Offer, 'discount');
  const price = readAmount(bonusOffer.DiscountCosts, offer.currency);
  return {
    ...offer,
    id: bonusOffer.BonusOfferID ?? offer.id,
    price,
    originalPrice: offer.price,
    discountPercent: bonusOffer.DiscountPercent ?? computeDiscountPercent(offer.price, price),
  };
}
