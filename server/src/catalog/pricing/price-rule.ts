/** VP. */
export const GUN_PRICE_BY_TIER_ID = new Map([
  ['12683d76-48d7-84a3-4e09-6985794f0445', 875], // Select
  ['0cebb8be-46d7-c12a-d306-e9907bfc5a25', 1275], // Deluxe
  ['60bca009-4182-7998-dee7-b8a2558dc369', 1775], // Premium
  ['e046854e-406c-37f4-6607-19a9ba8426fc', 2175], // Exclusive
  ['411e4a55-4e59-7757-41f0-86a53f101bb5', 2475], // Ultra
]);

/** Radianite. */
export const LEVEL_UPGRADE_COST = 10;
export const VARIANT_UPGRADE_COST = 15;

const MELEE_PRICE_FACTOR = 2;

export function getGunPrice(tierId: string): number {
  const price = GUN_PRICE_BY_TIER_ID.get(tierId);
  if (price === undefined) throw new RangeError(`No gun price for tierId ${tierId}`);
  return price;
}

/**
 * Every melee carries the Exclusive tier, so its collection's guns say more than `tierId` does.
 * The lower median of `gunPrices` is used, so that one outlier does not move the melee.
 */
export function computeMeleePrice(tierId: string, gunPrices: number[]): number {
  const sortedPrices = gunPrices.toSorted((left, right) => left - right);
  const medianPrice = sortedPrices[Math.floor((sortedPrices.length - 1) / 2)];
  return MELEE_PRICE_FACTOR * (medianPrice ?? getGunPrice(tierId));
}
