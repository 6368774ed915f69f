import { toUtcDate } from '../time';
import type { WishlistEntry } from '../wishlist';
import type { SavedDay } from './saved-day';

const TOP_SKIN_COUNT = 10;

/** Store dates by skin id, oldest first. */
export type Appearances = ReadonlyMap<string, readonly string[]>;

/** `resolveSkinId` maps a raw Riot id, saved while the skin was unknown, to the skin's id. */
export function indexAppearances(
  days: readonly SavedDay[],
  resolveSkinId: (savedId: string) => string,
): Appearances {
  const appearances = new Map<string, string[]>();
  for (const { date, offers } of days) {
    for (const offer of offers) {
      const skinId = resolveSkinId(offer.skinId);
      const dates = appearances.get(skinId);
      if (!dates) appearances.set(skinId, [date]);
      else if (dates.at(-1) !== date) dates.push(date);
    }
  }
  return appearances;
}

export function getWishDate(entry: WishlistEntry): string {
  return toUtcDate(Date.parse(entry.createdAt));
}

/** Lists the dates that hold the entry's skin since it was wished for. Their count is `matchCount`. */
export function listMatchDates(appearances: Appearances, entry: WishlistEntry): string[] {
  const wishDate = getWishDate(entry);
  return (appearances.get(entry.skinId) ?? []).filter((date) => date >= wishDate);
}

/** Ties go to the skin seen last. */
export function listTopSkins(appearances: Appearances): { skinId: string; dayCount: number }[] {
  return [...appearances]
    .map(([skinId, dates]) => ({
      skinId,
      dayCount: dates.length,
      lastSeenAt: Date.parse(dates.at(-1) ?? ''),
    }))
    .sort((a, b) => b.dayCount - a.dayCount || b.lastSeenAt - a.lastSeenAt)
    .slice(0, TOP_SKIN_COUNT);
}
