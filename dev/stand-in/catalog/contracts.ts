import { toIsoTime } from '@vitrine/core';

import { CURRENCY_IDS, deriveId } from '../ids';
import { getPeriod } from '../rotations';
import { ACCESSORY_TYPES, CREDIT_THEMES, getAccessoryId } from './accessories';
import { SKINS } from './skin-table';

export const EPISODE_ID = deriveId('episode');
export const ACT_ID = deriveId('act');
export const BATTLE_PASS_ID = deriveId('battle-pass');

const CHAPTER_COUNT = 11;
const TIERS_PER_CHAPTER = 5;
const FIRST_EPILOGUE_TIER = 51;

const REWARD_TYPES = {
  skin: 'EquippableSkinLevel',
  buddy: 'EquippableCharmLevel',
  card: 'PlayerCard',
  spray: 'Spray',
  title: 'Title',
  flex: 'Totem',
  currency: 'Currency',
};

export function getTierXp(tier: number): number {
  if (tier === 1) return 0;
  return tier < FIRST_EPILOGUE_TIER ? 2000 + 750 * (tier - 2) : 36_500;
}

/** The act keeps its id while its dates follow the clock, so a stored catalog stays usable. */
export function buildSeasons(now: number) {
  const { startTime, endTime } = getPeriod('act', now);
  const dates = { startTime: toIsoTime(startTime), endTime: toIsoTime(endTime) };
  return [
    {
      uuid: EPISODE_ID,
      displayName: 'EPISODE 1',
      title: null,
      type: null,
      parentUuid: null,
      ...dates,
    },
    {
      uuid: ACT_ID,
      displayName: 'ACT I',
      title: 'EPISODE 1 // ACT I',
      type: 'EAresSeasonType::Act',
      parentUuid: EPISODE_ID,
      ...dates,
    },
  ];
}

function buildReward(type: keyof typeof REWARD_TYPES, uuid: string) {
  return { type: REWARD_TYPES[type], uuid, amount: 1, isHighlighted: false };
}

/** Each chapter ends in a skin. The remaining skins are the epilogue's free rewards. */
function buildBattlePassChapters() {
  const skins = SKINS.filter((skin) => skin.collection.availability === 'battlePass').map((skin) =>
    buildReward('skin', skin.levelId),
  );
  const otherRewards = CREDIT_THEMES.flatMap((theme) => [
    ...ACCESSORY_TYPES.map((type) => buildReward(type, getAccessoryId(type, theme))),
    buildReward('currency', CURRENCY_IDS.upgrade),
  ]);
  return Array.from({ length: CHAPTER_COUNT }, (_, chapterIndex) => {
    const levels = Array.from({ length: TIERS_PER_CHAPTER }, (_, levelIndex) => {
      const tier = chapterIndex * TIERS_PER_CHAPTER + levelIndex + 1;
      const isChapterEnd = levelIndex === TIERS_PER_CHAPTER - 1;
      const reward = isChapterEnd ? skins[chapterIndex] : otherRewards[tier % otherRewards.length];
      return { reward, xp: getTierXp(tier) };
    });
    const isEpilogue = chapterIndex === CHAPTER_COUNT - 1;
    return { isEpilogue, levels, freeRewards: isEpilogue ? skins.slice(CHAPTER_COUNT) : null };
  });
}

export function buildContracts() {
  const agentContracts = SKINS.filter((skin) => skin.collection.availability === 'agentGear').map(
    ({ collection, levelId }) => ({
      uuid: deriveId('contract', collection.key),
      displayName: `${collection.name} Gear`,
      content: {
        relationType: 'Agent',
        relationUuid: deriveId('agent', collection.key),
        chapters: [
          {
            isEpilogue: false,
            levels: [{ reward: buildReward('skin', levelId), xp: 250_000 }],
            freeRewards: null,
          },
        ],
        premiumVPCost: -1,
      },
    }),
  );
  const battlePass = {
    uuid: BATTLE_PASS_ID,
    displayName: 'Ignition: Act I',
    content: {
      relationType: 'Season',
      relationUuid: ACT_ID,
      chapters: buildBattlePassChapters(),
      premiumVPCost: 1000,
    },
  };
  return [...agentContracts, battlePass];
}
