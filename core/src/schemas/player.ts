import { z } from 'zod';

import { amountSchema } from './catalog';
import { itemTypeSchema } from './store';

export const sessionGrantSchema = z.object({
  entitlementToken: z.string(),
  playerId: z.string(),
  region: z.string(),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const walletSchema = z.object({
  premium: amountSchema,
  upgrade: amountSchema,
  accessory: amountSchema,
  updatedAt: z.iso.datetime(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const ownedItemsSchema = z.object({
  levelIds: z.array(z.string()),
  variantIds: z.array(z.string()),
});
export type OwnedItems = z.infer<typeof ownedItemsSchema>;

export const rankInfoSchema = z.object({
  /** Riot's competitive tier: 0 is unranked, 24 and up is Immortal or Radiant. */
  tier: amountSchema,
  /** Such as "Diamond 2" or "Unranked". */
  tierName: z.string(),
  /** Passes 100 from Immortal up. */
  rating: amountSchema,
  emblemUrl: z.string().nullable(),
  placementGamesLeft: amountSchema,
  updatedAt: z.iso.datetime(),
});
export type RankInfo = z.infer<typeof rankInfoSchema>;

/** Null when the catalog has no pass for the current act. */
export const battlePassSchema = z
  .object({
    name: z.string(),
    /** The tier reached, from 0. */
    tier: amountSchema,
    /** Includes the epilogue. */
    tierCount: amountSchema,
    /** XP earned towards the next tier. */
    xp: amountSchema,
    /** XP that the next tier takes in all; 0 when the pass is complete. */
    nextTierXp: amountSchema,
    /** XP still needed to reach `tierCount`. */
    remainingXp: amountSchema,
    nextReward: z
      .object({
        type: itemTypeSchema,
        name: z.string().nullable(),
        imageUrl: z.string().nullable(),
      })
      .nullable(),
    endsAt: z.iso.datetime(),
  })
  .nullable();
export type BattlePass = NonNullable<z.infer<typeof battlePassSchema>>;
