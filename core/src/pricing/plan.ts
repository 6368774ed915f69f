import type { RadianitePack, TopUpPack } from '../schemas/catalog';
import { cheapestTopUps, findCheapestRadianitePacks, findSimplerTopUp } from '../top-ups';
import type { Cost } from './cost';

const FALLBACK_CURRENCY = 'USD';

interface PlanInput {
  cost: Cost;
  balance: Cost;
  /** Of one currency. */
  topUpPacks: readonly TopUpPack[];
  radianitePacks: readonly RadianitePack[];
  /** Adds the VP price of the missing Radianite to the VP needed. */
  buysRadianite: boolean;
}

export function computeShortfall(needed: number, balance: number): number {
  return Math.max(0, needed - balance);
}

export function planTopUp({ cost, balance, topUpPacks, radianitePacks, buysRadianite }: PlanInput) {
  const missingRadianite = computeShortfall(cost.upgrade, balance.upgrade);
  const radianitePurchase = buysRadianite
    ? findCheapestRadianitePacks(missingRadianite, radianitePacks)
    : null;
  const neededPremium = cost.premium + (radianitePurchase?.price ?? 0);
  const shortfall = computeShortfall(neededPremium, balance.premium);
  const combinations = cheapestTopUps(shortfall, topUpPacks);
  const simplerTopUp = findSimplerTopUp(shortfall, topUpPacks, combinations);
  return {
    neededPremium,
    shortfall,
    missingRadianite,
    radianitePurchase,
    combinations,
    simplerTopUp,
  };
}
export type TopUpPlan = ReturnType<typeof planTopUp>;

export function listCurrencies(packs: readonly TopUpPack[]): string[] {
  return [...new Set(packs.map((pack) => pack.currency))];
}

/** Returns the first of `preferences` that has packs, else USD. */
export function chooseCurrency(
  packs: readonly TopUpPack[],
  preferences: readonly (string | null)[],
): string {
  return (
    preferences.find((code) => packs.some((pack) => pack.currency === code)) ?? FALLBACK_CURRENCY
  );
}
