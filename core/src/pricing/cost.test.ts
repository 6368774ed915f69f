import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildBundle, buildOffer, buildSkin, buildSnapshot } from '../../test/builders';
import { formatSelectionCost, itemizeCost, sumCost } from './cost';
import { findBestOffers } from './live-offers';

const SKIN = buildSkin();
const BASE = { levelIndex: 1, variantId: null };
const RED = { levelIndex: 4, variantId: 'reaver-vandal-red' };
const GUEST = { bestOffers: new Map(), ownedIds: new Set() };
const PART_IDS = [...SKIN.levels, ...SKIN.variants].map(({ id }) => id);

const selectionArbitrary = fc.record({
  levelIndex: fc.integer({ min: 1, max: 4 }),
  variantId: fc.constantFrom(null, ...SKIN.variants.map(({ id }) => id)),
});

const formatCost = (skin, selection, context = GUEST) =>
  formatSelectionCost(itemizeCost(skin, selection, context));
const sumSelections = (selections, context = GUEST) =>
  sumCost(selections.flatMap((selection) => itemizeCost(SKIN, selection, context)));

test.each([
  [SKIN, BASE, '1,775 VP'],
  [SKIN, RED, '1,775 VP + 45 Radianite'],
  [SKIN, { ...RED, levelIndex: 2 }, '1,775 VP + 10 Radianite'],
  [
    buildSkin({ levels: SKIN.levels.slice(0, 1) }),
    { ...RED, levelIndex: 1 },
    '1,775 VP + 15 Radianite',
  ],
  [buildSkin({ availability: 'battlePass', basePrice: null }), BASE, 'Not sold for VP'],
  [buildSkin({ availability: 'battlePass', basePrice: null }), RED, 'Battle pass + 45 Radianite'],
  [buildSkin({ availability: 'bundleOnly', basePrice: 2340 }), BASE, '2,340 VP bundle'],
])('selection %# costs $2', (skin, selection, expectedCost) => {
  expect(formatCost(skin, selection)).toBe(expectedCost);
});

test('two variants of one skin share the skin and its levels', () => {
  expect(sumSelections([RED, { ...RED, variantId: 'reaver-vandal-black' }])).toEqual({
    premium: 1775,
    upgrade: 60,
  });
});

test('two skins of one bundle-only bundle cost the bundle once', () => {
  const skins = ['first', 'second'].map((id) =>
    buildSkin({ id, availability: 'bundleOnly', basePrice: 5440 }),
  );
  expect(sumCost(skins.flatMap((skin) => itemizeCost(skin, BASE, GUEST))).premium).toBe(5440);
});

test('a total is the price of the distinct parts that are not owned', () => {
  fc.assert(
    fc.property(
      fc.array(selectionArbitrary, { minLength: 1 }),
      fc.subarray(PART_IDS),
      (selections, ownedIds) => {
        const topLevelIndex = Math.max(...selections.map(({ levelIndex }) => levelIndex));
        const variants = SKIN.variants.filter(({ id }) =>
          selections.some((selection) => selection.levelIndex === 4 && selection.variantId === id),
        );
        const parts = [...SKIN.levels.slice(0, topLevelIndex), ...variants].filter(
          ({ id }) => !ownedIds.includes(id),
        );
        expect(sumSelections(selections, { ...GUEST, ownedIds: new Set(ownedIds) })).toEqual({
          premium: parts.includes(SKIN.levels[0]) ? 1775 : 0,
          upgrade: parts.reduce((sum, part) => sum + part.upgradeCost, 0),
        });
      },
    ),
  );
});

describe('live offers', () => {
  const daily = buildSnapshot({ offers: [buildOffer({ price: 3200 })] });
  const nightMarket = {
    offers: [buildOffer({ id: 'card', kind: 'discount', price: 1118 })],
    endsAt: '2027-01-14T00:00:00Z',
  };

  test.each([
    ['a daily offer replaces the catalog price', { daily }, '3,200 VP'],
    [
      'an ended offer does not',
      { daily: { ...daily, resetAt: '2027-01-07T00:00:00Z' } },
      '1,775 VP',
    ],
    ['a sealed card does not', { nightMarket }, '1,775 VP'],
    ['the cheapest offer wins', { daily, nightMarket, revealedOfferIds: ['card'] }, '1,118 VP'],
    ['a bundle item costs its single price', { bundles: [buildBundle()] }, '1,775 VP'],
    [
      'a wholesale item costs its bundle',
      { bundles: [buildBundle({ wholesaleOnly: true })] },
      '7,100 VP bundle',
    ],
  ])('%s', (_name, markets, expectedCost) => {
    const bestOffers = findBestOffers(
      { revealedOfferIds: [], ...markets },
      Date.parse('2027-01-07T12:00:00Z'),
    );
    expect(formatCost(SKIN, BASE, { ...GUEST, bestOffers })).toBe(expectedCost);
  });
});
