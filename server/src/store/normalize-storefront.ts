import { computeEndTime, DAY_MS, type RadianitePack, SECOND_MS } from '@vitrine/core';

import { CURRENCY_IDS, SKIN_LEVEL_TYPE_ID } from '../riot/ids';
import type { RiotBundle, RiotOffer, RiotStorefront } from '../riot/storefront-schema';
import { normalizeBundle } from './normalize-bundle';
import { normalizeBonusOffer, normalizeOffer, readAmount } from './normalize-offer';
import type { Storefront, StorefrontOffer } from './storefront';

function createUnpricedOffer(levelId: string): RiotOffer {
  return {
    OfferID: levelId,
    Cost: null,
    Rewards: [{ ItemTypeID: SKIN_LEVEL_TYPE_ID, ItemID: levelId, Quantity: 1 }],
  };
}

/** Riot lists the daily store twice, as ids and as priced offers. Either list can have gaps. */
function listDailyOffers(panel: RiotStorefront['SkinsPanelLayout']): StorefrontOffer[] {
  if (!panel) return [];
  const pricedOffers = panel.SingleItemStoreOffers;
  const listedOffers = [...new Set(panel.SingleItemOffers)].map(
    (id) =>
      pricedOffers.find((offer) => offer.Rewards[0].ItemID === id || offer.OfferID === id) ??
      createUnpricedOffer(id),
  );
  const offers = new Set([...listedOffers, ...pricedOffers]);
  return [...offers].map((offer) => normalizeOffer(offer, 'daily'));
}

function listBundles(section: RiotStorefront['FeaturedBundle']): RiotBundle[] {
  if (section?.Bundles.length) return section.Bundles;
  return section?.Bundle ? [section.Bundle] : [];
}

function listRadianitePacks(section: RiotStorefront['UpgradeCurrencyStore']): RadianitePack[] {
  return (section?.UpgradeCurrencyOffers ?? [])
    .flatMap(({ Offer }) => {
      const [{ ItemID, Quantity }] = Offer.Rewards;
      const price = readAmount(Offer.Cost, 'premium');
      return ItemID === CURRENCY_IDS.upgrade && Quantity && price
        ? { amount: Quantity, price }
        : [];
    })
    .sort((left, right) => left.amount - right.amount);
}

export function normalizeStorefront(response: RiotStorefront, fetchedAt: number): Storefront {
  const { SkinsPanelLayout, BonusStore, AccessoryStore, FeaturedBundle } = response;

  // A market without a countdown lasts at least until the daily reset at 00:00 UTC.
  const secondsToMidnight = (DAY_MS - (fetchedAt % DAY_MS)) / SECOND_MS;
  const dailySeconds =
    SkinsPanelLayout?.SingleItemOffersRemainingDurationInSeconds ?? secondsToMidnight;
  const discountSeconds = BonusStore?.BonusStoreRemainingDurationInSeconds ?? dailySeconds;
  const accessorySeconds = AccessoryStore?.AccessoryStoreRemainingDurationInSeconds ?? dailySeconds;
  const getBundleSeconds = (bundle: RiotBundle) =>
    bundle.DurationRemainingInSeconds ??
    FeaturedBundle?.BundleRemainingDurationInSeconds ??
    dailySeconds;

  const bundles = listBundles(FeaturedBundle);
  const resetAt = computeEndTime(fetchedAt, dailySeconds);
  const runningCountdowns = [
    discountSeconds,
    accessorySeconds,
    ...bundles.map(getBundleSeconds),
  ].filter((seconds) => seconds > 0);
  const secondsToRotation = Math.min(dailySeconds, ...runningCountdowns);

  return {
    fetchedAt,
    rotatesAt: Math.min(Date.parse(resetAt), fetchedAt + secondsToRotation * SECOND_MS),
    daily: { offers: listDailyOffers(SkinsPanelLayout), endsAt: resetAt },
    discount: {
      offers: BonusStore?.BonusStoreOffers.map(normalizeBonusOffer) ?? [],
      endsAt: computeEndTime(fetchedAt, discountSeconds),
    },
    accessories: {
      offers:
        AccessoryStore?.AccessoryStoreOffers.map(({ Offer }) =>
          normalizeOffer(Offer, 'accessory'),
        ) ?? [],
      endsAt: computeEndTime(fetchedAt, accessorySeconds),
    },
    bundles: bundles.flatMap(
      (bundle) =>
        normalizeBundle(bundle, computeEndTime(fetchedAt, getBundleSeconds(bundle))) ?? [],
    ),
    radianitePacks: listRadianitePacks(response.UpgradeCurrencyStore),
  };
}
