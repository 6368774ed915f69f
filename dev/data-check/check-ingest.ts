import { type Catalog, skinSchema } from '@vitrine/core';
import { z } from 'zod';

import type { CheckResult } from './check-result';
import { readCatalogRows } from './load-catalog';

const weaponsSchema = z.array(
  z.object({
    skins: z.array(z.object({ uuid: z.string(), contentTierUuid: z.string().nullish() })),
  }),
);

export async function checkIngest(dataDirectory: string, catalog: Catalog): Promise<CheckResult> {
  const weapons = weaponsSchema.parse(await readCatalogRows(dataDirectory, 'weapons'));
  const tieredSkins = weapons
    .flatMap((weapon) => weapon.skins)
    .filter((skin) => skin.contentTierUuid);
  const validSkinIds = new Set(catalog.skins.map((skin) => skinSchema.safeParse(skin).data?.id));
  return {
    name: 'Tiered skins loaded',
    totalCount: tieredSkins.length,
    misses: tieredSkins.map((skin) => skin.uuid).filter((id) => !validSkinIds.has(id)),
  };
}
