import { expect, test } from 'vitest';

import { buildSkin } from '../test/builders';
import { filterSkins, NO_FILTERS, sortForBrowsing, sortSkins } from './browse';

const SKINS = [
  buildSkin({
    id: 'knife',
    name: 'Oni Claw',
    weaponType: 'Melee',
    collection: 'Oni',
    basePrice: 3550,
  }),
  buildSkin({
    id: 'reward',
    name: 'aero Ghost',
    weaponType: 'Ghost',
    collection: null,
    availability: 'battlePass',
    basePrice: null,
  }),
  buildSkin({ id: 'rifle' }),
];
const listIds = (skins) => skins.map(({ id }) => id);

test.each([
  ['name', ['reward', 'knife', 'rifle']],
  ['priceAscending', ['rifle', 'knife', 'reward']],
  ['priceDescending', ['knife', 'rifle', 'reward']],
])('sorts by %s', (order, expectedIds) => {
  expect(listIds(sortSkins(SKINS, order))).toEqual(expectedIds);
});

test('browsing starts with the store skins', () => {
  expect(listIds(sortForBrowsing(SKINS))).toEqual(['knife', 'rifle', 'reward']);
});

test('a skin needs one value of every active filter', () => {
  const filters = {
    ...NO_FILTERS,
    weaponTypes: ['Melee', 'Ghost'],
    collections: ['Oni', 'Reaver'],
  };
  expect(listIds(filterSkins(SKINS, filters))).toEqual(['knife']);
});
