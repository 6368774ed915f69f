import { expect, it } from 'vitest';

import { findCheapestRadianitePacks } from './radianite-packs';

const SMALL_PACK = { amount: 20, price: 1600 };
const MEDIUM_PACK = { amount: 40, price: 2800 };
const LARGE_PACK = { amount: 80, price: 4800 };
const PACKS = [SMALL_PACK, MEDIUM_PACK, LARGE_PACK];

it('covers 45 Radianite with 40 + 20 for 4,400 VP', () => {
  expect(findCheapestRadianitePacks(45, PACKS)).toEqual({
    items: [
      { pack: MEDIUM_PACK, count: 1 },
      { pack: SMALL_PACK, count: 1 },
    ],
    amount: 60,
    price: 4400,
  });
});

it('returns null when no Radianite is missing', () => {
  expect(findCheapestRadianitePacks(0, PACKS)).toBeNull();
});

it('returns null without packs', () => {
  expect(findCheapestRadianitePacks(45, [])).toBeNull();
});
