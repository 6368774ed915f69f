import { describe, expect, it } from 'vitest';

import { cheapestTopUps, findSimplerTopUp } from './top-ups';

function buildPacks(currency, priceByAmount) {
  return Object.entries(priceByAmount).map(([amount, estimatedPrice]) => ({
    id: `${currency}-${amount}`,
    amount: Number(amount),
    estimatedPrice,
    currency,
  }));
}

const USD_PACKS = buildPacks('USD', {
  475: 4.99,
  1000: 9.99,
  2050: 19.99,
  3650: 34.99,
  5350: 49.99,
  11000: 99.99,
});

const formatItems = ({ items }) =>
  items.map(({ pack, count }) => `${count} x ${pack.amount}`).join(' + ');

const findSimpler = (shortfall, packs) =>
  findSimplerTopUp(shortfall, packs, cheapestTopUps(shortfall, packs));

describe.each([
  ['three packs', USD_PACKS.slice(0, 3)],
  ['six packs', USD_PACKS],
])('acceptance check 9, Planner, with %s', (_description, packs) => {
  it('covers 2,200 VP with three combinations, cheapest first', () => {
    const combinations = cheapestTopUps(2200, packs);

    expect(combinations.map(formatItems)).toEqual([
      '5 x 475',
      '1 x 1000 + 3 x 475',
      '2 x 1000 + 1 x 475',
    ]);
    expect(combinations).toMatchObject([
      { amount: 2375, packCount: 5, estimatedPrice: 24.95, currency: 'USD' },
      { amount: 2425, packCount: 4, estimatedPrice: 24.96, currency: 'USD' },
      { amount: 2475, packCount: 3, estimatedPrice: 24.97, currency: 'USD' },
    ]);
  });

  it('offers 2,050 + 475 for $0.03 more', () => {
    const { combination, extraPrice } = findSimpler(2200, packs);

    expect(formatItems(combination)).toBe('1 x 2050 + 1 x 475');
    expect(extraPrice).toBe(0.03);
  });
});

describe('cheapestTopUps', () => {
  it.each([0, -1])('returns no combination for a shortfall of %d', (shortfall) => {
    expect(cheapestTopUps(shortfall, USD_PACKS)).toEqual([]);
  });

  it('returns no combination without packs', () => {
    expect(cheapestTopUps(1000, [])).toEqual([]);
  });

  it('returns fewer than three combinations instead of adding a droppable pack', () => {
    expect(cheapestTopUps(1, USD_PACKS.slice(0, 2)).map(formatItems)).toEqual([
      '1 x 475',
      '1 x 1000',
    ]);
  });

  it('breaks a price tie by fewer packs, even where floating-point sums differ', () => {
    // 0.7 + 0.1 is less than 0.8 in floating point.
    const packs = buildPacks('USD', { 100: 0.1, 750: 0.7, 850: 0.8 });

    expect(formatItems(cheapestTopUps(850, packs)[0])).toBe('1 x 850');
  });

  it('breaks a tie in price and pack count by more VP', () => {
    const packs = buildPacks('EUR', { 500: 5, 525: 5 });

    expect(cheapestTopUps(400, packs).map(formatItems)).toEqual(['1 x 525', '1 x 500']);
  });

  it('keeps the third decimal of a currency that has one', () => {
    expect(cheapestTopUps(1000, buildPacks('KWD', { 475: 1.535 }))[0].estimatedPrice).toBe(4.605);
  });

  it('solves a shortfall of millions', () => {
    // Two 5,350 packs cost one cent less than the 400th 11,000 pack.
    expect(formatItems(cheapestTopUps(4_400_001, USD_PACKS)[0])).toBe(
      '399 x 11000 + 2 x 5350 + 1 x 475',
    );
  });

  it('rejects packs of several currencies', () => {
    const packs = [...USD_PACKS, ...buildPacks('EUR', { 475: 5 })];

    expect(() => cheapestTopUps(1000, packs)).toThrow(
      'packs must have one currency, received USD, EUR',
    );
  });

  it.each([NaN, Infinity])('rejects a shortfall of %d', (shortfall) => {
    expect(() => cheapestTopUps(shortfall, USD_PACKS)).toThrow(RangeError);
  });
});

describe('findSimplerTopUp', () => {
  it('accepts a combination that costs exactly 1% more', () => {
    const packs = buildPacks('USD', { 250: 2.5, 500: 5, 1000: 10.1 });

    expect(findSimpler(1000, packs).extraPrice).toBe(0.1);
  });

  it('rejects a combination that costs over 1% more', () => {
    expect(findSimpler(1000, buildPacks('USD', { 250: 2.5, 500: 5, 1000: 10.11 }))).toBeNull();
  });

  it('returns null when one of the cheapest already has the fewest packs', () => {
    expect(findSimpler(950, USD_PACKS)).toBeNull();
  });

  it('returns null for a shortfall of 0', () => {
    expect(findSimpler(0, USD_PACKS)).toBeNull();
  });
});
