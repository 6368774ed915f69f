import type { RadianitePack, TopUpPack } from '@vitrine/core';

/** For each currency, the estimated price of each VP amount. Nothing is converted. */
const TOP_UP_PRICES: Record<string, Record<number, number>> = {
  USD: { 475: 4.99, 1000: 9.99, 2050: 19.99, 3650: 34.99, 5350: 49.99, 11000: 99.99 },
  EUR: { 475: 5, 1000: 10, 2050: 20, 3650: 35, 5350: 50, 11000: 100 },
  IDR: { 475: 56000, 1000: 112000, 2050: 224000, 3650: 389000, 5350: 559000, 11000: 1099000 },
  PHP: { 475: 199, 1000: 399, 2050: 799, 3650: 1399, 5350: 1999, 11000: 3999 },
  TWD: { 460: 150, 930: 300, 1600: 500, 3300: 1000, 5050: 1500, 10600: 3000 },
  VND: {
    52: 10000,
    110: 20000,
    275: 50000,
    610: 100000,
    1220: 200000,
    3040: 500000,
    6550: 1000000,
    13250: 2000000,
  },
  AUD: { 475: 7.25, 1000: 14.75, 2050: 30, 3650: 52, 5350: 74, 11000: 148 },
  KRW: { 475: 6500, 1000: 13000, 2050: 26000, 3650: 45000, 5350: 65000, 11000: 130000 },
  TRY: { 375: 240, 825: 500, 1700: 1000, 2925: 1700, 4325: 2460, 8900: 4500 },
};

export const TOP_UP_PACKS: TopUpPack[] = Object.entries(TOP_UP_PRICES).flatMap(
  ([currency, prices]) =>
    Object.entries(prices).map(([amount, estimatedPrice]) => ({
      id: `${currency}-${amount}`,
      amount: Number(amount),
      estimatedPrice,
      currency,
    })),
);

/** Used until a storefront lists the live packs. */
export const LISTED_RADIANITE_PACKS: RadianitePack[] = [
  { amount: 20, price: 1600 },
  { amount: 40, price: 2800 },
  { amount: 80, price: 4800 },
];
