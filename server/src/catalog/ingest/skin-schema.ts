import { MELEE_WEAPON_TYPE } from '@vitrine/core';
import { z } from 'zod';

import {
  fallBackToNull,
  idSchema,
  mediaUrlSchema,
  textSchema,
} from '../../upstream/lenient-schemas';
import {
  GUN_PRICE_BY_TIER_ID,
  LEVEL_UPGRADE_COST,
  VARIANT_UPGRADE_COST,
} from '../pricing/price-rule';
import type { SkinRecord } from '../records';

const LIMITED_EDITION_ID = '3d190ff8-49c2-2ae5-f8b1-a3b782fb4b79';
const MELEE_CATEGORY = 'EEquippableCategory::Melee';

/** Other level items read well once split into words: "KillBanner" is "Kill banner". */
const FEATURE_NAMES = new Map([
  ['VFX', 'Visual effects'],
  ['Voiceover', 'Voice lines'],
  ['Randomizer', 'Random design'],
  ['TopFrag', 'Top frag aura'],
  ['InspectAndKill', 'Inspect and kill effects'],
  ['AttackerDefenderSwap', 'Attacker and defender looks'],
]);

function describeFeature(levelItem: string): string {
  const identifier = levelItem.replace(/^.*::/, '');
  return (
    FEATURE_NAMES.get(identifier) ??
    identifier.replace(/(?<=[a-z])[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
  );
}

/** "Reaver Vandal Level 4 (Variant 1 Red)" gives "Red". */
function extractVariantName(displayName: string | null): string | undefined {
  return displayName?.match(/\((?:Variant \d+ )?([^()]+)\)$/)?.[1]?.trim();
}

const levelSchema = z.object({
  uuid: idSchema,
  levelItem: fallBackToNull(textSchema),
  displayIcon: mediaUrlSchema,
  streamedVideo: mediaUrlSchema,
});

const chromaSchema = z.object({
  uuid: idSchema,
  displayName: fallBackToNull(textSchema),
  displayIcon: mediaUrlSchema,
  fullRender: mediaUrlSchema,
  swatch: mediaUrlSchema,
  streamedVideo: mediaUrlSchema,
});

export const weaponSchema = z
  .object({ displayName: textSchema, category: z.string(), skins: z.array(z.unknown()) })
  .transform(({ displayName, category, skins }) => ({
    weaponType: category === MELEE_CATEGORY ? MELEE_WEAPON_TYPE : displayName,
    skinRows: skins,
  }));

/** "Standard" and "Random Favorite Skin" are loadout options that the host lists as skins. */
export const untieredSkinSchema = z.object({ contentTierUuid: z.null() });

export const skinSchema = z
  .object({
    uuid: idSchema,
    displayName: textSchema,
    themeUuid: idSchema,
    contentTierUuid: idSchema.refine((tierId) => GUN_PRICE_BY_TIER_ID.has(tierId)),
    contentEditionUuid: fallBackToNull(idSchema),
    displayIcon: mediaUrlSchema,
    assetPath: fallBackToNull(textSchema),
    levels: z.tuple([levelSchema], levelSchema),
    chromas: z.array(chromaSchema),
  })
  .transform((skin): Omit<SkinRecord, 'weaponType'> => {
    const [firstLevel] = skin.levels;
    const [baseChroma, ...variantChromas] = skin.chromas;
    return {
      id: skin.uuid,
      firstLevelId: firstLevel.uuid,
      name: skin.displayName,
      tierId: skin.contentTierUuid,
      collectionId: skin.themeUuid,
      codeName: skin.assetPath?.split('/').at(-2) ?? null,
      isLimitedEdition: skin.contentEditionUuid === LIMITED_EDITION_ID,
      // The skin's own icon comes last because it can be a placeholder.
      imageUrl: firstLevel.displayIcon ?? baseChroma?.fullRender ?? skin.displayIcon,
      swatchUrl: baseChroma?.swatch ?? null,
      levels: skin.levels.map((level, index) => ({
        id: level.uuid,
        index: index + 1,
        feature: level.levelItem && describeFeature(level.levelItem),
        videoUrl: level.streamedVideo,
        upgradeCost: index === 0 ? 0 : LEVEL_UPGRADE_COST,
      })),
      variants: variantChromas.map((chroma, index) => ({
        id: chroma.uuid,
        name: extractVariantName(chroma.displayName) ?? `Variant ${index + 1}`,
        swatchUrl: chroma.swatch,
        imageUrl: chroma.fullRender ?? chroma.displayIcon,
        videoUrl: chroma.streamedVideo,
        upgradeCost: VARIANT_UPGRADE_COST,
      })),
    };
  });
