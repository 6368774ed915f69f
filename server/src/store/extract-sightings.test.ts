import { expect, test } from 'vitest';

import {
  buildBundleItem,
  buildBundleSection,
  buildCost,
  buildDailySection,
  buildNightMarketSection,
  buildRiotOffer,
  LEVEL_ID,
} from '../../test/fixtures';
import { CURRENCY_IDS } from '../riot/ids';
import { storefrontSchema } from '../riot/storefront-schema';
import { extractSightings } from './extract-sightings';
import { normalizeStorefront } from './normalize-storefront';

const OFFER = buildRiotOffer(LEVEL_ID, 1775);
const ITEM = buildBundleItem(LEVEL_ID, 1775, 0);

const readSightings = (response) =>
  extractSightings(normalizeStorefront(storefrontSchema.parse(response), 0));

const buildWholesaleSection = (flag) =>
  buildBundleSection([ITEM], { WholesaleOnly: flag, TotalDiscountedCost: buildCost(4710) });

test.each([
  ['a daily offer', buildDailySection([OFFER])],
  ['a Night Market card', buildNightMarketSection()],
  ['a bundle item', buildBundleSection([ITEM])],
  [
    'a daily offer that is also in a wholesale bundle',
    { ...buildDailySection([OFFER]), ...buildWholesaleSection(true) },
  ],
])('%s gives the full single price', (_name, response) => {
  expect(readSightings(response).prices).toEqual([
    { levelId: LEVEL_ID, price: 1775, isBundleOnly: false },
  ]);
});

test.each([true, 1])("WholesaleOnly: %s gives the bundle's total, as bundle-only", (flag) => {
  expect(readSightings(buildWholesaleSection(flag)).prices).toEqual([
    { levelId: LEVEL_ID, price: 4710, isBundleOnly: true },
  ]);
});

test.each([
  ['an offer without a price', buildDailySection([OFFER], { SingleItemStoreOffers: null })],
  ['a free item', buildBundleSection([buildBundleItem(LEVEL_ID, 0, 0)])],
  [
    'a price in Kingdom Credits',
    buildDailySection([{ ...OFFER, Cost: { [CURRENCY_IDS.accessory]: 8000 } }]),
  ],
  [
    'a wholesale bundle of unknown total',
    buildBundleSection([buildBundleItem(LEVEL_ID, 1775, null)], { WholesaleOnly: true }),
  ],
])('%s gives no sighting', (_name, response) => {
  expect(readSightings(response).prices).toEqual([]);
});

test('Radianite packs are read in order of size', () => {
  const buildPack = (amount, price) => ({
    Offer: {
      Cost: buildCost(price),
      Rewards: [{ ItemID: CURRENCY_IDS.upgrade, Quantity: amount }],
    },
  });
  const response = {
    UpgradeCurrencyStore: { UpgradeCurrencyOffers: [buildPack(50, 3000), buildPack(25, 1700)] },
  };
  expect(readSightings(response).radianitePacks).toEqual([
    { amount: 25, price: 1700 },
    { amount: 50, price: 3000 },
  ]);
});
