import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseBalance } from './parse-balance';

test.each([
  '1000',
  '1,000',
  '1.000',
  '1 000',
  '1\u202f000',
  '１０００',
  '１，０００',
  ' 1000\t',
  '01000',
])('reads %j as 1,000', (text) => {
  expect(parseBalance(text)).toEqual({ kind: 'valid', amount: 1000 });
});

test.each(['-5', '1,00', '12.5', '0.500', '1,000.000', '1e3', '10²', 'ten', '1k'])(
  'asks for a whole number instead of %j',
  (text) => {
    expect(parseBalance(text).message).toContain('whole number');
  },
);

test('names the limit', () => {
  expect(parseBalance('1,000,001').message).toBe('Enter 1,000,000 or less');
});

test('reads back any balance as a locale writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ru-RU', 'ja-JP-u-nu-fullwide'),
      (amount, locale) => {
        expect(parseBalance(amount.toLocaleString(locale))).toEqual({ kind: 'valid', amount });
      },
    ),
  );
});
