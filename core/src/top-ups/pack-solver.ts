import { computeMaxCount, createTotalsBound, type PricedAmount } from './pack-bounds';
import type { Totals, TotalsComparator } from './totals';

export interface PackItem<Pack> {
  pack: Pack;
  count: number;
}

export interface Combination<Pack> extends Totals {
  /** Largest pack first. */
  items: PackItem<Pack>[];
}

export interface SolverOptions {
  compare: TotalsComparator;
  /** The maximum number of combinations to return. */
  limit: number;
  maxPrice?: number;
  maxPackCount?: number;
}

interface PricedPack<Pack> extends PricedAmount {
  pack: Pack;
}

/**
 * Finds the best combinations of `packs` that reach `targetAmount` and have no droppable pack.
 *
 * Branch and bound: each level of the search tree fixes the count of one pack, largest pack first.
 * A branch ends with the first pack that reaches the target. That pack is needed and is the
 * smallest in the combination, so no pack can be dropped.
 */
export function findBestCombinations<Pack>(
  targetAmount: number,
  packs: readonly PricedPack<Pack>[],
  { compare, limit, maxPrice = Infinity, maxPackCount = Infinity }: SolverOptions,
): Combination<Pack>[] {
  if (!Number.isFinite(targetAmount)) {
    throw new RangeError(`targetAmount must be a finite number, received ${targetAmount}`);
  }
  if (targetAmount <= 0) return [];

  const sortedPacks = [...packs].sort((left, right) => right.amount - left.amount);
  const levels = sortedPacks.map((pack, depth) => ({
    pack,
    maxCount: computeMaxCount(pack, packs, limit),
    computeBound: createTotalsBound(targetAmount, sortedPacks.slice(depth)),
  }));
  let best: Combination<Pack>[] = [];

  function canImproveBest(totals: Totals): boolean {
    if (totals.price > maxPrice || totals.packCount > maxPackCount) return false;
    const worstKept = best[limit - 1];
    return !worstKept || compare(totals, worstKept) < 0;
  }

  function searchLevel(depth: number, partial: Combination<Pack>): void {
    const level = levels[depth];
    if (!level) return;
    const sufficientCount = Math.ceil((targetAmount - partial.amount) / level.pack.amount);
    const complete = addPacks(partial, level.pack, sufficientCount);
    if (canImproveBest(complete)) best = [...best, complete].sort(compare).slice(0, limit);

    const nextLevel = levels[depth + 1];
    if (!nextLevel) return;
    const branches = [];
    for (let count = Math.min(sufficientCount - 1, level.maxCount); count >= 0; count--) {
      const combination = addPacks(partial, level.pack, count);
      branches.push({ combination, bound: nextLevel.computeBound(combination) });
    }
    // The most promising branch goes first, so that its results prune the others.
    branches.sort((left, right) => compare(left.bound, right.bound));
    for (const { combination, bound } of branches) {
      if (canImproveBest(bound)) searchLevel(depth + 1, combination);
    }
  }

  searchLevel(0, { items: [], amount: 0, price: 0, packCount: 0 });
  return best;
}

function addPacks<Pack>(
  combination: Combination<Pack>,
  { pack, amount, price }: PricedPack<Pack>,
  count: number,
): Combination<Pack> {
  if (count === 0) return combination;
  return {
    items: [...combination.items, { pack, count }],
    amount: combination.amount + count * amount,
    price: combination.price + count * price,
    packCount: combination.packCount + count,
  };
}
