import type { Availability, ItemType } from '@vitrine/core';
import { z } from 'zod';

import {
  countSchema,
  fallBackToNull,
  idSchema,
  keepValidRows,
  textSchema,
} from '../../upstream/lenient-schemas';
import type { ContractRecord, ItemReference } from '../records';

const ITEM_TYPE_BY_REWARD_TYPE = new Map<string, ItemType>([
  ['EquippableSkinLevel', 'skin'],
  ['EquippableCharmLevel', 'buddy'],
  ['Spray', 'spray'],
  ['PlayerCard', 'card'],
  ['Title', 'title'],
  ['Totem', 'flex'],
  ['Currency', 'currency'],
]);

const AVAILABILITY_BY_RELATION_TYPE = new Map<string | null, Availability>([
  ['Season', 'battlePass'],
  ['Agent', 'agentGear'],
]);

const rewardSchema = z
  .object({ type: z.string(), uuid: idSchema })
  .transform(({ type, uuid }): ItemReference => ({
    type: ITEM_TYPE_BY_REWARD_TYPE.get(type) ?? 'other',
    itemId: uuid,
  }));

// A skipped contract would put a price on its skins, so a malformed reward costs only itself.
const chapterSchema = z.object({
  levels: keepValidRows(
    z.object({ xp: countSchema.catch(0), reward: fallBackToNull(rewardSchema) }),
  ),
  freeRewards: keepValidRows(rewardSchema),
});

export const contractSchema = z
  .object({
    uuid: idSchema,
    displayName: textSchema.catch('Battle pass'),
    content: z.object({
      relationType: fallBackToNull(z.string()),
      relationUuid: fallBackToNull(idSchema),
      chapters: z.array(chapterSchema),
    }),
  })
  .transform(({ uuid, displayName, content }): ContractRecord => {
    const availability = AVAILABILITY_BY_RELATION_TYPE.get(content.relationType) ?? 'promo';
    const tiers = content.chapters.flatMap((chapter) => chapter.levels);
    const rewards = [
      ...tiers.flatMap((tier) => tier.reward ?? []),
      ...content.chapters.flatMap((chapter) => chapter.freeRewards),
    ];
    return {
      id: uuid,
      name: displayName,
      actId: availability === 'battlePass' ? content.relationUuid : null,
      availability,
      skinLevelIds: rewards.filter(({ type }) => type === 'skin').map(({ itemId }) => itemId),
      tiers,
    };
  });
