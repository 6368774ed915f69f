import { toIsoTime } from '@vitrine/core';

import { EPISODE_ID, getTierXp } from '../catalog/contracts';
import { resolveOwnedIds } from '../catalog/skin-lookup';
import type { Dataset } from '../context';
import { CURRENCY_IDS, deriveId, ITEM_TYPE_IDS } from '../ids';
import type { Profile } from '../players';
import { getPeriod } from '../rotations';

const ENTITLEMENT_TYPE_ID = deriveId('permanent-entitlement');
const XP_TOWARDS_NEXT_TIER = 1200;

export function buildWallet({ wallet }: Profile) {
  return {
    Balances: {
      [CURRENCY_IDS.premium]: wallet.premium,
      [CURRENCY_IDS.upgrade]: wallet.upgrade,
      [CURRENCY_IDS.accessory]: wallet.accessory,
    },
  };
}

export function buildEntitlements({ owned }: Profile, { catalog }: Dataset, itemTypeId: string) {
  const ownedIds = owned.map((ownedSkin) => resolveOwnedIds(catalog, ownedSkin));
  const itemIdsByType = {
    [ITEM_TYPE_IDS.skin]: ownedIds.flatMap(({ levelIds }) => levelIds),
    [ITEM_TYPE_IDS.variant]: ownedIds.flatMap(({ variantIds }) => variantIds),
  };
  const itemIds = itemIdsByType[itemTypeId] ?? [];
  return {
    ItemTypeID: itemTypeId,
    Entitlements: itemIds.map((itemId) => ({ TypeID: ENTITLEMENT_TYPE_ID, ItemID: itemId })),
  };
}

export function buildCompetitiveUpdates({ rank }: Profile, { actId }: Dataset) {
  if (rank.tier === 0) return [];
  return [{ SeasonID: actId, TierAfterUpdate: rank.tier, RankedRatingAfterUpdate: rank.rating }];
}

export function buildMmr(profile: Profile, dataset: Dataset) {
  const { tier, rating, placementGamesLeft = 0 } = profile.rank;
  const seasonalInfo = {
    SeasonID: dataset.actId,
    CompetitiveTier: tier,
    RankedRating: rating,
    // `Rank` is the act badge, which differs from the current tier.
    Rank: 0,
    NumberOfGames: 46,
    NumberOfWins: 25,
    GamesNeededForRating: placementGamesLeft,
    LeaderboardRank: 0,
  };
  return {
    QueueSkills: {
      competitive: {
        CurrentSeasonGamesNeededForRating: placementGamesLeft,
        SeasonalInfoBySeasonID: tier === 0 ? null : { [dataset.actId]: seasonalInfo },
      },
    },
    LatestCompetitiveUpdate: buildCompetitiveUpdates(profile, dataset)[0] ?? null,
  };
}

/** A battle pass at tier 0 is absent from the list. */
export function buildContractProgress({ battlePassTier }: Profile, { battlePassId }: Dataset) {
  const tierXps = Array.from({ length: battlePassTier }, (_, index) => getTierXp(index + 1));
  const battlePass = {
    ContractDefinitionID: battlePassId,
    ContractProgression: {
      TotalProgressionEarned: tierXps.reduce((sum, xp) => sum + xp, XP_TOWARDS_NEXT_TIER),
    },
    ProgressionLevelReached: battlePassTier,
    ProgressionTowardsNextLevel: XP_TOWARDS_NEXT_TIER,
  };
  return { Contracts: battlePassTier === 0 ? [] : [battlePass], Missions: [], MissionMetadata: {} };
}

export function buildContent({ actId }: Dataset, now: number) {
  const { startTime, endTime } = getPeriod('act', now);
  const period = { StartTime: toIsoTime(startTime), EndTime: toIsoTime(endTime), IsActive: true };
  return {
    Seasons: [
      { ID: EPISODE_ID, Name: 'EPISODE 1', Type: 'episode', ...period },
      { ID: actId, Name: 'ACT I', Type: 'act', ...period },
    ],
  };
}
