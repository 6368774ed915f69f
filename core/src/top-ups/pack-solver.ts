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

interface PricedPack<Pack> {
  pack: Pack;
  amount: number;
  /** A positive integer. */
  price: number;
}

/** One level of the search tree: a pack, and a summary of it and all smaller packs. */
interface Level<Pack> extends PricedPack<Pack> {
  /** The pack with the lowest price per unit. */
  bestValuePack: PricedPack<Pack>;
  /** The greatest common divisor of the prices. */
  priceStep: number;
  next: Level<Pack> | null;
}

/**
 * Finds the best combinations of `packs` that reach `targetAmount` and have no droppable pack.
 *
 * Branch and bound: each level fixes the count of one pack, largest pack first. A branch ends with
 * the first pack that reaches the target. That pack is the smallest in the combination and is
 * needed, so no pack can be dropped. Complete ties go to the combination with larger packs.
 */
export function findBestCombinations<Pack>(
  targetAmount: number,
  packs: readonly PricedPack<Pack>[],
  { compare, limit, maxPrice = Infinity, maxPackCount = Infinity }: SolverOptions,
): Combination<Pack>[] {
  if (!Number.isFinite(targetAmount)) {
    throw new RangeError(`targetAmount must be a finite number, received ${targetAmount}`);
  }
  let best: Combination<Pack>[] = [];

  function isCompetitive(totals: Totals): boolean {
    if (totals.price > maxPrice || totals.packCount > maxPackCount) return false;
    const worstKept = best[limit - 1];
    return !worstKept || compare(totals, worstKept) < 0;
  }

  function searchLevel(level: Level<Pack>, partial: Combination<Pack>): void {
    const missingAmount = targetAmount - partial.amount;
    if (!isCompetitive(computeOptimisticTotals(level, partial, missingAmount))) return;

    const sufficientCount = Math.ceil(missingAmount / level.amount);
    const complete = addPacks(partial, level, sufficientCount);
    if (isCompetitive(complete)) best = [...best, complete].sort(compare).slice(0, limit);

    if (!level.next) return;
    for (let count = sufficientCount - 1; count >= 0; count--) {
      searchLevel(level.next, addPacks(partial, level, count));
    }
  }

  const firstLevel = buildLevels(packs);
  if (firstLevel && targetAmount > 0) {
    searchLevel(firstLevel, { items: [], amount: 0, price: 0, packCount: 0 });
  }
  return best;
}

/** Returns totals that no completion of `partial` with the packs from `level` down can beat. */
function computeOptimisticTotals<Pack>(
  level: Level<Pack>,
  partial: Totals,
  missingAmount: number,
): Totals {
  const { bestValuePack, priceStep } = level;
  // No unit costs less than in the best-value pack, and any sum of prices is a multiple of the step.
  const minStepCount = Math.ceil(
    (missingAmount * (bestValuePack.price / priceStep)) / bestValuePack.amount,
  );
  return {
    price: partial.price + minStepCount * priceStep,
    // No remaining pack is larger than this level's.
    packCount: partial.packCount + Math.ceil(missingAmount / level.amount),
    amount: Infinity,
  };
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

/** Links `packs` from largest to smallest, and returns the largest one's level. */
function buildLevels<Pack>(packs: readonly PricedPack<Pack>[]): Level<Pack> | null {
  return [...packs]
    .sort((left, right) => right.amount - left.amount)
    .reduceRight<Level<Pack> | null>(
      (next, pack) => ({
        ...pack,
        bestValuePack: next && isBetterValue(next.bestValuePack, pack) ? next.bestValuePack : pack,
        priceStep: computeGcd(pack.price, next?.priceStep ?? 0),
        next,
      }),
      null,
    );
}

function isBetterValue<Pack>(left: PricedPack<Pack>, right: PricedPack<Pack>): boolean {
  return left.price * right.amount < right.price * left.amount;
}

function computeGcd(left: number, right: number): number {
  return right === 0 ? left : computeGcd(right, left % right);
}
