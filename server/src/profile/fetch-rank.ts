import { type RankInfo, toIsoTime } from '@vitrine/core';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { GameClient } from '../riot/riot-client';
import { countSchema, fallBackToNull, idSchema, keepValidRows } from '../upstream/lenient-schemas';
import type { ProfileContext } from './profile-context';

type Standing = Pick<RankInfo, 'tier' | 'rating' | 'placementGamesLeft'>;

/** Gives null when the response does not tell, which differs from being unranked. */
type StandingReader = (actId: string) => Standing | null;

const UNRANKED_TIER = 0;

const seasonSchema = z.object({ CompetitiveTier: countSchema, RankedRating: countSchema });

const queueSchema = z.object({
  CurrentSeasonGamesNeededForRating: fallBackToNull(countSchema),
  SeasonalInfoBySeasonID: z
    .record(z.string().toLowerCase(), fallBackToNull(seasonSchema))
    .nullish(),
});

const mmrSchema = z.object({
  QueueSkills: z.object({ competitive: queueSchema.nullish() }).nullable(),
});

const rankedMatchSchema = z.object({
  SeasonID: idSchema,
  // A ranked player's match can report tier 0.
  TierAfterUpdate: countSchema.positive(),
  RankedRatingAfterUpdate: countSchema,
});
const updatesSchema = z.object({ Matches: keepValidRows(rankedMatchSchema) });

async function fetchMmr(game: GameClient): Promise<StandingReader> {
  const mmr = await game.fetchJson({
    path: `/mmr/v1/players/${game.player.id}`,
    schema: mmrSchema,
  });
  const queue = mmr.QueueSkills?.competitive;
  const placementGamesLeft = queue?.CurrentSeasonGamesNeededForRating ?? 0;

  return (actId) => {
    const season = queue?.SeasonalInfoBySeasonID?.[actId];
    if (season === undefined) return { tier: UNRANKED_TIER, rating: 0, placementGamesLeft };
    return (
      season && { tier: season.CompetitiveTier, rating: season.RankedRating, placementGamesLeft }
    );
  };
}

async function fetchRecentMatches(game: GameClient): Promise<StandingReader> {
  const { Matches } = await game.fetchJson({
    path: `/mmr/v1/players/${game.player.id}/competitiveupdates?startIndex=0&endIndex=20&queue=competitive`,
    schema: updatesSchema,
  });

  return (actId) => {
    const match = Matches.find(({ SeasonID }) => SeasonID === actId);
    if (!match) return null;
    return {
      tier: match.TierAfterUpdate,
      rating: match.RankedRatingAfterUpdate,
      placementGamesLeft: 0,
    };
  };
}

/** The match list is known to respond while the MMR route gives 404. */
async function fetchStandings(game: GameClient): Promise<StandingReader> {
  try {
    return await fetchMmr(game);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'riot_bad_response')
      return fetchRecentMatches(game);
    throw error;
  }
}

export async function fetchRank(
  game: GameClient,
  { acts, catalog, clock }: ProfileContext,
): Promise<RankInfo> {
  const [act, readStanding] = await Promise.all([acts.getCurrentAct(game), fetchStandings(game)]);
  const standing = readStanding(act.id);
  if (!standing)
    throw new ApiError('riot_bad_response', 'Riot returned no valid rank for the current act');

  const rank = catalog.getLookup().findRank(standing.tier);
  return {
    ...standing,
    tierName: standing.tier === UNRANKED_TIER ? 'Unranked' : (rank?.name ?? 'Ranked'),
    emblemUrl: rank?.imageUrl ?? null,
    updatedAt: toIsoTime(clock.now()),
  };
}
