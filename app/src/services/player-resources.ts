import {
  battlePassSchema,
  bundlesSchema,
  hasPassed,
  marketSchema,
  ownedItemsSchema,
  rankInfoSchema,
  storeSnapshotSchema,
  walletSchema,
  type BattlePass,
  type Bundle,
  type Market,
  type OwnedItems,
  type RankInfo,
  type StoreSnapshot,
  type Wallet,
} from '@vitrine/core';
import type { z } from 'zod';

import type { ApiClient, Credentials } from '@/services/api-client';

export interface ResourceValues {
  daily: StoreSnapshot;
  nightMarket: Market;
  bundles: Bundle[];
  accessories: Market;
  wallet: Wallet;
  ownedItems: OwnedItems;
  rank: RankInfo;
  battlePass: BattlePass | null;
}
export type ResourceName = keyof ResourceValues;

interface Resource<Value> {
  schema: z.ZodType<Value>;
  fetchValue(api: ApiClient, credentials: Credentials): Promise<Value>;
  getServerTime?(value: Value): string;
  shouldKeepCached?(cached: Value, fetched: Value): boolean;
}

/** A partial reply never replaces a full day, nor yesterday's store today's. */
function isBetterSnapshot(cached: StoreSnapshot, fetched: StoreSnapshot): boolean {
  if (cached.date === fetched.date) return cached.offers.length > fetched.offers.length;
  return cached.date > fetched.date && hasPassed(fetched.resetAt, Date.parse(fetched.fetchedAt));
}

export const RESOURCES: { [Name in ResourceName]: Resource<ResourceValues[Name]> } = {
  daily: {
    schema: storeSnapshotSchema,
    fetchValue: (api, credentials) => api.getDailyStore(credentials),
    getServerTime: (snapshot) => snapshot.fetchedAt,
    shouldKeepCached: isBetterSnapshot,
  },
  nightMarket: {
    schema: marketSchema,
    fetchValue: (api, credentials) => api.getNightMarket(credentials),
  },
  bundles: { schema: bundlesSchema, fetchValue: (api, credentials) => api.getBundles(credentials) },
  accessories: {
    schema: marketSchema,
    fetchValue: (api, credentials) => api.getAccessories(credentials),
  },
  wallet: { schema: walletSchema, fetchValue: (api, credentials) => api.getWallet(credentials) },
  ownedItems: {
    schema: ownedItemsSchema,
    fetchValue: (api, credentials) => api.getOwnedItems(credentials),
  },
  rank: { schema: rankInfoSchema, fetchValue: (api, credentials) => api.getRank(credentials) },
  battlePass: {
    schema: battlePassSchema,
    fetchValue: (api, credentials) => api.getBattlePass(credentials),
  },
};
