import seedrandom from 'seedrandom';

import { CREDIT_THEMES, getAccessoryId } from '../catalog/accessories';
import { BATTLE_PASS_ID } from '../catalog/contracts';
import { PRICED_SKINS, UNRELEASED_SKIN } from '../catalog/skin-table';
import { CURRENCY_IDS, deriveId } from '../ids';
import type { Player } from '../players';
import { buildWireBundles, BUNDLES } from './bundles';
import {
  DAILY_OFFER_COUNT,
  NIGHT_MARKET_OFFER_COUNT,
  type NightMarketOffer,
  type StoreSource,
} from './store-source';
import { buildWireOffer } from './wire-offer';

const MIN_DISCOUNT_PERCENT = 10;
const DISCOUNT_PERCENT_RANGE = 40;

const DAILY_POOL = PRICED_SKINS.filter(
  (skin) =>
    skin.collection.availability === 'store' &&
    skin !== UNRELEASED_SKIN &&
    !BUNDLES.some((bundle) => bundle.name === skin.collection.name),
);
const NIGHT_MARKET_POOL = DAILY_POOL.filter((skin) =>
  ['Select', 'Deluxe', 'Premium'].includes(skin.tier),
);

const CREDIT_ITEMS = [
  { type: 'buddy', price: 7500 },
  { type: 'card', price: 5500 },
  { type: 'spray', price: 4000 },
  { type: 'title', price: 2500 },
] as const;

const ACCESSORY_ROTATIONS = CREDIT_THEMES.map((_, rotationIndex) =>
  CREDIT_ITEMS.map((item, itemIndex) => {
    const theme = CREDIT_THEMES[(rotationIndex + itemIndex) % CREDIT_THEMES.length]!;
    const itemId = getAccessoryId(item.type, theme);
    const offerId = deriveId(itemId, 'offer');
    return {
      Offer: buildWireOffer({ ...item, itemId, offerId, currencyId: CURRENCY_IDS.accessory }),
      ContractID: BATTLE_PASS_ID,
    };
  }),
);

const RADIANITE_OFFERS = [
  { quantity: 20, price: 1600, discountFraction: 0.2 },
  { quantity: 40, price: 2800, discountFraction: 0.3 },
  { quantity: 80, price: 4800, discountFraction: 0.4 },
].map(({ quantity, price, discountFraction }) => {
  const offerId = deriveId('radianite', quantity);
  return {
    OfferID: offerId,
    StorefrontItemID: deriveId(offerId, 'item'),
    Offer: buildWireOffer({
      type: 'currency',
      itemId: CURRENCY_IDS.upgrade,
      offerId,
      quantity,
      price,
    }),
    DiscountedPercent: discountFraction,
  };
});

/** Samples without replacement and, like Riot, skips what the player owns. */
function sampleSkins(pool: typeof DAILY_POOL, count: number, player: Player, random: () => number) {
  const sample = new Set<(typeof pool)[number]>();
  while (sample.size < count) {
    const skin = pool[Math.floor(random() * pool.length)]!;
    if (!player.initialProfile.owned.some((owned) => owned.skin === skin.name)) sample.add(skin);
  }
  return [...sample];
}

export function createNightMarketOffer(
  player: Player,
  periodIndex: number,
  offer: Pick<NightMarketOffer, 'levelId' | 'price' | 'discountPercent'>,
): NightMarketOffer {
  return {
    ...offer,
    id: deriveId(player.id, periodIndex, offer.levelId),
    discountedPrice: Math.round((offer.price * (100 - offer.discountPercent)) / 100),
  };
}

export function listDailySkins(player: Player, periodIndex: number) {
  const random = seedrandom.alea(`daily/${player.id}/${periodIndex}`);
  return sampleSkins(DAILY_POOL, DAILY_OFFER_COUNT, player, random);
}

export const generatedStore: StoreSource = {
  listDailyOffers: listDailySkins,
  listNightMarketOffers(player, periodIndex) {
    const random = seedrandom.alea(`night-market/${player.id}/${periodIndex}`);
    const skins = sampleSkins(NIGHT_MARKET_POOL, NIGHT_MARKET_OFFER_COUNT, player, random);
    return skins.map(({ levelId, price }) => {
      const discountPercent = MIN_DISCOUNT_PERCENT + Math.floor(random() * DISCOUNT_PERCENT_RANGE);
      return createNightMarketOffer(player, periodIndex, { levelId, price, discountPercent });
    });
  },
  listAccessoryOffers: (periodIndex) =>
    ACCESSORY_ROTATIONS[periodIndex % ACCESSORY_ROTATIONS.length]!,
  bundles: buildWireBundles(),
  otherSections: {
    UpgradeCurrencyStore: { UpgradeCurrencyOffers: RADIANITE_OFFERS },
    PluginStores: [],
  },
};
