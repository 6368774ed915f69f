import { ACCESSORY_TYPES, getAccessoryId, type AccessoryType } from '../catalog/accessories';
import { PRICED_SKINS } from '../catalog/skin-table';
import { CURRENCY_IDS, deriveId, ITEM_TYPE_IDS } from '../ids';
import { buildPremiumCost, buildWireOffer, type PricedItem } from './wire-offer';

interface BundleItem extends PricedItem {
  priceInBundle: number;
}

const ACCESSORY_PRICES = { buddy: 475, card: 375, spray: 325, title: 200, flex: 1350 };

/** Riot lists a single price even for a skin that is sold only with its bundle. */
const CAPSULE_SKIN_LIST_PRICE = 5350;

function buildAccessoryItem(type: AccessoryType, theme: string): PricedItem {
  const quantity = type === 'buddy' ? 2 : 1;
  return { type, itemId: getAccessoryId(type, theme), quantity, price: ACCESSORY_PRICES[type] };
}

/** The bundle costs what its guns do, and has a free item of every other type. */
function defineCollectionBundle(name: string) {
  const skinItems = PRICED_SKINS.filter((skin) => skin.collection.name === name).map(
    ({ levelId, price, weapon }): BundleItem => ({
      type: 'skin',
      itemId: levelId,
      price,
      priceInBundle: weapon === 'Melee' ? 0 : price,
    }),
  );
  const freeItems: PricedItem[] = [
    ...ACCESSORY_TYPES.map((type) => buildAccessoryItem(type, name)),
    { type: 'currency', itemId: CURRENCY_IDS.upgrade, quantity: 20, price: 1600 },
  ];
  const items = [...skinItems, ...freeItems.map((item) => ({ ...item, priceInBundle: 0 }))];
  return { id: deriveId('bundle', name), name, wholesaleOnly: false, items };
}

/** The items add up to the skin's price in the table, which is the price of the whole bundle. */
function defineCapsuleBundle(name: string) {
  const { levelId, price } = PRICED_SKINS.find((skin) => skin.collection.name === name)!;
  const card = buildAccessoryItem('card', name);
  const items: BundleItem[] = [
    {
      type: 'skin',
      itemId: levelId,
      price: CAPSULE_SKIN_LIST_PRICE,
      priceInBundle: price - card.price,
    },
    { ...card, priceInBundle: card.price },
    { ...buildAccessoryItem('spray', name), priceInBundle: 0 },
  ];
  return { id: deriveId('bundle', name), name, wholesaleOnly: true, items };
}

export const BUNDLES = [defineCollectionBundle('Kuronami'), defineCapsuleBundle('VCT LOCK//IN')];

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
