import { expect, test } from 'vitest';

import { computeDailyXp } from './battle-pass';

const PASS = { remainingXp: 100_000, endsAt: '2027-01-10T00:00:00Z' };

test.each([
  ['2027-01-07T00:00:00Z', 33_334],
  ['2027-01-09T23:00:00Z', 100_000],
])('at %s the pass needs %i XP a day', (now, expectedXp) => {
  expect(computeDailyXp(PASS, Date.parse(now))).toBe(expectedXp);
});
