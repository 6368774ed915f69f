import { expect, test } from 'vitest';

import { chooseCurrency, planTopUp } from './plan';

const INPUT = {
  cost: { premium: 1775, upgrade: 45 },
  balance: { premium: 2000, upgrade: 40 },
  topUpPacks: [{ id: 'eur-1000', amount: 1000, estimatedPrice: 10, currency: 'EUR' }],
  radianitePacks: [{ amount: 20, price: 1600 }],
};

test('missing Radianite adds no VP by default', () => {
  expect(planTopUp({ ...INPUT, buysRadianite: false })).toMatchObject({
    shortfall: 0,
    missingRadianite: 5,
    combinations: [],
  });
});

test('buying Radianite uses the spare VP first', () => {
  expect(planTopUp({ ...INPUT, buysRadianite: true })).toMatchObject({
    neededPremium: 3375,
    shortfall: 1375,
  });
});

test.each([
  [[null, 'EUR'], 'EUR'],
  [[null, 'GBP'], 'USD'],
])('the currency preferences %j give %s', (preferences, expectedCurrency) => {
  expect(chooseCurrency(INPUT.topUpPacks, preferences)).toBe(expectedCurrency);
});
