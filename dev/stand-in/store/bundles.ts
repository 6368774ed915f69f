import { ACCESSORY_TYPES, getAccessoryId, type AccessoryType } from '../catalog/accessories';
import { PRICED_SKINS } from '../catalog/skin-table';
import { CURRENCY_IDS, deriveId, ITEM_TYPE_IDS } from '../ids';
import { buildPremiumCost, buildWireOffer, type PricedItem } from './wire-offer';

interface BundleItem extends PricedItem {
  priceInBundle: number;
}

const ACCESSORY_PRICES = { buddy: 475, card: 375, spray: 325, title: 200, flex: 1350 };

const RADIANITE_ITEM: BundleItem = {
  type: 'currency',
  itemId: CURRENCY_IDS.upgrade,
  quantity: 20,
  price: 1600,
  priceInBundle: 0,
};

function defineBundle(
  name: string,
  accessoryTypes: AccessoryType[],
  extraItems: BundleItem[] = [],
) {
  const skins = PRICED_SKINS.filter((skin) => skin.collection.name === name);
  const wholesaleOnly = skins.every((skin) => skin.collection.availability === 'bundleOnly');
  const skinItems = skins.map(({ levelId, price, weapon }): BundleItem => ({
    type: 'skin',
    itemId: levelId,
    price,
    priceInBundle: weapon === 'Melee' && !wholesaleOnly ? 0 : price,
  }));
  const accessoryItems = accessoryTypes.map((type) => ({
    type,
    itemId: getAccessoryId(type, name),
    quantity: type === 'buddy' ? 2 : 1,
    price: ACCESSORY_PRICES[type],
    priceInBundle: 0,
  }));
  const items: BundleItem[] = [...skinItems, ...accessoryItems, ...extraItems];
  return { id: deriveId('bundle', name), name, wholesaleOnly, items };
}

export const BUNDLES = [
  defineBundle('Kuronami', ACCESSORY_TYPES, [RADIANITE_ITEM]),
  defineBundle('VCT LOCK//IN', ['card', 'spray']),
];

function computeDiscountFraction(price: number, discountedPrice: number): number {
  return Number((1 - discountedPrice / price).toFixed(2));
}

function buildTotals(items: BundleItem[]) {
  const baseCost = items.reduce((sum, item) => sum + item.price, 0);
  const discountedCost = items.reduce((sum, item) => sum + item.priceInBundle, 0);
  return {
    ItemOffers: items.map((item) => ({
      BundleItemOfferID: item.itemId,
      Offer: buildWireOffer(item),
      DiscountPercent: computeDiscountFraction(item.price, item.priceInBundle),
      DiscountedCost: buildPremiumCost(item.priceInBundle),
    })),
    TotalBaseCost: buildPremiumCost(baseCost),
    TotalDiscountedCost: buildPremiumCost(discountedCost),
    TotalDiscountPercent: computeDiscountFraction(baseCost, discountedCost),
  };
}

export const NULL_TOTALS = {
  ItemOffers: null,
  TotalBaseCost: null,
  TotalDiscountedCost: null,
  TotalDiscountPercent: 0,
};

export function buildWireBundles() {
  return BUNDLES.map(({ id, items, wholesaleOnly }, index) => ({
    ID: deriveId(id, 'offer'),
    DataAssetID: id,
    CurrencyID: CURRENCY_IDS.premium,
    Items: items.map((item) => ({
      Item: {
        ItemTypeID: ITEM_TYPE_IDS[item.type],
        ItemID: item.itemId,
        Amount: item.quantity ?? 1,
      },
      BasePrice: item.price,
      CurrencyID: CURRENCY_IDS.premium,
      DiscountPercent: computeDiscountFraction(item.price, item.priceInBundle),
      DiscountedPrice: item.priceInBundle,
      IsPromoItem: false,
    })),
    // Riot sends bundles with and without totals, and some booleans as 0 or 1.
    ...(index === 0 ? buildTotals(items) : NULL_TOTALS),
    WholesaleOnly: Number(wholesaleOnly),
    IsGiftable: 0,
  }));
}
