import { bundlesSchema, marketSchema } from '@vitrine/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildBundleItem,
  buildBundleSection,
  buildCatalogRows,
  buildCost,
  buildDailySection,
  buildId,
  buildNightMarketSection,
  buildRiotOffer,
  LEVEL_ID,
  SECOND_LEVEL_ID,
  SKIN_ID,
} from '../../test/fixtures';
import {
  buildCatalog,
  createCatalogLookup,
  createStorePresenter,
  normalizeStorefront,
  parseCatalog,
  publishCatalog,
  storefrontSchema,
} from '../index';

const NOON = Date.parse('2027-01-07T12:00:00Z');
const UNKNOWN_ID = buildId(99);
const OFFER = buildRiotOffer(LEVEL_ID, 2000);

const { records } = parseCatalog(buildCatalogRows());
const presenter = createStorePresenter({
  getLookup: () => createCatalogLookup(records),
  getPublished: () => publishCatalog(buildCatalog(records)),
});

function presentResponse(response) {
  const storefront = normalizeStorefront(storefrontSchema.parse(response), NOON);
  return {
    daily: marketSchema.parse(presenter.presentMarket(storefront.daily)),
    discount: marketSchema.parse(presenter.presentMarket(storefront.discount)),
    bundles: bundlesSchema.parse(storefront.bundles.map(presenter.presentBundle)),
  };
}

describe('the daily store', () => {
  const presentDaily = (offers, overrides) =>
    presentResponse(buildDailySection(offers, overrides)).daily;

  test('an unknown item keeps its raw id and price', () => {
    expect(presentDaily([buildRiotOffer(UNKNOWN_ID, 875)]).offers).toMatchObject([
      { skinId: UNKNOWN_ID, type: 'skin', name: null, price: 875 },
    ]);
  });

  test('an upper-case id is resolved', () => {
    expect(presentDaily([buildRiotOffer(LEVEL_ID.toUpperCase(), 875)]).offers).toMatchObject([
      { skinId: SKIN_ID },
    ]);
  });

  test('an offer without a price takes the catalog price', () => {
    expect(presentDaily([OFFER], { SingleItemStoreOffers: undefined }).offers).toMatchObject([
      { skinId: SKIN_ID, price: 1775 },
    ]);
  });

  test('priced offers are kept without the id list', () => {
    expect(presentDaily([OFFER], { SingleItemOffers: null }).offers).toMatchObject([
      { price: 2000 },
    ]);
  });

  test('a malformed offer does not affect the next', () => {
    expect(presentDaily([{ OfferID: UNKNOWN_ID, Rewards: [] }, OFFER]).offers).toMatchObject([
      { skinId: UNKNOWN_ID, price: null },
      { skinId: SKIN_ID, price: 2000 },
    ]);
  });

  test.each([43_199, 43_201, undefined])('a countdown of %s s ends at midnight', (seconds) => {
    const daily = presentDaily([OFFER], { SingleItemOffersRemainingDurationInSeconds: seconds });
    expect(daily.endsAt).toBe('2027-01-08T00:00:00.000Z');
  });
});

describe('the Night Market', () => {
  const presentCard = (overrides) =>
    presentResponse(buildNightMarketSection(overrides)).discount.offers[0];

  test("a card is sealed and carries Riot's own figures", () => {
    expect(presentCard()).toMatchObject({
      id: buildId(20),
      price: 1119,
      originalPrice: 1775,
      discountPercent: 37,
      revealed: false,
    });
  });

  test('a fractional discount becomes a whole percent', () => {
    expect(presentCard({ DiscountPercent: 0.37 }).discountPercent).toBe(37);
  });

  test('a missing discounted cost is not replaced by the full price', () => {
    expect(presentCard({ DiscountCosts: null }).price).toBeNull();
  });
});

describe('a bundle', () => {
  const ITEMS = [buildBundleItem(LEVEL_ID, 1775, 1190), buildBundleItem(UNKNOWN_ID, 3550, 0)];
  const presentBundle = (items, overrides) =>
    presentResponse(buildBundleSection(items, overrides)).bundles[0];

  test('lists each item at its single price and its price in the bundle', () => {
    expect(presentBundle(ITEMS).items).toMatchObject([
      { price: 1775, priceInBundle: 1190 },
      { price: 3550, priceInBundle: 0 },
    ]);
  });

  test("costs Riot's total", () => {
    expect(presentBundle(ITEMS, { TotalDiscountedCost: buildCost(1200) }).price).toBe(1200);
  });

  test('costs the sum of its items without a total', () => {
    expect(presentBundle(ITEMS)).toMatchObject({ price: 1190, originalPrice: 5325 });
  });

  test('counts the price of an item whose id is malformed', () => {
    expect(presentBundle([...ITEMS, buildBundleItem('malformed', 475, 300)]).price).toBe(1490);
  });

  test('takes its items from ItemOffers when Items is missing', () => {
    const bundle = presentBundle(null, {
      ItemOffers: [{ Offer: OFFER, DiscountedCost: buildCost(1500) }],
    });
    expect(bundle.items).toMatchObject([{ skinId: SKIN_ID, price: 2000, priceInBundle: 1500 }]);
  });

  test('is named after the collection of its known skins', () => {
    expect(presentBundle(ITEMS).name).toBe('Reaver');
  });

  test('is a "New bundle" when none of its skins is known', () => {
    expect(presentBundle(ITEMS.slice(1)).name).toBe('New bundle');
  });

  test('does not present an upgrade level as its skin', () => {
    expect(presentBundle([buildBundleItem(SECOND_LEVEL_ID, 0, 0)]).items).toMatchObject([
      { skinId: SECOND_LEVEL_ID, type: 'other', name: 'Reaver Vandal Level 2' },
    ]);
  });
});

function listPaths(value, prefix = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...prefix, key],
    ...listPaths(child, [...prefix, key]),
  ]);
}

test('any value at any path of one section leaves the other sections intact', () => {
  const marketBySection = {
    SkinsPanelLayout: 'daily',
    BonusStore: 'discount',
    FeaturedBundle: 'bundles',
  };
  const response = {
    ...buildDailySection([OFFER]),
    ...buildNightMarketSection(),
    ...buildBundleSection([buildBundleItem(LEVEL_ID, 1775, 1190)]),
  };
  const intactMarkets = presentResponse(response);

  fc.assert(
    fc.property(fc.constantFrom(...listPaths(response)), fc.jsonValue(), (path, value) => {
      const corruptedResponse = structuredClone(response);
      const parent = path.slice(0, -1).reduce((node, key) => node[key], corruptedResponse);
      parent[path.at(-1)] = value;

      expect(presentResponse(corruptedResponse)).toEqual({
        ...intactMarkets,
        [marketBySection[path[0]]]: expect.anything(),
      });
    }),
    { numRuns: 2000 },
  );
});
