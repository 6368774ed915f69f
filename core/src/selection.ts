import { z } from 'zod';

import type { Skin, SkinVariant } from './schemas/catalog';

export const selectionSchema = z.object({
  levelIndex: z.int().positive(),
  /** Null is the base colour. */
  variantId: z.string().nullable(),
});
export type Selection = z.infer<typeof selectionSchema>;

export const BASE_SELECTION: Selection = { levelIndex: 1, variantId: null };

export function getTopLevelIndex(skin: Skin): number {
  return skin.levels.length;
}

export function findVariant(skin: Skin, { variantId }: Selection): SkinVariant | undefined {
  return skin.variants.find((variant) => variant.id === variantId);
}

/** Clamps the level, and keeps the variant only at the top level. */
export function normalizeSelection(skin: Skin, selection: Selection): Selection {
  const topLevelIndex = getTopLevelIndex(skin);
  const levelIndex = Math.min(Math.max(selection.levelIndex, 1), topLevelIndex);
  const variant = levelIndex === topLevelIndex ? findVariant(skin, selection) : undefined;
  return { levelIndex, variantId: variant?.id ?? null };
}

export function isSameSelection(first: Selection, second: Selection): boolean {
  return first.levelIndex === second.levelIndex && first.variantId === second.variantId;
}

export function describeSelection(skin: Skin, selection: Selection): string {
  const variant = findVariant(skin, selection);
  return `Level ${selection.levelIndex}${variant ? ` · ${variant.name}` : ''}`;
}

/** A variant without a video of its own gets the level's, which shows the base colour. */
export function getSelectionMedia(skin: Skin, selection: Selection) {
  const variant = findVariant(skin, selection);
  return {
    imageUrl: variant?.imageUrl ?? skin.imageUrl,
    videoUrl: variant?.videoUrl ?? skin.levels[selection.levelIndex - 1]?.videoUrl ?? null,
    isVideoOfOtherColor: variant?.videoUrl === null,
  };
}
