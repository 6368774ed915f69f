import { CURRENCY_IDS, SKIN_LEVEL_TYPE_ID } from '../src/riot/ids';

export const PREMIUM_TIER_ID = '60bca009-4182-7998-dee7-b8a2558dc369';
export const EXCLUSIVE_TIER_ID = 'e046854e-406c-37f4-6607-19a9ba8426fc';

export const buildId = (serial) => `abcdef00-0000-4000-8000-${String(serial).padStart(12, '0')}`;

const THEME_ID = buildId(1);
export const SKIN_ID = buildId(10);
export const LEVEL_ID = buildId(11);
export const SECOND_LEVEL_ID = buildId(12);

export function buildSkinRow(overrides = {}) {
  return {
    uuid: SKIN_ID,
    displayName: 'Reaver Vandal',
    themeUuid: THEME_ID,
    contentTierUuid: PREMIUM_TIER_ID,
    displayIcon: 'https://media.test/skin.png',
    assetPath: 'Guns/AK/Soulstealer/PrimaryAsset',
    levels: [
      { uuid: LEVEL_ID, levelItem: null, displayIcon: 'https://media.test/level.png' },
      { uuid: SECOND_LEVEL_ID, levelItem: 'EEquippableSkinLevelItem::VFX' },
    ],
    chromas: [
      {
        uuid: buildId(13),
        displayName: 'Reaver Vandal',
        fullRender: 'https://media.test/base.png',
      },
      { uuid: buildId(14), displayName: 'Reaver Vandal Level 2\r\n(Variant 1 Red) ' },
    ],
    ...overrides,
  };
}

export function buildCatalogRows(skins = [buildSkinRow()], overrides = {}) {
  return {
    weapons: [{ displayName: 'Vandal', category: 'EEquippableCategory::Rifle', skins }],
    contenttiers: [
      { uuid: PREMIUM_TIER_ID, devName: 'Premium', rank: 2, highlightColor: 'd1548d33' },
    ],
    themes: [{ uuid: THEME_ID, displayName: 'Reaver' }],
    ...overrides,
  };
}

export const buildCost = (amount) => ({ [CURRENCY_IDS.premium]: amount });

export function buildRiotOffer(itemId, price) {
  return {
    OfferID: itemId,
    Cost: buildCost(price),
    Rewards: [{ ItemTypeID: SKIN_LEVEL_TYPE_ID, ItemID: itemId, Quantity: 1 }],
  };
}

export function buildDailySection(offers, overrides = {}) {
  return {
    SkinsPanelLayout: {
      SingleItemOffers: offers.map((offer) => offer.OfferID),
      SingleItemStoreOffers: offers,
      SingleItemOffersRemainingDurationInSeconds: 43_199,
      ...overrides,
    },
  };
}

export function buildNightMarketSection(overrides = {}) {
  const offer = {
    BonusOfferID: buildId(20),
    Offer: buildRiotOffer(LEVEL_ID, 1775),
    DiscountPercent: 37,
    DiscountCosts: buildCost(1119),
    ...overrides,
  };
  return {
    BonusStore: { BonusStoreOffers: [offer], BonusStoreRemainingDurationInSeconds: 129_600 },
  };
}

export function buildBundleItem(itemId, basePrice, discountedPrice) {
  return {
    Item: { ItemTypeID: SKIN_LEVEL_TYPE_ID, ItemID: itemId, Amount: 1 },
    BasePrice: basePrice,
    DiscountedPrice: discountedPrice,
    CurrencyID: CURRENCY_IDS.premium,
  };
}

export function buildBundleSection(items, overrides = {}) {
  const bundle = {
    ID: buildId(30),
    DataAssetID: buildId(31),
    Items: items,
    DurationRemainingInSeconds: 129_600,
    WholesaleOnly: false,
    ...overrides,
  };
  return { FeaturedBundle: { Bundles: [bundle] } };
}
