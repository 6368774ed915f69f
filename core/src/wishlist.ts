import { z } from 'zod';

import type { Skin } from './schemas/catalog';
import { isSameSelection, normalizeSelection, selectionSchema, type Selection } from './selection';

export const wishlistEntrySchema = selectionSchema.extend({
  id: z.string(),
  skinId: z.string(),
  createdAt: z.iso.datetime(),
});
export type WishlistEntry = z.infer<typeof wishlistEntrySchema>;

export function findEntry(
  entries: readonly WishlistEntry[],
  skinId: string,
  selection: Selection,
): WishlistEntry | undefined {
  return entries.find((entry) => entry.skinId === skinId && isSameSelection(entry, selection));
}

/**
 * Adds `entry`, or edits the entry that has its id. An entry with the same selection is merged
 * into it, keeping the earlier `createdAt` and so the appearances. Sorts the newest first.
 */
export function upsertEntry(
  entries: readonly WishlistEntry[],
  skin: Skin,
  entry: WishlistEntry,
): WishlistEntry[] {
  const saved = { ...entry, ...normalizeSelection(skin, entry) };
  const duplicate = findEntry(entries, skin.id, saved);
  if (duplicate && duplicate.createdAt < saved.createdAt) saved.createdAt = duplicate.createdAt;
  const others = entries.filter((other) => other !== duplicate && other.id !== saved.id);
  return [saved, ...others].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function collectSkinIds(entries: readonly { skinId: string }[]): Set<string> {
  return new Set(entries.map((entry) => entry.skinId));
}
