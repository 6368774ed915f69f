import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSkin } from '../test/builders';
import { upsertEntry } from './wishlist';

const SKIN = buildSkin();
const buildEntry = (id, levelIndex, day, variantId = null) => ({
  id,
  skinId: SKIN.id,
  levelIndex,
  variantId,
  createdAt: `2027-01-0${day}T00:00:00.000Z`,
});

const wishlistArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('a', 'b', 'c', 'd'),
      fc.integer({ min: 1, max: 6 }),
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom(null, 'reaver-vandal-red', 'unknown'),
    ),
  )
  .map((rows) => rows.reduce((entries, row) => upsertEntry(entries, SKIN, buildEntry(...row)), []));

test('no sequence of saves gives two entries the same selection', () => {
  fc.assert(
    fc.property(wishlistArbitrary, (entries) => {
      expect(
        new Set(entries.map(({ levelIndex, variantId }) => `${levelIndex} ${variantId}`)).size,
      ).toBe(entries.length);
    }),
  );
});

test('no sequence of saves stores a variant below the top level', () => {
  fc.assert(
    fc.property(wishlistArbitrary, (entries) => {
      expect(
        entries.filter(({ levelIndex, variantId }) => variantId !== null && levelIndex !== 4),
      ).toEqual([]);
    }),
  );
});

test('a merge keeps the earlier creation time', () => {
  const entries = [buildEntry('edited', 3, 5), buildEntry('other', 2, 1)];
  expect(upsertEntry(entries, SKIN, buildEntry('edited', 2, 5))).toEqual([
    buildEntry('edited', 2, 1),
  ]);
});
