import { expect, test } from 'vitest';

import { buildOffer } from '../test/builders';
import { compareStores } from './compare-stores';

const buildCard = (skinId, revealed) => buildOffer({ skinId, kind: 'discount', revealed });
const OWN_CARDS = [buildCard('open', true), buildCard('sealed', false)];

test('a sealed card matches nothing', () => {
  const sharedCards = ['open', 'sealed', 'other'].map((skinId) => buildCard(skinId, false));
  expect([...compareStores(sharedCards, OWN_CARDS).commonSkinIds]).toEqual(['open']);
});

test("a link to one's own market keeps its sealed cards sealed", () => {
  const sharedCards = OWN_CARDS.map((card) => ({ ...card, revealed: true }));
  expect(compareStores(sharedCards, OWN_CARDS).friendOffers).toEqual(OWN_CARDS);
});
