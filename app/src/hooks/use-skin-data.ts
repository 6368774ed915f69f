import { useQuery } from '@tanstack/react-query';
import {
  collectSkinIds,
  findBestOffers,
  listLiveOffers,
  MINUTE_MS,
  resolveMarkets,
  type PricingContext,
} from '@vitrine/core';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePlayerStores } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useResource } from '@/hooks/use-resource';
import { useRuntime } from '@/hooks/use-runtime';

const UNKNOWN_SKIN_REFRESH_INTERVAL_MS = MINUTE_MS;

/** Joins catalog, markets, owned items and wishlist once, for every tile and price in the app. */
export function useJoinedSkinData() {
  const runtime = useRuntime();
  const catalog = useQuery({ ...runtime.catalog.query, enabled: false }).data;
  const wishlist = useStore(runtime.stores.wishlist);
  const revealedOfferIds = useStore(usePlayerStores().revealedOfferIds);
  const daily = useResource('daily').data?.value;
  const nightMarket = useResource('nightMarket').data?.value;
  const bundles = useResource('bundles').data?.value;
  const owned = useResource('ownedItems').data?.value;

  const markets = useMemo(
    () => resolveMarkets({ daily, nightMarket, bundles, revealedOfferIds }, catalog),
    [daily, nightMarket, bundles, revealedOfferIds, catalog],
  );
  const offers = useMemo(() => listLiveOffers(markets, 0), [markets]);
  // The server needs a moment to learn of a new skin, so one refresh would come too early.
  useQuery({
    ...runtime.catalog.query,
    enabled: catalog !== undefined && offers.some(({ skinId }) => !catalog.findSkin(skinId)),
    refetchInterval: UNKNOWN_SKIN_REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  // Prices change only when an offer ends, so the last end time stands in for the current time.
  const endTimes = offers.map(({ endsAt }) => Date.parse(endsAt));
  const lastEndTime = useCurrentTime((now) =>
    Math.max(0, ...endTimes.filter((time) => time <= now)),
  );
  const pricing = useMemo<PricingContext>(
    () => ({
      bestOffers: findBestOffers(markets, lastEndTime),
      ownedIds: new Set(owned && [...owned.levelIds, ...owned.variantIds]),
    }),
    [markets, lastEndTime, owned],
  );

  return useMemo(
    () => ({ catalog, markets, pricing, wishlist, wishedSkinIds: collectSkinIds(wishlist) }),
    [catalog, markets, pricing, wishlist],
  );
}

export const SkinDataContext = createContext<ReturnType<typeof useJoinedSkinData> | null>(null);

export function useSkinData() {
  const skinData = use(SkinDataContext);
  if (!skinData) throw new Error('useSkinData requires a SkinDataContext provider');
  return skinData;
}
