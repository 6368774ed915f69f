import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { EXCLUSIVE_TIER_ID, PREMIUM_TIER_ID } from '../../../test/fixtures';
import { GUN_PRICE_BY_TIER_ID } from './price-rule';
import { createSkinPricer } from './skin-pricer';

const GUN = {
  firstLevelId: 'gun',
  collectionId: 'reaver',
  tierId: PREMIUM_TIER_ID,
  weaponType: 'Vandal',
  isLimitedEdition: false,
};
const MELEE = { ...GUN, firstLevelId: 'melee', tierId: EXCLUSIVE_TIER_ID, weaponType: 'Melee' };

const createPricer = (inputs) =>
  createSkinPricer({
    skins: [GUN, MELEE],
    contracts: [],
    seenPrices: [],
    priceBook: {},
    ...inputs,
  });

test('a gun costs the price of its tier', () => {
  expect(createPricer()(GUN)).toEqual({
    availability: 'store',
    basePrice: 1775,
    priceSource: 'rule',
  });
});

test("a melee costs twice its collection's guns", () => {
  expect(createPricer()(MELEE).basePrice).toBe(3550);
});

test('a melee without guns costs twice its own tier', () => {
  expect(createPricer({ skins: [MELEE] })(MELEE).basePrice).toBe(4350);
});

test("a gun's bundle total does not set the melee's price", () => {
  const seenPrices = [{ levelId: 'gun', price: 6000, isBundleOnly: true }];
  expect(createPricer({ seenPrices })(MELEE).basePrice).toBe(4350);
});

test.each([
  [{ gun: 2375 }, { availability: 'store', basePrice: 2375, priceSource: 'listed' }],
  [{ melee: 5350 }, { availability: 'store', basePrice: 1775, priceSource: 'rule' }],
  [
    { gun: 2675, limited: true },
    { availability: 'limited', basePrice: 2675, priceSource: 'listed' },
  ],
  [{ bundle: 2320 }, { availability: 'bundleOnly', basePrice: 2320, priceSource: 'listed' }],
  [{ promo: true }, { availability: 'promo', basePrice: null, priceSource: null }],
])('the listing %j prices a gun as %j', (listing, expected) => {
  expect(createPricer({ priceBook: { reaver: listing } })(GUN)).toEqual(expected);
});

test('a listed bundle-only skin that is seen singly becomes limited', () => {
  const priceSkin = createPricer({
    priceBook: { reaver: { bundle: 2320 } },
    seenPrices: [{ levelId: 'gun', price: 2175, isBundleOnly: false }],
  });
  expect(priceSkin(GUN)).toEqual({ availability: 'limited', basePrice: 2175, priceSource: 'seen' });
});

describe('for any catalog', () => {
  const priceArbitrary = fc.integer({ min: 1, max: 20_000 });
  const levelIdArbitrary = fc.nat(11).map(String);
  const collectionIdArbitrary = fc.constantFrom('reaver', 'prime', 'oni');
  const inputsArbitrary = fc.record({
    skins: fc.uniqueArray(
      fc.record({
        firstLevelId: levelIdArbitrary,
        collectionId: collectionIdArbitrary,
        tierId: fc.constantFrom(...GUN_PRICE_BY_TIER_ID.keys()),
        weaponType: fc.constantFrom('Vandal', 'Ghost', 'Melee'),
        isLimitedEdition: fc.boolean(),
      }),
      { minLength: 1, selector: (skin) => skin.firstLevelId },
    ),
    contracts: fc.array(
      fc.record({
        availability: fc.constantFrom('battlePass', 'agentGear'),
        skinLevelIds: fc.array(levelIdArbitrary, { maxLength: 2 }),
      }),
      { maxLength: 2 },
    ),
    seenPrices: fc.uniqueArray(
      fc.record({ levelId: levelIdArbitrary, price: priceArbitrary, isBundleOnly: fc.boolean() }),
      { maxLength: 4, selector: (seen) => seen.levelId },
    ),
    priceBook: fc.dictionary(
      collectionIdArbitrary,
      fc.oneof(
        fc.record({ gun: priceArbitrary, melee: priceArbitrary }, { requiredKeys: [] }),
        fc.record({ bundle: priceArbitrary }),
        fc.constant({ promo: true }),
      ),
    ),
  });

  test('a skin has a positive price and a source exactly when it is sold', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        for (const pricing of inputs.skins.map(createSkinPricer(inputs))) {
          const isSold = ['store', 'limited', 'bundleOnly'].includes(pricing.availability);
          expect(pricing.basePrice).toSatisfy((price) => (isSold ? price > 0 : price === null));
          expect(pricing.priceSource !== null).toBe(isSold);
        }
      }),
    );
  });

  test('a seen price beats every other source', () => {
    fc.assert(
      fc.property(inputsArbitrary, priceArbitrary, (inputs, price) => {
        const [skin] = inputs.skins;
        const seenPrices = [{ levelId: skin.firstLevelId, price, isBundleOnly: false }];
        const pricing = createSkinPricer({ ...inputs, seenPrices })(skin);
        expect(pricing).toMatchObject({ basePrice: price, priceSource: 'seen' });
      }),
    );
  });

  test('prices do not depend on the order of the skins', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const priceReversed = createSkinPricer({ ...inputs, skins: inputs.skins.toReversed() });
        expect(inputs.skins.map(priceReversed)).toEqual(inputs.skins.map(createSkinPricer(inputs)));
      }),
    );
  });

  test('a price does not depend on other collections', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const [skin] = inputs.skins;
        const skins = inputs.skins.filter((other) => other.collectionId === skin.collectionId);
        expect(createSkinPricer({ ...inputs, skins })(skin)).toEqual(
          createSkinPricer(inputs)(skin),
        );
      }),
    );
  });

  test('one outlier among three guns does not move the melee', () => {
    const guns = ['a', 'b', 'c'].map((firstLevelId) => ({ ...GUN, firstLevelId }));
    fc.assert(
      fc.property(priceArbitrary, (price) => {
        const seenPrices = [{ levelId: 'a', price, isBundleOnly: false }];
        expect(createPricer({ skins: [...guns, MELEE], seenPrices })(MELEE).basePrice).toBe(3550);
      }),
    );
  });
});
