import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

export function useAccount() {
  return useStore(useRuntime().stores.account);
}

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().stores.account, (account) => account.status === 'signedIn');
}

/** The stores of the signed-in player, or of the last one after a sign-out. */
export function usePlayerStores() {
  return useRuntime().getPlayerStores(useAccount().playerId);
}
