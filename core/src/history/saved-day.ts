import { z } from 'zod';

import type { CatalogIndex } from '../catalog-index';
import { resolveOffers } from '../resolve-offers';
import type { Offer, StoreSnapshot } from '../schemas/store';

/** What History keeps of a snapshot. Names and pictures come from the catalog. */
export const savedDaySchema = z.object({
  date: z.iso.date(),
  offers: z.array(z.object({ skinId: z.string(), price: z.number().nullable() })),
});
export type SavedDay = z.infer<typeof savedDaySchema>;

export function toSavedDay({ date, offers }: StoreSnapshot): SavedDay {
  return { date, offers: offers.map(({ skinId, price }) => ({ skinId, price })) };
}

export function restoreOffers(day: SavedDay, catalog: CatalogIndex | undefined): Offer[] {
  const offers = day.offers.map(({ skinId, price }): Offer => ({
    id: skinId,
    skinId,
    price,
    kind: 'daily',
    type: 'skin',
    name: null,
    imageUrl: null,
    tier: null,
    quantity: 1,
    currency: 'premium',
    originalPrice: null,
    discountPercent: null,
    priceInBundle: null,
    revealed: true,
  }));
  return resolveOffers(offers, catalog);
}

/** Replaces the day with the same date unless it has more offers. `days` is sorted, oldest first. */
export function mergeSavedDay(days: SavedDay[], day: SavedDay): SavedDay[] {
  const existing = days.find(({ date }) => date === day.date);
  if (day.offers.length < (existing?.offers.length ?? 1)) return days;
  return [
    ...days.filter(({ date }) => date < day.date),
    day,
    ...days.filter(({ date }) => date > day.date),
  ];
}

/** `days` is sorted, oldest first. */
export function countDaysSince(days: readonly SavedDay[], firstDate: string): number {
  return days.length - 1 - days.findLastIndex(({ date }) => date < firstDate);
}
