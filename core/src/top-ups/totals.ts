export interface Totals {
  amount: number;
  /** An integer, so that sums and comparisons are exact. */
  price: number;
  packCount: number;
}

/** A sort comparator in which a lower price, fewer packs or a larger amount never ranks worse. */
export type TotalsComparator = (left: Totals, right: Totals) => number;

export const compareByPrice: TotalsComparator = (left, right) =>
  left.price - right.price || left.packCount - right.packCount || right.amount - left.amount;

export const compareByPackCount: TotalsComparator = (left, right) =>
  left.packCount - right.packCount || compareByPrice(left, right);
