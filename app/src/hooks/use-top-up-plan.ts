import { chooseCurrency, listCurrencies, planTopUp, type Cost } from '@vitrine/core';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useResource } from '@/hooks/use-resource';
import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';

export function useCurrency() {
  const store = useRuntime().stores.currency;
  const packs = useSkinData().catalog?.topUpPacks ?? [];
  const [locale] = useLocales();
  return {
    currency: chooseCurrency(packs, [useStore(store), locale.currencyCode]),
    currencies: listCurrencies(packs),
    setCurrency: (currency: string) => store.tryUpdateValue(() => currency),
  };
}

/** The wallet, or what was typed where there is none. */
export function useBalance(): { balance: Cost; isTyped: boolean } {
  const wallet = useResource('wallet').data?.value;
  const typedBalance = useStore(useRuntime().stores.typedBalance);
  return { balance: wallet ?? typedBalance, isTyped: !wallet };
}

export function useTopUpPlan({ premium, upgrade }: Cost, buysRadianite: boolean) {
  const { catalog } = useSkinData();
  const { currency } = useCurrency();
  const { balance } = useBalance();
  return useMemo(
    () =>
      planTopUp({
        cost: { premium, upgrade },
        balance,
        topUpPacks: catalog?.topUpPacks.filter((pack) => pack.currency === currency) ?? [],
        radianitePacks: catalog?.radianitePacks ?? [],
        buysRadianite,
      }),
    [premium, upgrade, balance, catalog, currency, buysRadianite],
  );
}
