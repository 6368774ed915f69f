import { array, assert, constantFrom, integer, property, record, tuple } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findCheapestRadianitePacks } from './radianite-packs';
import { cheapestTopUps, findSimplerTopUp } from './top-ups';

/** Limits the shortfall to this many of the smallest pack, so that enumeration stays feasible. */
const MAX_PACK_COUNT = 24;

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

function computeTotals(items) {
  return {
    amount: sumBy(items, ({ pack, count }) => pack.amount * count),
    price: sumBy(items, ({ pack, count }) => pack.price * count),
    packCount: sumBy(items, ({ count }) => count),
  };
}

/** Lists every multiset of `packs` in which no pack is added after `missingAmount` is reached. */
function listMultisets(missingAmount, [pack, ...otherPacks]) {
  if (!pack || missingAmount <= 0) return [[]];
  return [
    ...listMultisets(missingAmount, otherPacks),
    ...listMultisets(missingAmount - pack.amount, [pack, ...otherPacks]).map((items) => [
      { pack, count: 1 },
      ...items,
    ]),
  ];
}

function searchExhaustively(shortfall, packs) {
  return listMultisets(shortfall, packs)
    .filter((items) => {
      const { amount } = computeTotals(items);
      return amount >= shortfall && items.every(({ pack }) => amount - pack.amount < shortfall);
    })
    .map(computeTotals)
    .sort((a, b) => a.price - b.price || a.packCount - b.packCount || b.amount - a.amount);
}

/** `price` stays on each pack, in cents, for `computeTotals`. */
const toTopUpPacks = (packs) =>
  packs.map((pack, index) => ({
    ...pack,
    id: `pack-${index}`,
    estimatedPrice: pack.price / 100,
    currency: 'USD',
  }));

const buildTable = (amounts, prices) =>
  amounts.map((amount, index) => ({ amount, price: Math.round(prices[index] * 100) }));

const STANDARD_AMOUNTS = [475, 1000, 2050, 3650, 5350, 11000];
const USD_TABLE = buildTable(STANDARD_AMOUNTS, [4.99, 9.99, 19.99, 34.99, 49.99, 99.99]);
const EUR_TABLE = buildTable(STANDARD_AMOUNTS, [5, 10, 20, 35, 50, 100]);
const KRW_TABLE = buildTable(STANDARD_AMOUNTS, [6500, 13000, 26000, 45000, 65000, 130000]);
const VND_TABLE = buildTable(
  [52, 110, 275, 610, 1220, 3040, 6550, 13250],
  [1e4, 2e4, 5e4, 1e5, 2e5, 5e5, 1e6, 2e6],
);

const TABLE_LENGTH = { minLength: 1, maxLength: 5 };
const randomPack = record({
  amount: integer({ min: 1, max: 3000 }),
  price: integer({ min: 1, max: 5000 }),
});
const tiedPack = tuple(
  integer({ min: 1, max: 8 }),
  constantFrom(0, 0, 25),
  constantFrom(0, 0, 1),
).map(([size, bonusAmount, discount]) => ({
  amount: size * 500 + bonusAmount,
  price: size * 500 - discount,
}));

describe.each([
  ['random tables', array(randomPack, TABLE_LENGTH)],
  ['tables with nearly equal unit prices', array(tiedPack, TABLE_LENGTH)],
  ['the USD, EUR, KRW and VND tables', constantFrom(USD_TABLE, EUR_TABLE, KRW_TABLE, VND_TABLE)],
])('on %s', (_description, tableArbitrary) => {
  const caseArbitrary = tableArbitrary.chain((table) => {
    const smallestAmount = Math.min(...table.map((pack) => pack.amount));
    return integer({ min: 1, max: MAX_PACK_COUNT * smallestAmount }).map((shortfall) => ({
      shortfall,
      packs: toTopUpPacks(table),
    }));
  });

  it('cheapestTopUps equals exhaustive search', () => {
    assert(
      property(caseArbitrary, ({ shortfall, packs }) => {
        const expectedTotals = searchExhaustively(shortfall, packs).slice(0, 3);

        const combinations = cheapestTopUps(shortfall, packs);

        expect(combinations.map(({ items }) => computeTotals(items))).toEqual(expectedTotals);
        expect(combinations).toMatchObject(
          expectedTotals.map(({ price, ...totals }) => ({
            ...totals,
            estimatedPrice: price / 100,
          })),
        );
      }),
    );
  });

  it('findSimplerTopUp equals exhaustive search', () => {
    assert(
      property(caseArbitrary, ({ shortfall, packs }) => {
        const allTotals = searchExhaustively(shortfall, packs);
        const cheapestTotals = allTotals.slice(0, 3);
        const [expectedTotals = null] = allTotals
          .filter(({ price }) => price * 100 <= allTotals[0].price * 101)
          .filter(({ packCount }) => cheapestTotals.every((totals) => packCount < totals.packCount))
          .sort((a, b) => a.packCount - b.packCount);

        const simpler = findSimplerTopUp(shortfall, packs, cheapestTopUps(shortfall, packs));

        expect(simpler && computeTotals(simpler.combination.items)).toEqual(expectedTotals);
      }),
    );
  });

  it('findCheapestRadianitePacks equals exhaustive search', () => {
    assert(
      property(caseArbitrary, ({ shortfall, packs }) => {
        const { items } = findCheapestRadianitePacks(shortfall, packs);

        expect(computeTotals(items)).toEqual(searchExhaustively(shortfall, packs)[0]);
      }),
    );
  });
});
