import { type BattlePass, toIsoTime } from '@vitrine/core';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { GameClient } from '../riot/riot-client';
import { countSchema, fallBackToNull, idSchema } from '../upstream/lenient-schemas';
import type { ProfileContext } from './profile-context';

const progressSchema = z.object({
  ContractDefinitionID: fallBackToNull(idSchema),
  ProgressionLevelReached: fallBackToNull(countSchema),
  ProgressionTowardsNextLevel: fallBackToNull(countSchema),
});
const contractsSchema = z.object({ Contracts: z.array(progressSchema).nullable() });

export async function fetchBattlePass(
  game: GameClient,
  { acts, catalog }: ProfileContext,
): Promise<BattlePass | null> {
  const [act, { Contracts }] = await Promise.all([
    acts.getCurrentAct(game),
    game.fetchJson({ path: `/contracts/v1/contracts/${game.player.id}`, schema: contractsSchema }),
  ]);
  const lookup = catalog.getLookup();
  const pass = lookup.findBattlePass(act.id);
  if (!pass) return null;

  // Riot lists a pass only once the player has earned XP in it.
  const progress = Contracts?.find((contract) => contract.ContractDefinitionID === pass.id);
  if (progress?.ProgressionLevelReached === null) {
    throw new ApiError('riot_bad_response', 'Riot returned no valid ProgressionLevelReached');
  }

  const tier = Math.min(progress?.ProgressionLevelReached ?? 0, pass.tiers.length);
  const remainingTiers = pass.tiers.slice(tier);
  const [nextTier] = remainingTiers;
  const nextTierXp = nextTier?.xp ?? 0;
  const xp = Math.min(progress?.ProgressionTowardsNextLevel ?? 0, nextTierXp);
  const reward = nextTier?.reward && lookup.describeItem(nextTier.reward);

  return {
    name: pass.name,
    tier,
    tierCount: pass.tiers.length,
    xp,
    nextTierXp,
    remainingXp: remainingTiers.reduce((total, remainingTier) => total + remainingTier.xp, 0) - xp,
    nextReward: reward ? { type: reward.type, name: reward.name, imageUrl: reward.imageUrl } : null,
    endsAt: toIsoTime(act.endsAt),
  };
}
