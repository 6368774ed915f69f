import { expect, test } from 'vitest';

import { formatCountdown, formatMoney } from './format';
import { DAY_MS } from './time';

test.each([
  [18_764_900, '05:12:44'],
  [2 * DAY_MS - 1000, '47:59:59'],
  [9.9 * DAY_MS, '9 days'],
])('counts %i ms down as %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});

test.each([
  [74.9, 'USD', '$74.90'],
  [20, 'EUR', '€20'],
  [6500, 'KRW', '₩6,500'],
])('formats %d %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});
