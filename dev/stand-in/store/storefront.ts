import { DAY_MS, SECOND_MS } from '@vitrine/core';

import type { StandInContext } from '../context';
import { deriveId } from '../ids';
import type { Player } from '../players';
import { getPeriod, type Rotation } from '../rotations';
import { NULL_TOTALS } from './bundles';
import type { NightMarketOffer, SkinOffer } from './store-source';
import { buildPremiumCost, buildWireOffer } from './wire-offer';

const ACCESSORY_STOREFRONT_ID = deriveId('accessory-storefront');

/** What a shard answers for a player of another shard. */
export const EMPTY_STOREFRONT = {
  FeaturedBundle: { Bundles: [], BundleRemainingDurationInSeconds: 0 },
  SkinsPanelLayout: buildSkinsPanel([], 0),
};

export function listDailyOffers(
  { state, dataset }: StandInContext,
  player: Player,
  periodIndex: number,
): SkinOffer[] {
  return (
    state.getPlayerState(player).dailyOverrides[periodIndex] ??
    dataset.store.listDailyOffers(player, periodIndex)
  );
}

export function listNightMarketOffers(
  { state, dataset, clock }: StandInContext,
  player: Player,
): NightMarketOffer[] {
  if (!state.isNightMarketOpen) return [];
  const { index } = getPeriod('nightMarket', clock.now());
  return (
    state.getPlayerState(player).nightMarketOverrides[index] ??
    dataset.store.listNightMarketOffers(player, index)
  );
}

/** Like Riot's, the countdown ends up to a second before or after midnight. */
function countRemainingSeconds(
  { index, endTime }: ReturnType<typeof getPeriod>,
  now: number,
): number {
  const round = index % 2 === 0 ? Math.floor : Math.ceil;
  return round((endTime - now) / SECOND_MS);
}

function buildSkinsPanel(offers: SkinOffer[], remainingSeconds: number) {
  return {
    SingleItemOffers: offers.map((offer) => offer.levelId),
    SingleItemStoreOffers: offers.flatMap(({ levelId, price }) =>
      price === null ? [] : [buildWireOffer({ type: 'skin', itemId: levelId, price })],
    ),
    SingleItemOffersRemainingDurationInSeconds: remainingSeconds,
  };
}

function buildBonusStore(offers: NightMarketOffer[], remainingSeconds: number) {
  if (offers.length === 0) return undefined;
  return {
    BonusStoreOffers: offers.map((offer) => ({
      BonusOfferID: offer.id,
      Offer: buildWireOffer({ type: 'skin', itemId: offer.levelId, price: offer.price }),
      DiscountPercent: offer.discountPercent,
      DiscountCosts: buildPremiumCost(offer.discountedPrice),
      IsSeen: false,
    })),
    BonusStoreRemainingDurationInSeconds: remainingSeconds,
  };
}

function buildFeaturedBundle(bundles: object[], remainingSeconds: number) {
  const timedBundles = bundles.map((bundle) => ({
    ...bundle,
    DurationRemainingInSeconds: remainingSeconds,
  }));
  return {
    Bundle: { ...timedBundles[0], ...NULL_TOTALS },
    Bundles: timedBundles,
    BundleRemainingDurationInSeconds: remainingSeconds,
  };
}

/** With `isStale`, the daily store is yesterday's, and its countdown points at the past reset. */
export function buildStorefront(context: StandInContext, player: Player, isStale: boolean) {
  const { store } = context.dataset;
  const now = context.clock.now();
  const storeDay = getPeriod('daily', isStale ? now - DAY_MS : now);
  const getCountdown = (rotation: Rotation) => countRemainingSeconds(getPeriod(rotation, now), now);
  return {
    ...store.otherSections,
    SkinsPanelLayout: buildSkinsPanel(
      listDailyOffers(context, player, storeDay.index),
      countRemainingSeconds(storeDay, now),
    ),
    BonusStore: buildBonusStore(
      listNightMarketOffers(context, player),
      getCountdown('nightMarket'),
    ),
    FeaturedBundle: buildFeaturedBundle(store.bundles, getCountdown('bundles')),
    AccessoryStore: {
      AccessoryStoreOffers: store.listAccessoryOffers(getPeriod('accessories', now).index),
      AccessoryStoreRemainingDurationInSeconds: getCountdown('accessories'),
      StorefrontID: ACCESSORY_STOREFRONT_ID,
    },
  };
}
