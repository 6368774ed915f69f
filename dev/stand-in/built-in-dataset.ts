import { buildCatalog } from './catalog/build-catalog';
import { ACT_ID, BATTLE_PASS_ID, buildSeasons } from './catalog/contracts';
import { UNRELEASED_SKIN } from './catalog/skin-table';
import type { Dataset } from './context';
import { generatedStore } from './store/generated-store';

export function createBuiltInDataset(): Dataset {
  return {
    catalog: buildCatalog(),
    listSeasons: buildSeasons,
    actId: ACT_ID,
    battlePassId: BATTLE_PASS_ID,
    unreleasedSkinIds: [UNRELEASED_SKIN.skinId],
    store: generatedStore,
  };
}
