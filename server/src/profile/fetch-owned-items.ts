import type { OwnedItems } from '@vitrine/core';
import { z } from 'zod';

import { SKIN_LEVEL_TYPE_ID, SKIN_VARIANT_TYPE_ID } from '../riot/ids';
import type { GameClient } from '../riot/riot-client';
import { idSchema, keepValidRows } from '../upstream/lenient-schemas';

const groupSchema = z.object({
  ItemTypeID: idSchema,
  Entitlements: keepValidRows(z.object({ ItemID: idSchema })),
});

/** Riot sends either one group or a list of groups. */
const groupsSchema = z.union([
  groupSchema.transform((group) => [group]),
  z
    .object({ EntitlementsByTypes: z.array(groupSchema).nullable() })
    .transform((body) => body.EntitlementsByTypes ?? []),
]);

async function fetchOwnedIds(game: GameClient, itemTypeId: string): Promise<string[]> {
  const path = `/store/v1/entitlements/${game.player.id}/${itemTypeId}`;
  const groups = await game.fetchJson({ path, schema: groupsSchema });
  return groups
    .filter((group) => group.ItemTypeID === itemTypeId)
    .flatMap((group) => group.Entitlements.map((entitlement) => entitlement.ItemID));
}

export async function fetchOwnedItems(game: GameClient): Promise<OwnedItems> {
  const [levelIds, variantIds] = await Promise.all([
    fetchOwnedIds(game, SKIN_LEVEL_TYPE_ID),
    fetchOwnedIds(game, SKIN_VARIANT_TYPE_ID),
  ]);
  return { levelIds, variantIds };
}
