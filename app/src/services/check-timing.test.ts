import { ERROR_CODES } from '@vitrine/core';
import { expect, test } from 'vitest';

import { ApiError } from '@/services/api-client';
import { computeNextCheckTime } from '@/services/check-timing';

const NOW = Date.parse('2027-01-07T00:00:01Z');
const SUCCESS = { error: null, resetAt: '2027-01-08T00:00:00Z', otherEndTimes: [] };

test('the next check is at the first end still ahead', () => {
  const otherEndTimes = [null, '2027-01-06T00:00:00Z', '2027-01-07T21:00:00Z'];
  expect(computeNextCheckTime({ ...SUCCESS, otherEndTimes }, NOW, 0)).toBe(
    Date.parse('2027-01-07T21:00:00Z'),
  );
});

test.each([
  [0, 10_000],
  [1, 90_000],
])("yesterday's store is retried, with jitter %i, after %i ms", (jitter, expectedDelayMs) => {
  expect(computeNextCheckTime({ ...SUCCESS, resetAt: '2027-01-07T00:00:00Z' }, NOW, jitter)).toBe(
    NOW + expectedDelayMs,
  );
});

test('a retry waits for Retry-After', () => {
  expect(
    computeNextCheckTime({ ...SUCCESS, error: new ApiError(429, 'rate_limited', 120) }, NOW, 0),
  ).toBe(NOW + 120_000);
});

test('an account without game data is not retried', () => {
  expect(
    computeNextCheckTime({ ...SUCCESS, error: new ApiError(404, ERROR_CODES.noGameData) }, NOW, 0),
  ).toBe(Infinity);
});
