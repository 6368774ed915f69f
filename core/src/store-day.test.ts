import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeEndTime, computeStoreDate } from './store-day';
import { DAY_MS, toIsoTime, toUtcDate } from './time';

test('a countdown that is up to a minute off gives midnight and the UTC day', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20_000, max: 25_000 }),
      fc.nat(86_399),
      fc.integer({ min: -60, max: 60 }),
      (dayIndex, second, errorSeconds) => {
        const receivedAt = dayIndex * DAY_MS + second * 1000;
        const resetAt = computeEndTime(receivedAt, 86_400 - second + errorSeconds);
        expect([resetAt, computeStoreDate(resetAt)]).toEqual([
          toIsoTime((dayIndex + 1) * DAY_MS),
          toUtcDate(receivedAt),
        ]);
      },
    ),
  );
});
