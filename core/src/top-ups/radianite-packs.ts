import type { RadianitePack } from '../schemas/catalog';
import { findBestCombinations, type Combination } from './pack-solver';
import { compareByPrice } from './totals';

/** `amount` Radianite for `price` VP. */
export type RadianiteCombination = Omit<Combination<RadianitePack>, 'packCount'>;

/** Returns null when no Radianite is missing or `packs` is empty. */
export function findCheapestRadianitePacks(
  missingRadianite: number,
  packs: readonly RadianitePack[],
): RadianiteCombination | null {
  const pricedPacks = packs.map((pack) => ({ pack, amount: pack.amount, price: pack.price }));
  const [cheapest] = findBestCombinations(missingRadianite, pricedPacks, {
    compare: compareByPrice,
    limit: 1,
  });
  if (!cheapest) return null;
  return { items: cheapest.items, amount: cheapest.amount, price: cheapest.price };
}
