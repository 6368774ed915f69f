import { formatAmount } from '../format';

const MAX_BALANCE = 1_000_000;

const PLAIN_DIGITS = /^\d*$/;
/** Groups of three with one kind of separator. "1,00" and "0.500" could be decimals. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/;

export type ParsedBalance =
  { kind: 'valid'; amount: number } | { kind: 'invalid'; message: string };

/** An empty field is 0. */
export function parseBalance(input: string): ParsedBalance {
  // NFKC maps full-width characters and no-break spaces to ASCII, but also "²" and "①" to digits.
  const text = input
    .replace(/[\uff01-\uff5e\s]/g, (character) => character.normalize('NFKC'))
    .trim();
  if (!PLAIN_DIGITS.test(text) && !GROUPED_DIGITS.test(text)) {
    return { kind: 'invalid', message: 'Enter a whole number, such as 1,000' };
  }
  const amount = Number(text.replace(/\D/g, ''));
  if (amount > MAX_BALANCE) {
    return { kind: 'invalid', message: `Enter ${formatAmount(MAX_BALANCE)} or less` };
  }
  return { kind: 'valid', amount };
}
