import type { TopUpPack } from '../schemas/catalog';
import { toDecimalPrice, toMinorUnits } from './minor-units';
import { findBestCombinations, type PackItem, type SolverOptions } from './pack-solver';
import { compareByPackCount, compareByPrice } from './totals';

const MAX_COMBINATION_COUNT = 3;
const MAX_EXTRA_PRICE_PERCENT = 1;

export interface TopUpCombination {
  /** Largest pack first. */
  items: PackItem<TopUpPack>[];
  /** VP. */
  amount: number;
  packCount: number;
  /** A decimal in major units, such as 24.95. */
  estimatedPrice: number;
  currency: string;
}

export interface SimplerTopUp {
  combination: TopUpCombination;
  /** The difference from the cheapest combination, as a decimal in major units. */
  extraPrice: number;
}

/**
 * Returns up to three combinations that cover `shortfall` VP and have no droppable pack, ordered by
 * price, then fewer packs, then more VP. Throws if `packs` has more than one currency.
 */
export function cheapestTopUps(shortfall: number, packs: readonly TopUpPack[]): TopUpCombination[] {
  return findTopUps(shortfall, packs, { compare: compareByPrice, limit: MAX_COMBINATION_COUNT });
}

/**
 * Returns the combination with the fewest packs within 1% of the lowest price, if it has fewer packs
 * than all of `cheapest`, which is the result of `cheapestTopUps(shortfall, packs)`.
 */
export function findSimplerTopUp(
  shortfall: number,
  packs: readonly TopUpPack[],
  cheapest: readonly TopUpCombination[],
): SimplerTopUp | null {
  if (!cheapest[0]) return null;
  const lowestPrice = toMinorUnits(cheapest[0].estimatedPrice);
  const [combination] = findTopUps(shortfall, packs, {
    compare: compareByPackCount,
    limit: 1,
    maxPrice: lowestPrice + Math.floor((lowestPrice * MAX_EXTRA_PRICE_PERCENT) / 100),
    maxPackCount: Math.min(...cheapest.map(({ packCount }) => packCount)) - 1,
  });
  if (!combination) return null;
  const extraPrice = toDecimalPrice(toMinorUnits(combination.estimatedPrice) - lowestPrice);
  return { combination, extraPrice };
}

function findTopUps(
  shortfall: number,
  packs: readonly TopUpPack[],
  options: SolverOptions,
): TopUpCombination[] {
  const currencies = [...new Set(packs.map((pack) => pack.currency))];
  if (currencies.length > 1) {
    throw new RangeError(`packs must have one currency, received ${currencies.join(', ')}`);
  }
  const [currency] = currencies;
  if (currency === undefined) return [];

  const pricedPacks = packs.map((pack) => ({
    pack,
    amount: pack.amount,
    price: toMinorUnits(pack.estimatedPrice),
  }));
  return findBestCombinations(shortfall, pricedPacks, options).map(({ price, ...combination }) => ({
    ...combination,
    estimatedPrice: toDecimalPrice(price),
    currency,
  }));
}
