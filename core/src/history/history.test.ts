import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { indexAppearances, listMatchDates, listTopSkins } from './appearances';
import { countDaysSince, mergeSavedDay } from './saved-day';

const buildDay = (day, skinIds) => ({
  date: `2027-01-0${day}`,
  offers: skinIds.map((skinId) => ({ skinId, price: 1775 })),
});
const DAYS = [buildDay(1, ['a', 'b']), buildDay(2, ['raw-a', 'c']), buildDay(4, ['a', 'a'])];
const APPEARANCES = indexAppearances(DAYS, (id) => id.replace('raw-', ''));

test('merging keeps one day a date, in order, with its most offers', () => {
  const dayArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 9 }), fc.subarray(['a', 'b', 'c', 'd']))
    .map((row) => buildDay(...row));
  fc.assert(
    fc.property(fc.array(dayArbitrary), (replies) => {
      const dates = [
        ...new Set(replies.filter(({ offers }) => offers.length > 0).map(({ date }) => date)),
      ].sort();
      const findMostOffers = (date) =>
        Math.max(...replies.filter((day) => day.date === date).map(({ offers }) => offers.length));
      expect(
        replies.reduce(mergeSavedDay, []).map(({ date, offers }) => [date, offers.length]),
      ).toEqual(dates.map((date) => [date, findMostOffers(date)]));
    }),
  );
});

test('a skin counts once a day, also under the raw id that it was saved with', () => {
  expect(APPEARANCES.get('a')).toEqual(['2027-01-01', '2027-01-02', '2027-01-04']);
});

test('matches count from the store day of the wish', () => {
  expect(
    listMatchDates(APPEARANCES, { skinId: 'a', createdAt: '2027-01-02T23:59:00.000Z' }),
  ).toEqual(['2027-01-02', '2027-01-04']);
});

test('a tie in the top skins goes to the one seen last', () => {
  expect(listTopSkins(APPEARANCES).map(({ skinId }) => skinId)).toEqual(['a', 'c', 'b']);
});

test.each([
  ['2026-12-31', 3],
  ['2027-01-02', 2],
  ['2027-01-05', 0],
])('since %s, %i days are saved', (date, expectedCount) => {
  expect(countDaysSince(DAYS, date)).toBe(expectedCount);
});
