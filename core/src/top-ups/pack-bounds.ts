import type { Totals } from './totals';

export interface PricedAmount {
  amount: number;
  /** A positive integer. */
  price: number;
}

/**
 * Returns a function that gives totals which no completion of `partial` with `packs` can beat.
 * `packs` must not be empty.
 */
export function createTotalsBound(
  targetAmount: number,
  packs: readonly PricedAmount[],
): (partial: Totals) => Totals {
  const bestValuePack = packs.reduce((best, pack) =>
    compareUnitPrices(pack, best) < 0 ? pack : best,
  );
  const largestAmount = Math.max(...packs.map((pack) => pack.amount));
  // Any sum of amounts or of prices is a multiple of their greatest common divisor.
  const amountStep = packs.map((pack) => pack.amount).reduce(computeGcd);
  const priceStep = packs.map((pack) => pack.price).reduce(computeGcd);
  const bestValueStepCount = bestValuePack.price / priceStep;

  return (partial) => {
    const missingAmount = Math.ceil((targetAmount - partial.amount) / amountStep) * amountStep;
    // No unit costs less than in the best-value pack, and no pack adds more than the largest.
    const minStepCount = Math.ceil((missingAmount * bestValueStepCount) / bestValuePack.amount);
    return {
      price: partial.price + minStepCount * priceStep,
      packCount: partial.packCount + Math.ceil(missingAmount / largestAmount),
      amount: Infinity,
    };
  };
}

/**
 * Returns the most copies of `pack` that any of the best `limit` combinations of `packs` can hold.
 *
 * Copies that add up to a multiple of a larger pack with no higher unit price can be exchanged for
 * that pack: the same amount in fewer packs, at no higher price, and still with none droppable.
 * A combination that allows `limit` such exchanges therefore has `limit` better ones.
 */
export function computeMaxCount(
  pack: PricedAmount,
  packs: readonly PricedAmount[],
  limit: number,
): number {
  const copiesPerExchange = packs
    .filter((other) => other.amount > pack.amount && compareUnitPrices(other, pack) <= 0)
    .map((larger) => larger.amount / computeGcd(larger.amount, pack.amount));
  return limit * Math.min(Infinity, ...copiesPerExchange) - 1;
}

function compareUnitPrices(left: PricedAmount, right: PricedAmount): number {
  return left.price * right.amount - right.price * left.amount;
}

function computeGcd(left: number, right: number): number {
  return right === 0 ? left : computeGcd(right, left % right);
}
